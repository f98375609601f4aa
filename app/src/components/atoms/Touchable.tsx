import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_TARGET } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target height and press feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.75 },
});
