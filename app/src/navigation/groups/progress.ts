import type { ScreenGroup } from '../routes';

export type ProgressRoutes = {
  Progress: undefined;
};

// PLACEHOLDER
export const PROGRESS_SCREENS: ScreenGroup<ProgressRoutes> = {
  Progress: () => null,
};
