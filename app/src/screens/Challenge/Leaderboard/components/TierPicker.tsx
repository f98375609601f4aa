import { TIERS, type Tier } from '@droplight/core/rules/rating';
import type { ReactElement } from 'react';
import { Row, Touchable } from '../../../../components/atoms';
import { TIER_LABELS } from '../../../../formatting/matches';
import { createThemedStyles, RADII } from '../../../../theme';
import { TierEmblem } from '../../components/TierEmblem';

interface TierPickerProps {
  value: Tier | undefined;
  onChange: (tier: Tier) => void;
}

export function TierPicker({ value, onChange }: TierPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Tier" gap={4}>
      {TIERS.map((tier) => (
        <Touchable
          key={tier}
          role="radio"
          aria-label={TIER_LABELS[tier]}
          aria-checked={tier === value}
          onPress={() => onChange(tier)}
          style={[styles.option, tier === value && styles.selected]}
        >
          <TierEmblem tier={tier} size={42} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
}));
