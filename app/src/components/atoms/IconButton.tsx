import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, type InkName } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: InkName;
  size?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
