import { AxiosError } from 'axios';
import { AREAS, createFlashcard, createQuestion, CREDENTIALS, PROFILE } from './fixtures';

/** Throw it from a route handler to reply with an error status. */
export class HttpFailure extends Error {
  constructor(status, message = 'Refused.', code = 'refused') {
    super(message);
    this.status = status;
    this.code = code;
  }
}

function createDefaultRoutes() {
  const profile = { ...PROFILE };
  const indexes = [0, 1, 2, 3, 4];
  return {
    'GET /auth/session': () => ({
      profileId: CREDENTIALS.profileId,
      idPrefix: CREDENTIALS.idPrefix,
    }),
    'POST /auth/refresh': () => ({
      sessionToken: 'new-session-token',
      refreshToken: 'new-refresh-token',
    }),
    'POST /auth/sign-out': () => ({}),
    'GET /profile': () => profile,
    'PATCH /profile': ({ body }) => Object.assign(profile, body),
    'GET /entitlement': () => ({ plan: 'free', freeCasesUsed: 0, expiresAt: null }),
    'GET /areas': () => ({ areas: AREAS }),
    'GET /attempts/summary': () => ({ areas: [] }),
    'GET /analysis': () => ({ areas: [], recommendations: [] }),
    'GET /progress': () => ({
      streak: { current: 0, best: 0, lastActiveDate: null },
      activityDays: [],
      areas: [],
      totals: { attemptCount: 0, correctAnswerCount: 0, cardReviewCount: 0, caseCount: 0 },
      achievements: [],
    }),
    'GET /questions': ({ params }) => ({
      contentVersion: 1,
      questions: indexes.map((index) => createQuestion(params.area, index)),
    }),
    'GET /question-history': () => ({
      lastSeenAtById: {},
      missedIds: [],
      savedIds: [],
      unlockedQuestions: [],
    }),
    'GET /flashcards': ({ params }) => ({
      contentVersion: 1,
      flashcards: indexes.map((index) => createFlashcard(params.area, index)),
    }),
    'GET /reviews': () => ({ reviews: [] }),
    'POST /reviews': () => ({ reviews: [] }),
  };
}

/** An axios adapter with replaceable routes. A route is named like "POST /reviews". */
export function createFakeServer(routes = {}) {
  const handlers = { ...createDefaultRoutes(), ...routes };

  const server = {
    isReachable: true,
    /** How far the server's clock is ahead of the device's. */
    clockOffsetMs: 0,
    /** Each request that arrived, as `{route, params, body, headers}`. */
    requests: [],
    listRequests: (route) => server.requests.filter((request) => request.route === route),

    setRoute(route, handler) {
      handlers[route] = handler;
    },

    async adapter(config) {
      if (!server.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const route = `${config.method.toUpperCase()} ${config.url}`;
      const { params, headers } = config;
      const request = { route, params, headers, body: config.data && JSON.parse(config.data) };
      server.requests.push(request);

      const createResponse = (status, data) => ({
        status,
        data: JSON.stringify(data),
        headers: { 'x-server-time': String(Date.now() + server.clockOffsetMs) },
        config,
      });
      try {
        if (!handlers[route]) throw new HttpFailure(404, `No fake route for ${route}`);
        return createResponse(200, await handlers[route](request));
      } catch (error) {
        if (!(error instanceof HttpFailure)) throw error;
        const response = createResponse(error.status, { code: error.code, message: error.message });
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
    },
  };
  return server;
}
