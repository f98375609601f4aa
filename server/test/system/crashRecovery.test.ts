import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeEach, describe, expect, inject, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database/temporaryDatabases.ts';
import { createLearnerHeaders, sendRequest } from '../../../dev/routeSamples/sendRequest.ts';
import { createLearner } from '../../../dev/seed/createLearner.ts';
import { createReviewEvent } from '../../../dev/seed/createReviewEvent.ts';
import { createMovableClock } from '../../../dev/server/movableClock.ts';
import { startServerProcess } from '../../../dev/server/startServerProcess.ts';
import { createPool } from '../../src/database/client.ts';

const MAX_TRIES = 400;
const RETRY_DELAY_MS = 100;

const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
const pool = createPool(databaseUrl, 1);
let server = await startServerProcess(databaseUrl);
let learner;

afterAll(async () => {
  await server.kill();
  await pool.end();
  await dropDatabase(databaseUrl);
});

beforeEach(async () => {
  learner = await createLearner({ pool, clock: createMovableClock() });
});

/** Repeats a request after a network error or 5xx, as the phone's queue does. */
async function sendUntilAcknowledged(route, request) {
  for (let tryCount = 0; tryCount < MAX_TRIES; tryCount += 1) {
    const reply = await sendRequest(server.url, route, {
      ...request,
      headers: createLearnerHeaders(learner),
    }).catch(() => null);
    if (reply?.status === 200) return JSON.parse(reply.text);
    if (reply && reply.status !== 503)
      throw new Error(`${route} returned ${reply.status}: ${reply.text}`);
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`${route} was not acknowledged in ${MAX_TRIES} tries`);
}

async function restartServer() {
  await server.kill();
  server = await startServerProcess(databaseUrl);
}

async function dropConnections() {
  await pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
}

/** Injects the fault at the first acknowledgement, while the other requests are in flight. */
async function interruptRequests(requests, injectFault) {
  await Promise.race(requests);
  await injectFault();
  await Promise.all(requests);
}

async function waitForGrade(id) {
  for (let tryCount = 0; tryCount < MAX_TRIES; tryCount += 1) {
    const run = await sendUntilAcknowledged('GET /scenario-runs/:id', { params: { id } });
    if (run.status === 'graded') return run;
    if (run.status === 'grade_failed')
      await sendUntilAcknowledged('POST /scenario-runs/:id/grade', { params: { id }, body: {} });
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`Run ${id} was not graded in ${MAX_TRIES} polls`);
}

describe.each([
  ['the server is killed', restartServer],
  ['database connections are dropped', dropConnections],
])('when %s', (_name, injectFault) => {
  test('each submitted test counts once', async () => {
    const attempts = [];
    for (let index = 0; index < 30; index += 1) {
      attempts.push(
        await sendUntilAcknowledged('POST /attempts', {
          body: { id: randomUUID(), areaCode: 'A1', kind: 'warmup' },
        }),
      );
    }
    const submits = attempts.map(({ id, questionIds }) => {
      const answers = questionIds.map((questionId) => ({ questionId, chosenIndex: 0 }));
      return sendUntilAcknowledged('POST /attempts/:id/submit', {
        params: { id },
        body: { answers },
      });
    });

    await interruptRequests(submits, injectFault);

    expect((await sendUntilAcknowledged('GET /analysis')).areas[0].attemptCount).toBe(150);
  });

  test('each synced review moves its card once', async () => {
    const { flashcards } = await sendUntilAcknowledged('GET /flashcards', {
      query: { area: 'A1' },
    });
    const syncs = flashcards.map((card) =>
      sendUntilAcknowledged('POST /reviews', {
        body: { events: [createReviewEvent(card, { isCorrect: true, reviewedAt: new Date() })] },
      }),
    );

    await interruptRequests(syncs, injectFault);

    const { reviews } = await sendUntilAcknowledged('GET /reviews');
    expect(reviews.map(({ box }) => box)).toEqual(flashcards.map(() => 2));
  });

  test('each submitted case can be graded and is charged once', async () => {
    const { scenarios } = await sendUntilAcknowledged('GET /scenarios');
    const runs = [];
    for (const { id } of scenarios.filter(({ isDaily }) => !isDaily).slice(0, 3)) {
      runs.push(
        await sendUntilAcknowledged('POST /scenario-runs', {
          body: { id: randomUUID(), scenarioId: id },
        }),
      );
    }
    const gradeRequests = runs.map(({ id, causeOptions }) =>
      sendUntilAcknowledged('POST /scenario-runs/:id/grade', {
        params: { id },
        body: { chosenCause: causeOptions[0] },
      }),
    );

    await interruptRequests(gradeRequests, injectFault);
    // Skips the 30-second wait for any job that the fault interrupted.
    await pool.query(
      "update scenario_runs set grading_deadline_at = now() where status = 'grading'",
    );

    for (const { id, causeOptions } of runs)
      expect((await waitForGrade(id)).chosenCause).toBe(causeOptions[0]);
    expect((await sendUntilAcknowledged('GET /entitlement')).freeCasesUsed).toBe(3);
  });
});
