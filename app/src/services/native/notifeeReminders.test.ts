import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeReminders } from './notifeeReminders';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('../timeZone', () => ({ getDeviceTimeZone: () => 'America/Chicago' }));

// 15:00 in Chicago, four days before daylight saving starts.
jest.useFakeTimers({ now: new Date('2027-03-10T21:00:00Z') });
beforeEach(() => jest.clearAllMocks());

const listTriggers = () =>
  notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger);

function createReminders(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotifeeReminders();
}

test('iOS gets one repeating trigger, which starts in the future', async () => {
  await createReminders('ios').scheduleDaily('14:00');
  expect(listTriggers()).toMatchObject([
    { timestamp: Date.parse('2027-03-11T20:00:00Z'), repeatFrequency: RepeatFrequency.DAILY },
  ]);
});

test('Android gets 30 triggers at the same local time across daylight saving', async () => {
  await createReminders('android').scheduleDaily('09:00');
  const localTimes = listTriggers().map(({ timestamp }) =>
    new Date(timestamp).toLocaleTimeString('en-GB', { timeZone: 'America/Chicago' }),
  );
  expect(localTimes).toEqual(Array(30).fill('09:00:00'));
});

test('Android triggers do not need the exact alarm permission', async () => {
  await createReminders('android').scheduleDaily('09:00');
  expect(listTriggers()[0].alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

test('a new schedule reuses the ids of the previous one', async () => {
  const reminders = createReminders('android');
  await reminders.scheduleDaily('09:00');
  await reminders.scheduleDaily('18:00');
  const ids = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
  expect(new Set(ids).size).toBe(30);
});

test('a cancellation waits for a schedule in progress', async () => {
  const reminders = createReminders('android');
  void reminders.scheduleDaily('09:00');
  await reminders.cancelAll();
  expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[29],
  );
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('authorization status %s gives permission %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createReminders('ios').requestPermission()).toBe(expected);
});

test('a blocked Android channel counts as no permission', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await createReminders('android').hasPermission()).toBe(false);
});
