import { afterAll, inject } from 'vitest';
import { createLearner } from '../../dev/seed/createLearner.ts';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer.ts';

function createClient(app, defaultHeaders) {
  async function send(method, url, payload, headers) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...defaultHeaders, ...headers },
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body,
      headers: response.headers,
    };
  }
  return {
    send,
    get: (url, headers) => send('GET', url, undefined, headers),
    post: (url, payload = {}, headers) => send('POST', url, payload, headers),
    put: (url, payload, headers) => send('PUT', url, payload, headers),
    patch: (url, payload, headers) => send('PATCH', url, payload, headers),
    delete: (url, headers) => send('DELETE', url, undefined, headers),
  };
}

/** Starts the real server on a private copy of the content database, for one test file. */
export async function startTestServer(overrides = {}) {
  const server = await startTemporaryServer(inject('templateUrl'), overrides);
  afterAll(() => server.stop());

  const createSessionClient = (sessionToken) =>
    createClient(server.app, { authorization: `Bearer ${sessionToken}` });
  return {
    ...server,
    anonymous: createClient(server.app, {}),
    createSessionClient,
    queryRows: async (sql, values) => (await server.context.pool.query(sql, values)).rows,

    /** Returns an onboarded learner with a client whose token outlives any clock change. */
    async signUpLearner(profile = {}) {
      const learner = await createLearner(server.context, profile);
      await server.context.pool.query(
        `update session_tokens set session_token_expires_at = 'infinity'
         where session_id in (select id from sessions where profile_id = $1)`,
        [learner.profileId],
      );
      return { ...learner, ...createSessionClient(learner.tokens.sessionToken) };
    },
  };
}
