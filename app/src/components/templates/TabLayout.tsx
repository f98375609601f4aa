import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_DOCK, useInk } from '../../theme';
import { Column } from '../atoms';
import { ScreenScroll, type ScreenScrollProps } from './ScreenScroll';

/** Returns the distance from the bottom of the screen to the bottom of the tab dock. */
export function useTabDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_DOCK.minBottomMargin);
}

/** The frame of a tab screen. Its content scrolls under the floating dock and ends clear of it. */
export function TabLayout({
  header,
  ...scrollProps
}: ScreenScrollProps & { header: ReactNode }): ReactElement {
  const paddingBottom = useTabDockOffset() + TAB_DOCK.height + GUTTER;
  const backgroundColor = useInk('page');
  return (
    <Column isFlexible style={{ backgroundColor }}>
      {header}
      <ScreenScroll {...scrollProps} contentContainerStyle={{ paddingBottom }} />
    </Column>
  );
}
