import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, useAppTheme } from '../../theme';
import type { SystemButtonProps } from '../identity';

export function SystemAppleButton({ onPress }: SystemButtonProps): ReactElement {
  const { isDark } = useAppTheme();
  return (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={MIN_TOUCH_TARGET / 2}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: MIN_TOUCH_TARGET } });
