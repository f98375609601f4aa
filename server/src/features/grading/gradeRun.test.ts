import { gradeResultSchema } from '@droplight/core/contract/grading';
import { expect, test } from 'vitest';
import { gradeRun } from './gradeRun.ts';
import type { JudgedReason, ReasoningJudge } from './reasoningJudge.ts';
import { getScenario, readScenarios } from './scenarioFiles.ts';

const scenario = getScenario(readScenarios(), 'a6-rear-lamps-act-up');
const SOUND: JudgedReason = { isSound: true, commonMistake: null };

function gradeStep(testId: string, justification: string, reasons = [SOUND]) {
  const judge: ReasoningJudge = {
    identity: { kind: 'built_in', model: 'stub' },
    judgeReasons: () => Promise.resolve({ reasons, feedback: null }),
  };
  const run = {
    scenario,
    stepsTaken: [{ testId, justification }],
    chosenCause: scenario.rootCause,
  };
  return gradeRun(judge, run, new AbortController().signal);
}

test('the result matches the contract', async () => {
  const result = await gradeStep('ground-drop', 'They share a ground.');
  expect(gradeResultSchema.parse(result)).toEqual(result);
});

test('a judge cannot credit a blank reason', async () => {
  expect((await gradeStep('ground-drop', '  ')).reasonVerdicts).toMatchObject([
    { verdict: 'blank' },
  ]);
});

test('a judge cannot credit a test that has no sound reason', async () => {
  expect((await gradeStep('replace-switch', 'It could be worn.')).reasonVerdicts).toMatchObject([
    { verdict: 'not_credited' },
  ]);
});

test('a missing verdict fails the grade', async () => {
  await expect(gradeStep('ground-drop', 'They share a ground.', [])).rejects.toThrow(
    'no verdict for step index 0',
  );
});
