import { expect, test } from 'vitest';
import { seedLogins } from '../../../../dev/seed/seedLogins.ts';
import { startTestServer } from '../../../test/harness.ts';
import { startSession } from '../auth/sessions.ts';
import { deleteAccount } from './deleteAccount.ts';

const server = await startTestServer();
await seedLogins(server.context);

/** Searches every column of every table in the database, so a new table needs no change here. */
async function listTablesContaining(...values) {
  const tables = await server.queryRows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const names = [];
  for (const { name } of tables) {
    const rows = await server.queryRows(
      `select from ${name} candidate where candidate::text like any($1) limit 1`,
      [patterns],
    );
    if (rows.length > 0) names.push(name);
  }
  return names;
}

async function signInSeededLearner(displayName) {
  const [profile] = await server.queryRows(
    'select id, email from profiles where display_name = $1',
    [displayName],
  );
  const { sessionToken } = await startSession(server.context.db, profile.id, server.clock.now());
  return { ...profile, displayName, ...server.createSessionClient(sessionToken) };
}

async function countRows(tableName) {
  return (await server.queryRows(`select from ${tableName}`)).length;
}

test('no table holds anything about a deleted learner', async () => {
  const learner = await signInSeededLearner('Regular Learner');
  const [{ id, revisionId }] = (await learner.get('/questions?area=A5')).body.questions;
  await learner.post(`/questions/${id}/reports`, { revisionId, reason: 'other' });
  await server.anonymous.post('/auth/email/request', { email: learner.email });
  const identifiers = [learner.id, learner.email, learner.displayName];
  const usedTables = [
    'attempts',
    'email_codes',
    'matches',
    'reports',
    'review_events',
    'scenario_runs',
  ];
  expect(await listTablesContaining(...identifiers)).toEqual(
    expect.arrayContaining(usedTables.map((name) => `public.${name}`)),
  );

  await learner.delete('/account');

  expect(await listTablesContaining(...identifiers)).toEqual([]);
});

test('every table with a profile id is deleted by cascade, even one that has no seeded rows', async () => {
  const tablesWithoutCascade = await server.queryRows(
    `with recursive cascading(table_id) as (
       select 'profiles'::regclass::oid
       union
       select conrelid from pg_constraint join cascading on confrelid = table_id
       where confdeltype = 'c' -- ON DELETE CASCADE
     )
     select relname from pg_class join pg_attribute on attrelid = pg_class.oid
     where relkind = 'r' and attname ~ '(profile|learner)_ids?$'
       and pg_class.oid not in (select table_id from cascading)`,
  );
  expect(tablesWithoutCascade).toEqual([]);
});

test('match records outlive a deleted player', async () => {
  const learner = await signInSeededLearner('Rival Learner');
  const matchCount = await countRows('matches');
  expect(await listTablesContaining(learner.id)).toContain('public.matches');

  await learner.delete('/account');

  expect(await countRows('matches')).toBe(matchCount);
});

test("deletion leaves another learner's records", async () => {
  const { id } = await signInSeededLearner('Pro Learner');
  const expectedTables = await listTablesContaining(id);
  await (await server.signUpLearner()).delete('/account');
  expect(await listTablesContaining(id)).toEqual(expectedTables);
});

test("deletion removes the counters that are keyed by the learner's address", async () => {
  const learner = await server.signUpLearner();
  const counterCount = await countRows('throttle_counters');
  await server.anonymous.post('/auth/email/request', { email: learner.email });
  await server.anonymous.post('/auth/password', { email: learner.email, password: 'incorrect' });

  await learner.delete('/account');

  expect(await countRows('throttle_counters')).toBe(counterCount);
});

test('deletion invalidates both tokens', async () => {
  const learner = await server.signUpLearner();
  const { refreshToken } = learner.tokens;

  await learner.delete('/account');

  expect((await learner.get('/profile')).status).toBe(401);
  expect((await server.anonymous.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('two concurrent deletions both succeed', async () => {
  const { profileId } = await server.signUpLearner();
  await Promise.all([1, 2].map(() => deleteAccount(server.context, profileId)));
  expect(await listTablesContaining(profileId)).toEqual([]);
});

test('deletion requires a session', async () => {
  expect((await server.anonymous.delete('/account')).status).toBe(401);
});
