import { scenarioRunSchema } from '@droplight/core/contract/scenarios';
import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';
import { listOrdinaryRevisions, signUpScenarioLearner } from '../../../test/scenarioClient.ts';
import { failGradingAttempt, saveGradeResult, updateRun } from './writeQueries.ts';

const server = await startTestServer({ logLevel: 'error' });
const { db } = server.context;
const [{ itemId, revisionId, content: scenario }] = await listOrdinaryRevisions(server);
const { rootCause } = scenario;
const wrongCause = scenario.causeOptions.find((cause) => cause !== rootCause);
let learner;
let runId;
let judgeSpy;

beforeEach(async () => {
  learner = await signUpScenarioLearner(server);
  runId = (await learner.startRun(itemId)).body.id;
  judgeSpy = vi.spyOn(server.judge, 'judgeReasons');
});

afterEach(() => {
  server.judge.isStalled = false;
  judgeSpy.mockRestore();
});

async function submitAndWait(chosenCause, expectedStatus = 'graded') {
  await learner.requestGrade(runId, chosenCause);
  return learner.waitForStatus(runId, expectedStatus);
}

function failFirstAttempt(chosenCause) {
  judgeSpy.mockRejectedValueOnce(new Error('Judge unavailable'));
  return submitAndWait(chosenCause, 'grade_failed');
}

test('a graded run has exactly the fields of the contract', async () => {
  for (const { testId } of scenario.steps) await learner.recordStep(runId, testId, 'A reason');
  const run = await submitAndWait(rootCause);
  expect(run).toEqual(scenarioRunSchema.parse(run));
});

test('a graded run does not contain the rubric notes', async () => {
  const run = await submitAndWait(rootCause);
  expect(JSON.stringify(run)).not.toContain(scenario.rubricNotes);
});

test.each([undefined, 'Not an option'])('the cause %s is refused', async (chosenCause) => {
  expect((await learner.requestGrade(runId, chosenCause)).body.code).toBe('unknown_cause');
});

test('concurrent submits are graded once', async () => {
  await Promise.all([submitAndWait(rootCause), submitAndWait(rootCause)]);
  expect(judgeSpy).toHaveBeenCalledTimes(1);
});

test('a submit after the grade returns the stored result', async () => {
  const run = await submitAndWait(wrongCause);
  expect((await learner.requestGrade(runId, rootCause)).body).toEqual(run);
});

test('a stalled judge is aborted at the deadline', async () => {
  server.judge.isStalled = true;
  await submitAndWait(rootCause, 'grading');
  await vi.waitUntil(() => judgeSpy.mock.lastCall, 20_000);
  const [, signal] = judgeSpy.mock.lastCall;

  server.clock.advance(GRADING_TIMEOUT_MS);

  await learner.waitForStatus(runId, 'grade_failed');
  await vi.waitUntil(() => signal.aborted, 20_000);
});

test('a failure and its retry leave freeCasesUsed unchanged', async () => {
  await failFirstAttempt(rootCause);
  await submitAndWait(undefined);
  expect(await learner.getFreeCasesUsed()).toBe(1);
});

test('a retry cannot change the chosen cause', async () => {
  await failFirstAttempt(wrongCause);
  expect((await submitAndWait(rootCause)).chosenCause).toBe(wrongCause);
});

test('naming a cause counts toward the streak even if grading fails', async () => {
  await failFirstAttempt(rootCause);
  const days = await server.queryRows('select from activity_days where profile_id = $1', [
    learner.profileId,
  ]);
  expect(days).toHaveLength(1);
});

describe('a second attempt that no process is running', () => {
  const getStatus = async () => (await learner.getBody(`/scenario-runs/${runId}`)).status;
  const saveResult = (gradingAttempt) =>
    saveGradeResult(db, { id: runId, gradingAttempt }, { grade: 100 }, server.clock.now());

  beforeEach(async () => {
    const gradingDeadlineAt = new Date(server.clock.now().getTime() + GRADING_TIMEOUT_MS);
    await updateRun(db, runId, {
      status: 'grading',
      chosenCause: rootCause,
      gradingAttempt: 2,
      gradingDeadlineAt,
    });
  });

  test('fails at its stored deadline', async () => {
    server.clock.advance(GRADING_TIMEOUT_MS);
    await learner.waitForStatus(runId, 'grade_failed');
  });

  test('drops a late result of the first attempt', async () => {
    await saveResult(1);
    expect(await getStatus()).toBe('grading');
  });

  test('drops a late failure of the first attempt', async () => {
    await failGradingAttempt(db, { id: runId, gradingAttempt: 1 });
    expect(await getStatus()).toBe('grading');
  });

  test('drops its own result after the deadline', async () => {
    server.clock.advance(GRADING_TIMEOUT_MS);
    await saveResult(2);
    await learner.waitForStatus(runId, 'grade_failed');
  });
});

describe('a grade report', () => {
  const sendReport = () =>
    learner.post(`/scenario-runs/${runId}/reports`, { reason: 'unfair_grade' });

  test('is filed against the revision that was graded', async () => {
    await submitAndWait(rootCause);

    await sendReport();

    const reports = await server.queryRows('select * from reports where subject_id = $1', [runId]);
    expect(reports).toMatchObject([{ kind: 'grade', revision_id: revisionId }]);
  });

  test('is refused before there is a grade', async () => {
    expect((await sendReport()).status).toBe(409);
  });
});
