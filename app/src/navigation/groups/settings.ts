import { AboutScreen } from '../../screens/Settings/About';
import { AccountDeletionScreen } from '../../screens/Settings/AccountDeletion';
import { PasswordSetupScreen } from '../../screens/Settings/PasswordSetup';
import { ProfileDetailsScreen } from '../../screens/Settings/ProfileDetails';
import { SettingsScreen } from '../../screens/Settings/Settings';
import type { ScreenGroup } from '../routes';

export type SettingsRoutes = {
  Settings: undefined;
  ProfileDetails: undefined;
  PasswordSetup: { email: string };
  About: undefined;
  AccountDeletion: undefined;
};

export const SETTINGS_SCREENS: ScreenGroup<SettingsRoutes> = {
  Settings: SettingsScreen,
  ProfileDetails: ProfileDetailsScreen,
  PasswordSetup: PasswordSetupScreen,
  About: AboutScreen,
  AccountDeletion: AccountDeletionScreen,
};
