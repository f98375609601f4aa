import { SECOND_MS } from '@droplight/core/rules/time';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { launchTestApp } from '../../../../test/harness';
import { StudySetupScreen } from '.';

const pressContinue = () => fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

async function renderSetup() {
  const app = await launchTestApp();
  render(<StudySetupScreen />, { wrapper: app.wrapper });
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
}

afterEach(() => jest.restoreAllMocks());

test('a double tap on Continue advances one step', async () => {
  await renderSetup();
  pressContinue();
  pressContinue();
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test("Android's back button returns to the previous step", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSetup();
  pressContinue();

  const [, handleBackPress] = addEventListener.mock.lastCall;
  act(() => void handleBackPress());

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
