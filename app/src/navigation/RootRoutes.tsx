import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { StartupScreen } from '../screens/Entry/Startup';
import { StudySetupScreen } from '../screens/Entry/StudySetup';
import type { AppStage } from '../store/session/selectAppStage';
import { useAppTheme } from '../theme';
import { BILLING_SCREENS } from './groups/billing';
import { CARD_SCREENS } from './groups/cards';
import { CHALLENGE_SCREENS } from './groups/challenge';
import { ENTRY_SCREENS } from './groups/entry';
import { PROGRESS_SCREENS } from './groups/progress';
import { SCENARIO_SCREENS } from './groups/scenarios';
import { SETTINGS_SCREENS } from './groups/settings';
import { TEST_SCREENS } from './groups/tests';
import { MainTabs } from './MainTabs';
import { SessionEffects } from './SessionEffects';

const Stack = createNativeStackNavigator();

/** The first screen of each stage is its initial route. */
const SCREENS_BY_STAGE = {
  entry: ENTRY_SCREENS,
  setup: { StudySetup: StudySetupScreen },
  main: {
    Tabs: MainTabs,
    ...TEST_SCREENS,
    ...CARD_SCREENS,
    ...SCENARIO_SCREENS,
    ...CHALLENGE_SCREENS,
    ...PROGRESS_SCREENS,
    ...SETTINGS_SCREENS,
    ...BILLING_SCREENS,
  },
};

export const RootRoutes = memo(function RootRoutes({ stage }: { stage: AppStage }): ReactElement {
  const { colors, isDark } = useAppTheme();
  const isMotionReduced = useReduceMotion();
  if (stage === 'startup') return <StartupScreen />;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'fade',
          animationDuration: 200,
          // From iOS 26, the default lets a stray swipe anywhere close a test.
          fullScreenGestureEnabled: false,
        }}
      >
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          // Each group's `ScreenGroup` type has already matched the component to its route.
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {stage === 'main' && <SessionEffects />}
    </NavigationContainer>
  );
});
