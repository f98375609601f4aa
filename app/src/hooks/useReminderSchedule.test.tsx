import { act, renderHook } from '@testing-library/react-native';
import { emitAppState, flushAsyncWork, launchTestApp } from '../../test/harness';
import { changeSettings, deleteAccount } from '../store/api/settingsApi';
import { signOut } from '../store/session/sessionThunks';
import { useReminderSchedule } from './useReminderSchedule';

let app;
let hook;
beforeEach(async () => {
  app = await launchTestApp({ routes: { 'DELETE /account': () => ({}) } });
  hook = renderHook(useReminderSchedule, { wrapper: app.wrapper });
  await runThunk(changeSettings({ reminderOn: true }));
});

async function runThunk(thunk) {
  await act(() => app.dispatch(thunk));
  await act(flushAsyncWork);
}

test('a new time replaces the schedule, offline too', async () => {
  app.setOnline(false);
  await runThunk(changeSettings({ reminderTime: '06:30' }));
  expect(app.services.reminders.scheduledTime).toBe('06:30');
});

test.each([
  ['turning the reminder off', () => changeSettings({ reminderOn: false })],
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s cancels the schedule', async (_description, createThunk) => {
  await runThunk(createThunk());
  expect(app.services.reminders.scheduledTime).toBeNull();
});

test('unmounting while signed in keeps the schedule', async () => {
  hook.unmount();
  await flushAsyncWork();
  expect(app.services.reminders.scheduledTime).toBe('19:00');
});

test('returning to the foreground renews a schedule that ran out', async () => {
  app.services.reminders.scheduledTime = null;
  emitAppState('active');
  await flushAsyncWork();
  expect(app.services.reminders.scheduledTime).toBe('19:00');
});

test('a revoked permission cancels the schedule', async () => {
  app.services.reminders.isAllowed = false;
  emitAppState('active');
  await flushAsyncWork();
  expect(app.services.reminders.scheduledTime).toBeNull();
});
