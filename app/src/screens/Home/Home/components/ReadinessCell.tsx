import type { AreaProgress } from '@droplight/core/contract/progress';
import type { ReactElement } from 'react';
import { AppText, Icon, Row, Touchable } from '../../../../components/atoms';
import { formatPercent } from '../../../../formatting/percent';
import { createThemedStyles, RADII, useAppTheme } from '../../../../theme';

interface ReadinessCellProps {
  area: AreaProgress;
  isSelected: boolean;
  onPress: () => void;
}

export function formatReadinessLabel({ areaCode, readinessPct }: AreaProgress): string {
  return `Readiness for ${areaCode}: ${readinessPct === null ? 'no full test yet' : `${readinessPct}%`}`;
}

export function ReadinessCell({ area, isSelected, onPress }: ReadinessCellProps): ReactElement {
  const { areaCode, readinessPct } = area;
  const styles = useStyles();
  const { ink, tint } = useAppTheme().tones[areaCode];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={formatReadinessLabel(area)}
      onPress={onPress}
      style={[styles.cell, isSelected && { borderColor: ink, backgroundColor: tint }]}
    >
      <Row gap={4}>
        <Icon name={areaCode} size={16} color={areaCode} />
        <AppText variant="captionStrong" color={areaCode} maxFontSizeMultiplier={1.3}>
          {areaCode}
        </AppText>
      </Row>
      <AppText variant="heading" maxFontSizeMultiplier={1.2}>
        {formatPercent(readinessPct)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    // At most four cells fit in a row.
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADII.inset,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
}));
