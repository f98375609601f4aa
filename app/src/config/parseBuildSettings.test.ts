import { parseBuildSettings } from './parseBuildSettings';

const VALUES = {
  apiUrl: 'https://api.example.com',
  googleWebClientId: '',
  googleIosClientId: '',
  appleServiceId: '',
  appleRedirectUri: '',
};

test('empty provider settings are unset', () => {
  expect(parseBuildSettings(VALUES)).toEqual({ apiUrl: 'https://api.example.com' });
});

test('provider settings are passed through', () => {
  const values = {
    ...VALUES,
    googleWebClientId: 'web.apps.googleusercontent.com',
    googleIosClientId: 'ios.apps.googleusercontent.com',
    appleServiceId: 'app.droplight.web',
    appleRedirectUri: 'https://api.example.com/apple',
  };
  expect(parseBuildSettings(values)).toEqual(values);
});

test('a trailing slash is removed from apiUrl', () => {
  const { apiUrl } = parseBuildSettings({ ...VALUES, apiUrl: 'https://api.example.com/' });
  expect(apiUrl).toBe('https://api.example.com');
});

test.each(['', 'https://', 'http://api.example.com', 'https://api.example.com?key=1'])(
  'apiUrl "%s" is rejected',
  (apiUrl) => {
    expect(() => parseBuildSettings({ ...VALUES, apiUrl })).toThrow('must be an https:// URL');
  },
);
