import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DeckPickerScreen } from '../screens/Cards/DeckPicker';
import { ChallengeHubScreen } from '../screens/Challenge/ChallengeHub';
import { HomeScreen } from '../screens/Home/Home';
import { ScenarioListScreen } from '../screens/Scenarios/ScenarioList';
import { TestPickerScreen } from '../screens/Tests/TestPicker';
import type { TabRoutes } from './routes';
import { TabDock } from './TabDock';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabDock {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tests" component={TestPickerScreen} />
      <Tab.Screen name="Cards" component={DeckPickerScreen} />
      <Tab.Screen name="Diagnose" component={ScenarioListScreen} />
      <Tab.Screen name="Challenge" component={ChallengeHubScreen} />
    </Tab.Navigator>
  );
}
