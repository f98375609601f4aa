import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, createThemedStyles, GUTTER } from '../../theme';

/** The surface under a screen's main actions, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  content: { ...CONTENT_COLUMN, gap: 8, paddingVertical: 10, paddingHorizontal: GUTTER },
}));
