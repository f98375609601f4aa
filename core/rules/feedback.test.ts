import { expect, test } from 'vitest';
import type { ReasonVerdict } from '../contract/grading.ts';
import { composeFeedback } from './feedback.ts';
import { quoteReason } from './gradeWording.ts';
import { createVerdicts, EXPERT_PATH, reviewTests } from './test/slowCrankScenario.ts';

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
  expect(getFeedback(EXPERT_PATH)).toContain('I wouldn’t change a thing.');
});

test('the step that proved the cause is named', () => {
  expect(getFeedback(EXPERT_PATH)).toContain(
    'enough evidence at step 3 (“Measure the ground drop”)',
  );
});

test('a credited reason is quoted', () => {
  expect(getFeedback(EXPERT_PATH, { justification: 'vd on gnd' })).toContain('“vd on gnd”');
});

test('an uncredited reason is followed by the expert reason', () => {
  expect(getFeedback(EXPERT_PATH, { verdict: 'not_credited' })).toMatch(
    /“My reason.”.*“Expert reason for ground.”/,
  );
});

test('a misconception is described as common, not as held by the learner', () => {
  const feedback = getFeedback(EXPERT_PATH, {
    verdict: 'not_credited',
    commonMistake: 'Grounds never fail.',
  });
  expect(feedback).toContain('A common mistake here is to think “Grounds never fail.”');
});

test('a wrong cause is traced to the step that ruled it out', () => {
  expect(getFeedback(['battery'], { chosenCause: 'Weak battery' })).toContain(
    'step 1 (“Load-test the battery”) had ruled your answer out',
  );
});

test('a test that was not run is suggested without its result', () => {
  const feedback = getFeedback(['battery']);
  expect(feedback).toContain('would have settled it is “Measure the ground drop”');
  expect(feedback).not.toContain('Interpretation of ground.');
});

test('a skipped precaution is named with its hazard', () => {
  expect(getFeedback(['engine', 'ground'])).toContain(
    '“Disable the starter” must come first. The wrench could have caught your hand.',
  );
});

test('safety takes priority over other habits', () => {
  expect(getFeedback(['swap', 'engine'])).toContain('One habit to change: make the job safe');
});

test('a long reason is truncated at a word boundary', () => {
  expect(quoteReason('voltage '.repeat(50))).toMatch(/^“(voltage ){19}voltage…”$/);
});

test('line breaks in a reason do not start a paragraph', () => {
  expect(quoteReason('first\n\nsecond.')).toBe('“first second.”');
});
