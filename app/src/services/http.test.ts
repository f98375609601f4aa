import { AxiosError } from 'axios';
import { createHttp } from './http';
import { isRetryable, toRequestError } from './requestError';

const FRESH_TOKENS = { sessionToken: 'fresh', refreshToken: 'refresh-2' };

/** Returns a signed-in client whose token has expired. `refreshReply` answers the refresh. */
async function createExpiredSession(refreshReply) {
  const requestedUrls = [];
  const events = { onServerTime: jest.fn(), onSessionRefused: jest.fn() };
  const tokenVault = {
    load: async () => ({
      profileId: 'learner',
      idPrefix: '',
      sessionToken: 'expired',
      refreshToken: 'refresh-1',
    }),
    save: jest.fn(),
  };

  async function httpAdapter(config) {
    requestedUrls.push(config.url);
    const resourceReply = {
      status: config.headers.Authorization === 'Bearer fresh' ? 200 : 401,
      data: { isLoaded: true },
    };
    const response = {
      config,
      headers: { 'x-server-time': '1' },
      ...(config.url === '/auth/refresh' ? refreshReply : resourceReply),
    };
    if (response.status === 200) return response;
    throw new AxiosError(
      'Request failed',
      undefined,
      config,
      undefined,
      response.status ? response : undefined,
    );
  }

  const http = createHttp({ apiUrl: 'https://api.test', httpAdapter, tokenVault }, events);
  await http.restoreSession();
  return { http, events, tokenVault, requestedUrls };
}

test('five parallel 401s share one refresh and all succeed', async () => {
  const { http, requestedUrls } = await createExpiredSession({ status: 200, data: FRESH_TOKENS });

  const replies = await Promise.all(
    Array.from({ length: 5 }, () => http.send({ url: '/profile' })),
  );

  expect(replies).toEqual(Array(5).fill({ isLoaded: true }));
  expect(requestedUrls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('rotated tokens are saved in the vault', async () => {
  const { http, tokenVault } = await createExpiredSession({ status: 200, data: FRESH_TOKENS });
  await http.send({ url: '/profile' });
  expect(tokenVault.save).toHaveBeenCalledWith(expect.objectContaining(FRESH_TOKENS));
});

test('a refused refresh ends the session', async () => {
  const { http, events } = await createExpiredSession({
    status: 401,
    data: { code: 'session_ended', message: '' },
  });
  await expect(http.send({ url: '/profile' })).rejects.toThrow();
  expect(events.onSessionRefused).toHaveBeenCalledTimes(1);
});

test.each([
  ['a server error', { status: 503 }],
  ['a network error', { status: undefined }],
])('%s during refresh keeps the session', async (_name, refreshReply) => {
  const { http, events } = await createExpiredSession(refreshReply);
  await expect(http.send({ url: '/profile' })).rejects.toThrow();
  expect(events.onSessionRefused).not.toHaveBeenCalled();
});

test('a 200 from a Wi-Fi login page is a retryable failure', async () => {
  const { http } = await createExpiredSession({ status: 200, data: '<html>', headers: {} });
  const error = await http.send({ url: '/profile' }).catch(toRequestError);
  expect([error.code, isRetryable(error)]).toEqual(['network_error', true]);
});

test('tokens that replace a session are saved even if loading the new session fails', async () => {
  const { http, tokenVault } = await createExpiredSession({});
  const tokens = { sessionToken: 'replacement', refreshToken: 'refresh-3' };
  await expect(http.startSession(tokens)).rejects.toThrow();
  expect(tokenVault.save).toHaveBeenCalledWith(expect.objectContaining(tokens));
});
