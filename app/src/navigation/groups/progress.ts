import { ProgressScreen } from '../../screens/Progress/Progress';
import type { ScreenGroup } from '../routes';

export type ProgressRoutes = {
  Progress: undefined;
};

export const PROGRESS_SCREENS: ScreenGroup<ProgressRoutes> = {
  Progress: ProgressScreen,
};
