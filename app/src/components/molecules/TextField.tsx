import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_TARGET,
  RADII,
  useAppTheme,
} from '../../theme';
import { Icon, Row, type IconName } from '../atoms';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isCapsule?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  isCapsule,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row
        gap={10}
        style={[
          styles.box,
          isCapsule && styles.capsule,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: RADII.inset,
    backgroundColor: colors.card,
  },
  capsule: { borderRadius: RADII.pill, paddingLeft: 18, paddingRight: 4 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.danger.ink, boxShadow: `0 0 0 1px ${tones.danger.ink}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
