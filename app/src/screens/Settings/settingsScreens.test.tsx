import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HttpFailure } from '../../../test/fakeServer';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { AccountDeletionScreen } from './AccountDeletion';
import { ProfileDetailsScreen } from './ProfileDetails';
import { SettingsScreen } from './Settings';

const Stack = createNativeStackNavigator();

async function renderSettings(routes) {
  const app = await launchTestApp({ routes });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ProfileDetails" component={ProfileDetailsScreen} />
        <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await act(flushAsyncWork);
  return app;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(flushAsyncWork);
}

test('a display name is saved offline', async () => {
  const app = await renderSettings();
  act(() => app.setOnline(false));

  await pressButton(/^Profile/);
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Bay Four');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Bay Four' })).toBeOnTheScreen();
});

test('a deletion that ends in a 401 says that it is unconfirmed', async () => {
  await renderSettings({ 'DELETE /account': () => Promise.reject(new HttpFailure(401)) });

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(screen.getByText(/before we could confirm the deletion/)).toBeOnTheScreen();
});
