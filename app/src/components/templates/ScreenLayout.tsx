import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme';
import { BottomBar } from '../molecules';

interface ScreenLayoutProps {
  header: ReactNode;
  footer?: ReactNode;
  /** A `ScreenScroll`, or a list whose content container uses `SCREEN_CONTENT_STYLE`. */
  children: ReactNode;
}

/** The frame of a pushed screen. The app shell keeps it clear of the keyboard. */
export function ScreenLayout({ header, footer, children }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>
      {header}
      {children}
      {footer && <BottomBar>{footer}</BottomBar>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
