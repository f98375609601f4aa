import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const PAGE_PATHS = ['/privacy', '/terms', '/delete-account'];

// A new table that references profiles needs an entry here and a sentence in the policy.
const TABLES_BY_POLICY_CATEGORY = {
  'Sign-in': ['provider_identities', 'sessions'],
  'Tests and flashcards': ['attempts', 'card_reviews', 'question_history', 'review_events'],
  'Diagnostic cases': ['scenario_runs'],
  Progress: ['activity_days', 'user_achievements'],
  Challenges: ['active_players', 'match_connections', 'matches', 'ratings'],
  Subscription: ['entitlements', 'subscriptions'],
  Reports: ['reports'],
};

const server = await startTestServer({
  operator: { name: 'Example Training LLC', contactEmail: 'privacy@example.com' },
});
const unconfiguredServer = await startTestServer({ operator: null, mailer: null });

function submitForm(path, fields, { anonymous } = server) {
  return anonymous.post(path, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

async function requestCode(email) {
  await submitForm('/delete-account', { email });
  return server.mailbox.findLatestCode(email);
}

async function hasAccount({ profileId }) {
  return (await server.queryRows('select from profiles where id = $1', [profileId])).length > 0;
}

describe('pages', () => {
  test.each(PAGE_PATHS)('%s is public and names the operator', async (path) => {
    const { status, headers, body } = await server.anonymous.get(path);
    expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(body).toContain('Example Training LLC');
    expect(body).toContain('mailto:privacy@example.com');
  });

  test.each(PAGE_PATHS)('%s has no contact line without an operator', async (path) => {
    const { status, body } = await unconfiguredServer.anonymous.get(path);
    expect(status).toBe(200);
    expect(body).not.toContain('mailto:');
  });

  test('the API description lists the pages as HTML', async () => {
    const { body } = await server.anonymous.get('/openapi.json');
    expect(body.paths['/privacy'].get.responses[200].content).toHaveProperty(['text/html']);
  });

  test('the privacy policy has a category for every table that references a profile', async () => {
    const tables = await server.queryRows(
      `select distinct conrelid::regclass::text as name
       from pg_constraint where confrelid = 'profiles'::regclass`,
    );
    const { body } = await server.anonymous.get('/privacy');
    const describedTables = Object.entries(TABLES_BY_POLICY_CATEGORY)
      .filter(([category]) => body.includes(`<dt>${category}</dt>`))
      .flatMap(([, tableNames]) => tableNames);
    expect(describedTables.sort()).toEqual(tables.map(({ name }) => name).sort());
  });
});

describe('account deletion', () => {
  test('the emailed code deletes the account', async () => {
    const learner = await server.signUpLearner();
    const code = await requestCode(learner.email);
    const { body } = await submitForm('/delete-account/confirm', { email: learner.email, code });
    expect(body).toContain('Account deleted');
    expect(await hasAccount(learner)).toBe(false);
  });

  test("another address's code deletes nothing", async () => {
    const learner = await server.signUpLearner();
    const code = await requestCode('other@example.com');
    const reply = await submitForm('/delete-account/confirm', { email: learner.email, code });
    expect(reply).toMatchObject({ status: 400, body: expect.stringContaining('code is wrong') });
    expect(await hasAccount(learner)).toBe(true);
  });

  test('a used code cannot delete a new account with the same address', async () => {
    const { email } = await server.signUpLearner();
    const code = await requestCode(email);
    await submitForm('/delete-account/confirm', { email, code });
    const newLearner = await server.signUpLearner({ email });
    await submitForm('/delete-account/confirm', { email, code });
    expect(await hasAccount(newLearner)).toBe(true);
  });

  test('the code form does not reveal whether an address is registered', async () => {
    const { email } = await server.signUpLearner();
    const registered = await submitForm('/delete-account', { email });
    const unregistered = await submitForm('/delete-account', { email: 'nobody@example.com' });
    expect(unregistered.body.replaceAll('nobody@example.com', email)).toBe(registered.body);
  });

  test('a verified address without an account is told that nothing was deleted', async () => {
    const email = 'unregistered@example.com';
    const code = await requestCode(email);
    const { body } = await submitForm('/delete-account/confirm', { email, code });
    expect(body).toContain('No account found');
  });

  test('an invalid address is returned to its field, escaped, with an error', async () => {
    const { status, body } = await submitForm('/delete-account', { email: '"Tech" <tech>' });
    expect(status).toBe(400);
    expect(body).toContain('value="&#34;Tech&#34; &#60;tech&#62;"');
    expect(body).toContain('Enter an email address like name@example.com.');
  });

  test.each(['/delete-account', '/delete-account/confirm'])(
    'an empty form posted to %s is refused',
    async (path) => {
      expect((await submitForm(path, {})).status).toBe(400);
    },
  );

  test('a sixth code request for one address is throttled', async () => {
    const email = 'repeated@example.com';
    for (let count = 0; count < 5; count += 1) await requestCode(email);
    expect(await submitForm('/delete-account', { email })).toMatchObject({
      status: 429,
      body: expect.stringContaining('Too many tries.'),
    });
  });

  test('a server without mail says that codes are unavailable', async () => {
    const fields = { email: 'learner@example.com' };
    expect(await submitForm('/delete-account', fields, unconfiguredServer)).toMatchObject({
      status: 503,
      body: expect.stringContaining('Email codes are unavailable'),
    });
  });
});
