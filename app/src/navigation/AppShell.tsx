import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionStrip } from '../components/molecules';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useAppSelector } from '../store/hooks';
import { selectConnectionMessage } from '../store/selectConnectionMessage';
import { selectAppStage } from '../store/session/selectAppStage';
import { createThemedStyles, useAppTheme } from '../theme';
import { RootRoutes } from './RootRoutes';

/** The frame around every screen: status bar, connection strip and keyboard avoidance. */
export function AppShell(): ReactElement {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  const stage = useAppSelector(selectAppStage);
  const connectionMessage = useAppSelector(selectConnectionMessage);
  const hasStrip = connectionMessage !== null;

  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  // The strip already clears the status bar, and the keyboard covers the home indicator.
  const screenInsets = useMemo(
    () => ({
      ...insets,
      top: hasStrip ? 0 : insets.top,
      bottom: isKeyboardVisible ? 0 : insets.bottom,
    }),
    [hasStrip, insets, isKeyboardVisible],
  );
  const isTopEdgeDark = isDark || (!hasStrip && stage !== 'main');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.shell}>
      <StatusBar barStyle={isTopEdgeDark ? 'light-content' : 'dark-content'} />
      {hasStrip && <ConnectionStrip message={connectionMessage} />}
      <SafeAreaInsetsContext value={screenInsets}>
        <RootRoutes stage={stage} />
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.page },
}));
