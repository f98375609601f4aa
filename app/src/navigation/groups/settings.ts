import type { ScreenGroup } from '../routes';

export type SettingsRoutes = {
  Settings: undefined;
};

// PLACEHOLDER
export const SETTINGS_SCREENS: ScreenGroup<SettingsRoutes> = {
  Settings: () => null,
};
