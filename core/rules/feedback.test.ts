import { expect, test } from 'vitest';
import type { ReasonVerdict } from '../contract/grading.ts';
import { composeFeedback } from './feedback.ts';
import { reviewRun } from './runReview.ts';
import {
  createVerdicts,
  EXPERT_PATH,
  reviewTests,
  SLOW_CRANK_SCENARIO,
} from './test/slowCrankScenario.ts';

interface FeedbackOptions extends Partial<ReasonVerdict> {
  chosenCause?: string;
  justification?: string;
}

function getFeedback(testIds: string[], options: FeedbackOptions = {}) {
  const review = reviewTests(testIds, { justification: 'My reason.', ...options });
  return composeFeedback(
    review,
    createVerdicts(review, options.verdict ?? 'credited', options.commonMistake),
  );
}

test('a perfect run is given no habit to change', () => {
  expect(getFeedback(EXPERT_PATH)).toContain("I wouldn't change a thing.");
});

test('the step that proved the cause is named', () => {
  expect(getFeedback(EXPERT_PATH)).toContain(
    'enough evidence at step 3, when you chose to measure the ground drop.',
  );
});

test('a credited reason is quoted', () => {
  expect(getFeedback(EXPERT_PATH, { justification: 'vd on gnd' })).toContain('“vd on gnd”');
});

test('an uncredited reason is followed by the expert reason', () => {
  expect(getFeedback(EXPERT_PATH, { verdict: 'not_credited' })).toMatch(
    /“My reason.”.*Expert reason for ground./,
  );
});

test('a misconception is described as common, not as held by the learner', () => {
  const feedback = getFeedback(EXPERT_PATH, {
    verdict: 'not_credited',
    commonMistake: 'Grounds never fail.',
  });
  expect(feedback).toContain('A common mistake here is to think that grounds never fail.');
});

test('a wrong cause is traced to the step that ruled it out', () => {
  expect(getFeedback(['battery'], { chosenCause: 'Weak battery' })).toContain(
    'finding at step 1 ruled your answer out. Interpretation of battery.',
  );
});

test('a test that was not run is suggested without its result', () => {
  const feedback = getFeedback(['battery']);
  expect(feedback).toContain("To settle it, I'd measure the ground drop.");
  expect(feedback).not.toContain('Interpretation of ground.');
});

test('a skipped precaution is named with its hazard', () => {
  expect(getFeedback(['engine', 'ground'])).toContain(
    'first you needed to disable the starter. The wrench could have caught your hand.',
  );
});

test('safety takes priority over other habits', () => {
  expect(getFeedback(['swap', 'engine'])).toContain('Next time, ask what could go wrong');
});

test('a suggested test is preceded by a warning if its precaution was not taken', () => {
  const steps = SLOW_CRANK_SCENARIO.steps.map((step) =>
    step.testId === 'ground' ? { ...step, precautions: ['disable'] } : step,
  );
  const scenario = { ...SLOW_CRANK_SCENARIO, steps };
  const review = reviewRun({ scenario, stepsTaken: [], chosenCause: scenario.rootCause });
  expect(composeFeedback(review, [])).toContain('make the job safe, then measure the ground drop.');
});

test('a useful test is praised with the causes that it ruled out', () => {
  expect(getFeedback(['feed', 'ground'])).toContain(
    'At step 1 you were smart to test the starter feed. That ruled out a worn starter and a loose feed.',
  );
});

test('the habit addresses the unneeded step that is described', () => {
  expect(getFeedback(['battery', 'gravity', 'swap', 'ground'])).toMatch(
    /no grounds to replace the starter.*Next time, make a part fail a test/s,
  );
});
