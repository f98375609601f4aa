import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { emitAppState, flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { ReminderFields } from './ReminderFields';

async function renderWithoutPermission(reminderOn) {
  const app = await launchTestApp();
  const onChange = jest.fn();
  app.services.reminders.isAllowed = false;
  render(<ReminderFields value={{ reminderOn, reminderTime: '19:00' }} onChange={onChange} />, {
    wrapper: app.wrapper,
  });
  await act(flushAsyncWork);
  return { reminders: app.services.reminders, onChange };
}

test('a denied permission saves nothing', async () => {
  const { onChange } = await renderWithoutPermission(false);
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await act(flushAsyncWork);
  expect(onChange).not.toHaveBeenCalled();
});

test('the switch is off when the account wants reminders and the device blocks them', async () => {
  await renderWithoutPermission(true);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the switch follows a permission granted in system settings', async () => {
  const { reminders } = await renderWithoutPermission(true);
  reminders.isAllowed = true;
  emitAppState('active');
  await act(flushAsyncWork);
  expect(screen.getByRole('switch')).toBeChecked();
});
