import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, inject, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/temporaryDatabases.ts';
import testLogins from '../../../dev/logins.json';
import { createPool } from '../../src/database/client.ts';
import { REJECTED_ADDRESS, startSmtpServer } from '../smtpServer.ts';
import { buildDeployment } from './deployment.ts';
import { writeVendorSettings } from './vendorSettings.ts';

const POLL_OPTIONS = { timeout: 45_000, interval: 200 };

const deployment = await buildDeployment();
const smtpServer = await startSmtpServer();
const settings = {
  DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'codes@example.com',
  ...writeVendorSettings(deployment.directory),
};
afterAll(() => dropDatabase(settings.DATABASE_URL));
const server = await deployment.startServer(settings);

async function startExtraServer(overrides = {}) {
  const extraServer = await deployment.startServer({ ...settings, ...overrides });
  onTestFinished(() => extraServer.stop());
  return extraServer;
}

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function signIn(client) {
  const email = `${randomUUID()}@example.com`;
  await client.post('/auth/email/request', { email });
  const code = smtpServer.findLatestCode(email);
  const { body: tokens } = await client.post('/auth/email/verify', { email, code });
  return { email, code, tokens, headers: { authorization: `Bearer ${tokens.sessionToken}` } };
}

async function readLibraryScenario() {
  const pool = createPool(settings.DATABASE_URL);
  const { rows } = await pool.query(
    `select item.id, revision.content
     from content_items item join content_revisions revision on revision.id = item.revision_id
     where item.kind = 'scenario' and revision.content->>'isDaily' = 'false'
     order by item.key limit 1`,
  );
  await pool.end();
  return rows[0];
}

describe('the build', () => {
  test.each(['server/dist', 'admin/dist'])('%s holds no test login or stand-in', (path) => {
    const directory = join(deployment.directory, path);
    const contents = readdirSync(directory, { recursive: true })
      .filter((fileName) => /\.(js|map|html)$/.test(fileName))
      .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
      .join('\n');
    const devStrings = ['stand-in:', '../dev/', ...testLogins.map(({ password }) => password)];
    expect(contents).not.toBe('');
    expect(devStrings.filter((devString) => contents.includes(devString))).toEqual([]);
  });

  test.each(['/health', '/admin', '/privacy', '/assets/legal.css'])('serves %s', async (path) => {
    expect((await server.get(path)).status).toBe(200);
  });

  test('grades a case with the built-in judge', async () => {
    const { headers } = await signIn(server);
    const { id: scenarioId, content } = await readLibraryScenario();
    const { body: run } = await server.post('/scenario-runs', { scenarioId }, headers);
    const runPath = `/scenario-runs/${run.id}`;
    for (const testId of content.expertPaths[0]) {
      const [justification] = content.steps.find((step) => step.testId === testId).ideas;
      await server.post(`${runPath}/steps`, { testId, justification }, headers);
    }
    await server.post(`${runPath}/grade`, { chosenCause: content.rootCause }, headers);

    const readRun = async () => (await server.get(runPath, headers)).body;
    await expect.poll(readRun, POLL_OPTIONS).not.toMatchObject({ status: 'grading' });
    // The rules award at most 85 points, so a higher grade shows that the judge credited reasons.
    expect((await readRun()).grade).toBeGreaterThan(85);
  });
});

describe('development credentials', () => {
  test.each(testLogins)('the test login $name is refused', async ({ email, password }) => {
    expect((await server.post('/auth/password', { email, password })).status).toBe(401);
  });

  test("the test editor is refused on the editors' page", async () => {
    const { email, password } = testLogins.find(({ name }) => name === 'editor');
    const { body } = await server.post('/admin/api/session', { email, password });
    expect(body.code).toBe('invalid_credentials');
  });

  test('a stand-in Apple token is refused', async () => {
    const { nonce } = (await server.post('/auth/apple/nonce', {})).body;
    const { body } = await server.post('/auth/apple', {
      identityToken: `stand-in:apple-learner:${nonce}`,
      authorizationCode: 'stand-in',
      nonce,
    });
    expect(body.code).toBe('invalid_identity_token');
  });

  test('a stand-in Google token is refused', async () => {
    const { body } = await server.post('/auth/google', {
      identityToken: 'stand-in:google-learner',
    });
    expect(body.code).toBe('invalid_identity_token');
  });

  test.each([
    ['appStore', 'invalid_purchase'],
    ['playStore', 'store_unavailable'],
  ])('a stand-in %s receipt grants nothing', async (store, expectedCode) => {
    const { headers } = await signIn(server);
    const { profileId } = (await server.get('/auth/session', headers)).body;
    const purchaseToken = `stand-in:yearly:${profileId}`;
    const { body } = await server.post('/billing/purchases', { store, purchaseToken }, headers);
    expect(body.code).toBe(expectedCode);
    expect((await server.get('/entitlement', headers)).body.plan).toBe('free');
  });
});

describe('startup', () => {
  test('two processes that start together on an empty database both serve it', async () => {
    const overrides = { DATABASE_URL: await createEmptyDatabase() };
    const [first, second] = await Promise.all([
      startExtraServer(overrides),
      startExtraServer(overrides),
    ]);
    const { headers } = await signIn(first);
    expect((await second.get('/scenarios/daily', headers)).status).toBe(200);
  });

  test('the migrate command prepares an empty database', async () => {
    const command = deployment.spawnEntry('migrate', { DATABASE_URL: await createEmptyDatabase() });
    expect(await command.exited).toBe(0);
    expect(command.readOutput()).toContain('up to date');
  });

  test('a missing DATABASE_URL exits with code 1 and names the setting', async () => {
    const serverProcess = deployment.spawnEntry('main', {});
    expect(await serverProcess.exited).toBe(1);
    expect(serverProcess.readOutput()).toContain('DATABASE_URL');
  });

  test('a port that is in use exits with code 1', async () => {
    const serverProcess = deployment.spawnEntry('main', {
      ...settings,
      PORT: new URL(server.url).port,
    });
    expect(await serverProcess.exited).toBe(1);
    expect(serverProcess.readOutput()).toContain('address already in use');
  });
});

describe('shutdown', () => {
  test('SIGINT with an open match socket exits with code 0', async () => {
    const extraServer = await startExtraServer();
    await once(new WebSocket(`${extraServer.url}/matches/socket`), 'open');
    expect(await extraServer.stop('SIGINT')).toBe(0);
  });

  test('SIGTERM lets a request in flight finish, then exits with code 0', async () => {
    const extraServer = await startExtraServer();
    const pendingRequest = request(`${extraServer.url}/auth/email/request`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');

    const exited = extraServer.stop('SIGTERM');
    await expect.poll(extraServer.readOutput, POLL_OPTIONS).toContain('Shutting down');
    pendingRequest.end(JSON.stringify({ email: 'late@example.com' }));

    const [response] = await once(pendingRequest, 'response');
    expect([response.statusCode, await exited]).toEqual([200, 0]);
  });
});

test('the log holds no token, code, password, email address or client address', async () => {
  const extraServer = await startExtraServer({ LOG_LEVEL: 'debug', TRUSTED_PROXY_COUNT: '1' });
  const clientAddress = '203.0.113.7';
  const password = 'wrong-password';
  const { email, code, tokens, headers } = await signIn(extraServer);
  await extraServer.get('/auth/session', { ...headers, 'x-forwarded-for': clientAddress });
  await extraServer.post('/auth/refresh', tokens);
  await extraServer.post('/auth/password', { email, password });
  await extraServer.post('/auth/email/request', { email: REJECTED_ADDRESS });
  await extraServer.get(`/unknown?email=${email}`);
  await extraServer.stop();

  const log = extraServer.readOutput();
  const secrets = [...Object.values(tokens), password, email, REJECTED_ADDRESS, clientAddress];
  expect(log).toContain('SMTP delivery failed');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});

describe('rate limits', () => {
  async function listStatuses(trustedProxyCount, forwardedForValues) {
    const extraServer = await startExtraServer({
      TRUSTED_PROXY_COUNT: String(trustedProxyCount),
      REQUESTS_PER_MINUTE: '1',
    });
    const statuses = [];
    for (const value of forwardedForValues) {
      statuses.push((await extraServer.get('/terms', { 'x-forwarded-for': value })).status);
    }
    return statuses;
  }

  test('behind one proxy, the client is the last forwarded address', async () => {
    const forwardedForValues = ['203.0.113.1', '203.0.113.2', '203.0.113.3, 203.0.113.1'];
    expect(await listStatuses(1, forwardedForValues)).toEqual([200, 200, 429]);
  });

  test('without a proxy, X-Forwarded-For is ignored', async () => {
    expect(await listStatuses(0, ['203.0.113.1', '203.0.113.2'])).toEqual([200, 429]);
  });

  test('a class of 40 behind one address signs in and makes 40 requests each', async () => {
    async function signInAndStudy() {
      const { headers } = await signIn(server);
      const statuses = [];
      for (let count = 0; count < 40; count += 1) {
        statuses.push((await server.get('/entitlement', headers)).status);
      }
      return statuses;
    }
    const statusesByLearner = await Promise.all(Array.from({ length: 40 }, signInAndStudy));
    expect(new Set(statusesByLearner.flat())).toEqual(new Set([200]));
  });
});
