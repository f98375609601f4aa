import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createGoogleProvider } from './googleProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

function authorizeWithResponse(response) {
  GoogleSignin.signIn.mockResolvedValue(response);
  return createGoogleProvider({ googleWebClientId: 'web', googleIosClientId: 'ios' }).authorize();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['android', {}],
  ['ios', { googleWebClientId: 'web' }],
])('there is no provider on %s with the settings %j', (os, settings) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(createGoogleProvider(settings)).toBeNull();
});

test('Android needs only the web client id', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createGoogleProvider({ googleWebClientId: 'web' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web' });
});

test('a sign-in returns the identity token', async () => {
  const request = await authorizeWithResponse({ type: 'success', data: { idToken: 'token' } });
  expect(request).toEqual({ identityToken: 'token' });
});

test('the previous account is signed out first, so that the chooser appears', async () => {
  await authorizeWithResponse({ type: 'cancelled' });
  const [signOutOrder] = GoogleSignin.signOut.mock.invocationCallOrder;
  expect(signOutOrder).toBeLessThan(GoogleSignin.signIn.mock.invocationCallOrder[0]);
});

test('cancelling resolves to null', async () => {
  expect(await authorizeWithResponse({ type: 'cancelled', data: null })).toBeNull();
});

test('a response without an identity token rejects', async () => {
  await expect(authorizeWithResponse({ type: 'success', data: { idToken: null } })).rejects.toThrow(
    'idToken',
  );
});
