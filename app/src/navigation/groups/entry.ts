import { CodeEntryScreen } from '../../screens/Entry/CodeEntry';
import { EmailEntryScreen } from '../../screens/Entry/EmailEntry';
import { WelcomeScreen } from '../../screens/Entry/Welcome';
import type { ScreenGroup } from '../routes';

export type EntryRoutes = {
  Welcome: undefined;
  EmailEntry: { method: 'code' | 'password' };
  CodeEntry: { email: string; purpose: 'signIn' | 'setPassword' };
};

export const ENTRY_SCREENS: ScreenGroup<EntryRoutes> = {
  Welcome: WelcomeScreen,
  EmailEntry: EmailEntryScreen,
  CodeEntry: CodeEntryScreen,
};
