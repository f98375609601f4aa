import { addDays, DAY_MS, getUtcDate, HOUR_MS } from '@droplight/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import {
  listScenarioRevisions,
  retireScenarios,
  signUpScenarioLearner,
} from '../../../test/scenarioClient.ts';

// UTC-7 all year, so the local date changes at 07:00 UTC.
const PHOENIX_HEADERS = { 'x-time-zone': 'America/Phoenix' };

const server = await startTestServer();
const poolIds = (await listScenarioRevisions(server))
  .filter(({ content }) => content.isDaily)
  .map(({ itemId }) => itemId);
let learner;

// Each test starts at 18:00 UTC on a new date, with an empty schedule and no retired scenario.
beforeEach(async () => {
  const now = server.clock.now();
  server.clock.advance(Date.parse(addDays(getUtcDate(now), 1)) + 18 * HOUR_MS - now.getTime());
  await server.queryRows('delete from daily_schedule');
  await server.queryRows('update content_items set active = true where not active');
  await server.queryRows('update areas set content_version = content_version + 1');
  learner = await signUpScenarioLearner(server);
});

const getDaily = () => learner.getBody('/scenarios/daily', PHOENIX_HEADERS);
const getDailyId = async () =>
  (await learner.getBody('/scenarios')).scenarios.find(({ isDaily }) => isDaily).id;
const startDaily = async (headers = PHOENIX_HEADERS) =>
  learner.startRun(await getDailyId(), {}, headers);

async function completeDaily(headers) {
  const { body: run } = await startDaily(headers);
  await learner.requestGrade(run.id, run.causeOptions[0]);
  return learner.waitForStatus(run.id, 'graded');
}

function scheduleScenario(scenarioId, daysAhead) {
  const date = addDays(getUtcDate(server.clock.now()), daysAhead);
  return server.queryRows('insert into daily_schedule (date, scenario_id) values ($1, $2)', [
    date,
    scenarioId,
  ]);
}

describe('the rotation', () => {
  test('uses the whole pool before it repeats the oldest pick', async () => {
    const pickedIds = [];
    while (pickedIds.length < poolIds.length) {
      pickedIds.push(await getDailyId());
      server.clock.advance(DAY_MS);
    }

    expect(new Set(pickedIds)).toEqual(new Set(poolIds));
    expect(await getDailyId()).toBe(pickedIds[0]);
  });

  test('gives concurrent first requests the same scenario', async () => {
    const ids = await Promise.all(Array.from({ length: 8 }, getDailyId));
    expect(new Set(ids).size).toBe(1);
  });

  test('keeps a scenario that is scheduled for today', async () => {
    await scheduleScenario(poolIds.at(-1), 0);
    expect(await getDailyId()).toBe(poolIds.at(-1));
  });

  test('does not release a scenario that is scheduled for a later date', async () => {
    await scheduleScenario(poolIds[0], 3);
    expect((await learner.startRun(poolIds[0])).status).toBe(404);
  });

  test('replaces a retired pick', async () => {
    const retiredId = await getDailyId();
    await retireScenarios(server, [retiredId]);
    expect(await getDailyId()).not.toBe(retiredId);
  });

  test('reports an empty pool as unavailable', async () => {
    await retireScenarios(server, poolIds);
    expect((await getDaily()).status).toBe('unavailable');
  });

  test('hides daily scenarios before their first day', async () => {
    const { scenarios } = await learner.getBody('/scenarios');
    expect(scenarios.filter(({ id }) => poolIds.includes(id))).toMatchObject([{ isDaily: true }]);
  });

  test("makes yesterday's pick an ordinary scenario", async () => {
    const scenarioId = await getDailyId();
    server.clock.advance(6 * HOUR_MS);
    expect(await learner.getBody(`/scenarios/${scenarioId}`)).toMatchObject({
      isDaily: false,
      access: 'free_case',
    });
  });
});

describe('the allowance', () => {
  test('does not count toward freeCasesUsed', async () => {
    await completeDaily();
    expect(await learner.getFreeCasesUsed()).toBe(0);
  });

  test('does not cover a replay on the same local date', async () => {
    await completeDaily();
    expect((await startDaily()).status).toBe(402);
  });

  test('is not renewed at UTC midnight', async () => {
    await completeDaily();
    server.clock.advance(7 * HOUR_MS);
    expect((await startDaily()).status).toBe(402);
  });

  test('is renewed at local midnight', async () => {
    await completeDaily();
    server.clock.advance(13 * HOUR_MS);
    expect(await getDaily()).toMatchObject({ status: 'ready', scenario: { access: 'daily' } });
  });

  test('is not renewed by moving to a zone with an earlier date', async () => {
    await completeDaily({ 'x-time-zone': 'Asia/Tokyo' });
    expect((await startDaily(PHOENIX_HEADERS)).status).toBe(402);
  });
});

test('a finished Daily Diagnosis reports its grade and the next free time', async () => {
  const { id, grade } = await completeDaily();
  const tomorrow = addDays(getUtcDate(server.clock.now()), 1);
  expect(await getDaily()).toMatchObject({
    run: { id, grade },
    nextAvailableAt: `${tomorrow}T07:00:00.000Z`,
  });
});

test('a started run keeps its scenario past UTC midnight', async () => {
  const { id, scenarioId } = (await startDaily()).body;
  server.clock.advance(7 * HOUR_MS);
  expect((await getDaily()).run).toMatchObject({ id, scenarioId, status: 'in_progress' });
});
