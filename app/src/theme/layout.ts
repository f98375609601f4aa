import type { ViewStyle } from 'react-native';

export const GUTTER = 16;
export const MIN_TOUCH_TARGET = 48;
export const RADII = {
  tag: 8,
  inset: 10,
  button: 12,
  card: 16,
  sheet: 20,
  entrySheet: 36,
  pill: 999,
};

export const TAB_DOCK = { height: 64, sideMargin: 14, minBottomMargin: 20 };

/** Centers content and limits its width on tablets. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: 600, alignSelf: 'center' };
