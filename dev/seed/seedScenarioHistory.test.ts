import { beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../server/test/harness.ts';
import { signUpScenarioLearner } from '../../server/test/scenarioClient.ts';
import { seedScenarioHistory } from './seedScenarioHistory.ts';

const server = await startTestServer();
const regular = await signUpScenarioLearner(server);

beforeAll(async () => {
  const pro = await signUpScenarioLearner(server);
  await pro.setEntitlement({ plan: 'pro' });
  await seedScenarioHistory(
    server.context,
    { regular: regular.profileId, pro: pro.profileId },
    'America/Chicago',
  );
});

test('every seeded run is graded', async () => {
  expect(await server.queryRows('select distinct status from scenario_runs')).toEqual([
    { status: 'graded' },
  ]);
});

test('the regular login keeps one free case', async () => {
  expect((await regular.getBody('/scenarios')).freeCasesLeft).toBe(1);
});
