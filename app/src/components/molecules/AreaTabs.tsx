import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { formatPercent } from '../../formatting/percent';
import { createThemedStyles, RADII } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../atoms';

interface AreaTabsProps {
  /** Names the percentages for screen readers, such as "Readiness". */
  valueLabel: string;
  tabs: { areaCode: AreaCode; percent: number | null }[];
  selectedCode: AreaCode;
  onSelect: (areaCode: AreaCode) => void;
}

/** Selects one area, and shows a percentage for each. */
export function AreaTabs({
  valueLabel,
  tabs,
  selectedCode,
  onSelect,
}: AreaTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" gap={8} align="stretch" isWrapping>
      {tabs.map(({ areaCode, percent }) => (
        <Touchable
          key={areaCode}
          role="tab"
          aria-selected={areaCode === selectedCode}
          aria-label={`${valueLabel} for ${areaCode}: ${percent === null ? 'none yet' : `${percent}%`}`}
          onPress={() => onSelect(areaCode)}
          style={[
            styles.tab,
            tabs.length === 5 || tabs.length === 6 ? styles.threePerRow : styles.fourPerRow,
            areaCode === selectedCode && styles.selected,
          ]}
        >
          <Row gap={4}>
            <Icon name={areaCode} size={16} color={areaCode} />
            <AppText variant="captionStrong" color="body" maxFontSizeMultiplier={1.3}>
              {areaCode}
            </AppText>
          </Row>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {formatPercent(percent)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADII.inset,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  threePerRow: { flexBasis: '28%' },
  fourPerRow: { flexBasis: '21%' },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
}));
