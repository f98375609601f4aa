import { useState, type ReactElement, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { CONTENT_COLUMN, GUTTER, useInk } from '../../theme';

export const SCREEN_CONTENT_STYLE: ViewStyle = { ...CONTENT_COLUMN, padding: GUTTER, gap: 12 };

export interface ScreenScrollProps extends ScrollViewProps {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => PromiseLike<unknown>;
  ref?: Ref<ScrollView>;
}

export function ScreenScroll({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const spinnerColor = useInk('accent');

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={spinnerColor}
            colors={[spinnerColor]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 } });
