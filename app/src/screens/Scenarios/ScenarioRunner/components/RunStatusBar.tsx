import type { OpenRun } from '@droplight/core/contract/scenarios';
import { sumShopMinutes } from '@droplight/core/rules/scenarioRuns';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { AppText, Icon, Row } from '../../../../components/atoms';
import { formatMinutes } from '../../../../formatting/scenarios';
import { createThemedStyles, GUTTER, RADII } from '../../../../theme';

interface RunStatusBarProps {
  run: OpenRun;
  crossedOffCount: number;
}

export function RunStatusBar({ run, crossedOffCount }: RunStatusBarProps): ReactElement {
  const styles = useStyles();
  const shopTime = formatMinutes(sumShopMinutes(run.stepsTaken));
  const testCount = formatCount(run.stepsTaken.length, 'test');
  const suspectCount = formatCount(run.causeOptions.length - crossedOffCount, 'suspect');
  return (
    <Row gap={8} style={styles.bar}>
      <Row
        accessible
        role="timer"
        aria-label={`Shop clock ${shopTime}`}
        gap={6}
        style={styles.clock}
      >
        <Icon name="clock" size={16} color="limeGlow" />
        <AppText variant="tag" color="white" maxFontSizeMultiplier={1.3}>
          Shop
        </AppText>
        <AppText variant="strong" color="limeGlow" isTabular maxFontSizeMultiplier={1.3}>
          {shopTime}
        </AppText>
      </Row>
      <AppText variant="captionStrong" align="right" isFlexible maxFontSizeMultiplier={1.3}>
        {`${testCount} · ${suspectCount}`}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  clock: {
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: RADII.inset,
    backgroundColor: colors.hero,
  },
}));
