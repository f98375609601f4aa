import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createNativeServices } from './createNativeServices';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => ({}));

const API_URL = 'https://api.example.com';

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('%s gets its own date and time picker', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createNativeServices(API_URL).DateTimePicker).toBe(expectedPicker);
});

test('requests and the reachability probe use the same server', () => {
  const { apiUrl } = createNativeServices(API_URL);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${apiUrl}/health`);
});
