import type { ReactElement } from 'react';
import { AppText, Column, Icon, Row, Tag, Touchable } from '../../../../components/atoms';
import type { BillingPlan } from '../../../../services/billing';
import { createThemedStyles, RADII } from '../../../../theme';
import { PLAN_WORDING } from '../wording';

const MARKER_SIZE = 24;

interface PlanOptionProps {
  plan: BillingPlan;
  savingsPct: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  savingsPct,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();
  const { name, period } = PLAN_WORDING[plan.id];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap={8} justify="space-between">
        <AppText variant="heading">{name}</AppText>
        <Column
          align="center"
          justify="center"
          style={[styles.marker, isSelected && styles.selectedMarker]}
        >
          {isSelected && <Icon name="check" color="strong" size={16} />}
        </Column>
      </Row>
      <Column>
        <AppText variant="display">{plan.displayPrice}</AppText>
        <AppText variant="caption" color="body">{`per ${period}`}</AppText>
      </Column>
      {savingsPct > 0 && (
        <Row style={styles.badge}>
          <Tag label={`Save ${savingsPct}%`} tone="primary" />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // The cards share a row equally, and stack when a long price or large text needs more width.
  card: {
    flexGrow: 1,
    minWidth: '47%',
    gap: 12,
    padding: 14,
    paddingTop: 20,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.controlOutline,
  },
  selectedMarker: { borderWidth: 0, backgroundColor: tones.strong.tint },
  badge: { position: 'absolute', top: -13, left: 14, right: 14 },
}));
