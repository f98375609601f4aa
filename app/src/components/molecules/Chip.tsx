import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, useInk, type InkName } from '../../theme';
import { AppText, Icon, Touchable } from '../atoms';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  dotColor?: InkName;
  accessibleLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  dotColor,
  accessibleLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useInk(dotColor ?? 'transparent');
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibleLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {(isSelected || dotColor) && (
        <View style={styles.marker}>
          {isSelected ? (
            <Icon name="check" size={14} />
          ) : (
            <View style={[styles.dot, { backgroundColor }]} />
          )}
        </View>
      )}
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.selected.tint },
  marker: { width: 14, alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
}));
