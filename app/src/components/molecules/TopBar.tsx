import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, createThemedStyles } from '../../theme';

/** The surface under a screen's header, clear of the status bar. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={CONTENT_COLUMN}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
}));
