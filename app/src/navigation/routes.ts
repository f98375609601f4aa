import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BillingRoutes } from './groups/billing';
import type { CardRoutes } from './groups/cards';
import type { ChallengeRoutes } from './groups/challenge';
import type { EntryRoutes } from './groups/entry';
import type { ProgressRoutes } from './groups/progress';
import type { ScenarioRoutes } from './groups/scenarios';
import type { SettingsRoutes } from './groups/settings';
import type { TestRoutes } from './groups/tests';

export type TabRoutes = {
  Home: undefined;
  Tests: undefined;
  Cards: undefined;
  Diagnose: undefined;
  Challenge: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StudySetup: undefined;
} & EntryRoutes &
  TestRoutes &
  CardRoutes &
  ScenarioRoutes &
  ChallengeRoutes &
  ProgressRoutes &
  SettingsRoutes &
  BillingRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

/** One feature's screen components, by route name. */
export type ScreenGroup<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
};
