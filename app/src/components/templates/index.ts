export { EntryLayout } from './EntryLayout';
export { OrbitArtwork } from './OrbitArtwork';
export { ScreenLayout } from './ScreenLayout';
export { SCREEN_CONTENT_STYLE, ScreenScroll } from './ScreenScroll';
export { TabLayout, useTabDockOffset } from './TabLayout';
