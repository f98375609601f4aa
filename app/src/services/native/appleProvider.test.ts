import { NativeModules } from 'react-native';

const ANDROID_SETTINGS = {
  appleServiceId: 'service-id',
  appleRedirectUri: 'https://droplight.example/apple',
};
const EXPECTED_REQUEST = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };

// The library's own JavaScript runs on these native modules. It reads them once, on import.
const iosModule = { performRequest: jest.fn(), addListener() {}, removeListeners() {} };
const androidModule = {
  isSupported: true,
  configure: jest.fn(),
  signIn: jest.fn(),
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { EMAIL: 'EMAIL' },
  ResponseType: { ALL: 'ALL' },
};
NativeModules.RNAppleAuthModule = iosModule;
NativeModules.RNAppleAuthModuleAndroid = androidModule;
const { createAppleProvider } = require('./appleProvider');

describe('on iOS', () => {
  beforeEach(() => {
    iosModule.isSupported = true;
    iosModule.performRequest.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
    });
  });

  test("Apple is asked for the address only, with the server's nonce", async () => {
    await createAppleProvider({}).authorize('nonce');
    expect(iosModule.performRequest).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce: 'nonce', nonceEnabled: true, requestedScopes: [0] }),
    );
  });

  test('a sign-in returns the token, the code and the raw nonce', async () => {
    expect(await createAppleProvider({}).authorize('nonce')).toEqual(EXPECTED_REQUEST);
  });

  test('cancelling resolves to null', async () => {
    iosModule.performRequest.mockRejectedValue({ code: '1001' });
    expect(await createAppleProvider({}).authorize('nonce')).toBeNull();
  });

  test('any other failure rejects', async () => {
    iosModule.performRequest.mockRejectedValue({ code: '1004' });
    await expect(createAppleProvider({}).authorize('nonce')).rejects.toEqual({ code: '1004' });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    iosModule.isSupported = false;
    androidModule.signIn.mockResolvedValue({ id_token: 'token', code: 'code' });
  });

  test('there is no provider without a Services ID', () => {
    expect(createAppleProvider({})).toBeNull();
  });

  test("the web flow is configured with the Services ID and the server's nonce", async () => {
    await createAppleProvider(ANDROID_SETTINGS).authorize('nonce');
    expect(androidModule.configure).toHaveBeenLastCalledWith({
      clientId: 'service-id',
      redirectUri: ANDROID_SETTINGS.appleRedirectUri,
      responseType: 'ALL',
      scope: 'EMAIL',
      nonce: 'nonce',
    });
  });

  test('a sign-in returns the token, the code and the raw nonce', async () => {
    expect(await createAppleProvider(ANDROID_SETTINGS).authorize('nonce')).toEqual(
      EXPECTED_REQUEST,
    );
  });

  test('cancelling resolves to null', async () => {
    androidModule.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));
    expect(await createAppleProvider(ANDROID_SETTINGS).authorize('nonce')).toBeNull();
  });
});
