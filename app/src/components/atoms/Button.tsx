import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, RADII, useAppTheme, useInk, type InkName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable, type TouchableProps } from './Touchable';

type FilledVariant = 'primary' | 'strong' | 'soft' | 'neutral' | 'danger';
type ButtonVariant = FilledVariant | 'outline' | 'link';

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `pill` is fully rounded. `capsule` is the taller pill of the sign-in screens. */
  shape?: 'rounded' | 'pill' | 'capsule';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

function getInkName(variant: ButtonVariant): InkName {
  return variant === 'outline' ? 'heading' : variant;
}

export function Button({
  label,
  variant = 'primary',
  shape = 'rounded',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  isFlexible,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const color = isDisabled ? 'muted' : getInkName(variant);
  const ink = useInk(color);
  const surface =
    variant === 'outline' || variant === 'link'
      ? styles[variant]
      : { backgroundColor: tones[isDisabled ? 'neutral' : variant].tint };

  return (
    <Touchable
      {...touchableProps}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.base, styles[shape], surface, isFlexible && styles.flexible, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={shape === 'capsule' ? 'largeButton' : 'strong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 14,
  },
  rounded: { borderRadius: RADII.button },
  pill: { borderRadius: RADII.pill },
  capsule: { borderRadius: RADII.pill, minHeight: 54 },
  outline: { borderWidth: 1, borderColor: colors.controlOutline },
  link: { paddingHorizontal: 4 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
