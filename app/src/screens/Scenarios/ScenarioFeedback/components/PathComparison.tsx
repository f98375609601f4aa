import type { Debrief, TestOption } from '@droplight/core/contract/scenarios';
import { sumShopMinutes } from '@droplight/core/rules/scenarioRuns';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Icon, ProgressBar, Row } from '../../../../components/atoms';
import { formatMinutes } from '../../../../formatting/scenarios';
import { createThemedStyles, RADII, type InkName } from '../../../../theme';

interface PathColumnProps {
  title: string;
  path: TestOption[];
  otherPath: TestOption[];
  barColor: InkName;
}

function PathColumn({ title, path, otherPath, barColor }: PathColumnProps): ReactElement {
  const styles = useStyles();
  const totalMinutes = sumShopMinutes(path);
  const longestMinutes = Math.max(totalMinutes, sumShopMinutes(otherPath));
  return (
    <Column isFlexible gap={8} role="group" aria-label={title}>
      <Column>
        <AppText variant="label">{title}</AppText>
        <AppText variant="title">{formatMinutes(totalMinutes)}</AppText>
      </Column>
      <ProgressBar percent={(100 * totalMinutes) / longestMinutes} color={barColor} />
      {path.length === 0 && <AppText variant="caption">You ran no tests.</AppText>}
      {path.map(({ testId, label, minutes }, index) => {
        const isShared = otherPath.some((other) => other.testId === testId);
        return (
          <Column key={testId} accessible gap={2} style={[styles.test, isShared && styles.shared]}>
            <Row gap={4}>
              <AppText
                variant="tag"
                isFlexible
              >{`Step ${index + 1} · ${formatMinutes(minutes)}`}</AppText>
              {isShared && <Icon name="check" size={14} color="link" />}
            </Row>
            <AppText variant="caption" color="body">
              {label}
            </AppText>
          </Column>
        );
      })}
    </Column>
  );
}

export function PathComparison({ debrief }: { debrief: Debrief }): ReactElement {
  const { steps, expertPath } = debrief;
  return (
    <Card>
      <Row gap={10} align="flex-start">
        <PathColumn title="You" path={steps} otherPath={expertPath} barColor="heading" />
        <PathColumn title="Expert" path={expertPath} otherPath={steps} barColor="accent" />
      </Row>
      <Row gap={6}>
        <Icon name="check" size={14} color="link" />
        <AppText variant="caption" isFlexible>
          A test you both ran.
        </AppText>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  test: { padding: 8, borderRadius: RADII.inset, borderWidth: 1, borderColor: colors.hairline },
  shared: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
}));
