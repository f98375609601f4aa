import type { ReactElement } from 'react';
import { createThemedStyles, RADII } from '../../theme';
import { AppText, Row, Touchable } from '../atoms';

interface SegmentedSwitchProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedSwitch<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedSwitchProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'strong' : 'heading'}
              align="center"
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.track },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.track,
  },
  selected: { backgroundColor: tones.strong.tint },
}));
