import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import type { ReasonVerdict } from '@droplight/core/contract/grading';
import { countWhere } from '@droplight/core/rules/collections';
import { composeFeedback } from '@droplight/core/rules/feedback';
import { formatAction, formatCause } from '@droplight/core/rules/feedbackPhrases';
import { reviewRun } from '@droplight/core/rules/runReview';
import { countWords } from '@droplight/core/rules/text';
import { expect, test } from 'vitest';
import { readScenarios } from './scenarioFiles.ts';

const REASON =
  'This shows me which half of the system to look at next, so that I do not sell a part that it does not need.';
const VERDICTS: ReasonVerdict['verdict'][] = ['credited', 'not_credited', 'blank'];

/** Returns whole and unfinished expert paths, each test alone and before a path, and all tests. */
function listRoutes({ steps, expertPaths }: AuthoredScenario): string[][] {
  return [
    ...expertPaths.flatMap((path) => [path, path.slice(0, -1)]),
    ...steps.map(({ testId }) => [testId]),
    ...steps.map(({ testId, precautions }) => [
      ...new Set([...precautions, testId, ...(expertPaths[0] ?? [])]),
    ]),
    steps.map(({ testId }) => testId),
  ];
}

function listFeedback(scenario: AuthoredScenario, testIds: readonly string[]): string[] {
  const stepsTaken = testIds.map((testId) => ({ testId, justification: REASON }));
  const rivals = scenario.causeOptions.filter((cause) => cause !== scenario.rootCause);
  return [scenario.rootCause, ...rivals.slice(0, 1)].flatMap((chosenCause) => {
    const review = reviewRun({ scenario, stepsTaken, chosenCause });
    return VERDICTS.map((verdict) =>
      composeFeedback(
        review,
        testIds.map(() => ({ verdict, commonMistake: null })),
      ),
    );
  });
}

function formatSortedLines(lines: readonly string[]): string {
  return `${[...new Set(lines)].sort().join('\n')}\n`;
}

const scenarios = [...readScenarios().values()];
const feedbackTexts = scenarios.flatMap((scenario) =>
  listRoutes(scenario).flatMap((testIds) => listFeedback(scenario, testIds)),
);

test('feedback has at most 160 words', () => {
  expect(feedbackTexts.find((text) => countWords(text) > 160)).toBeUndefined();
});

test('at least 90% of feedback has 100 words or more', () => {
  const fullLengthCount = countWhere(feedbackTexts, (text) => countWords(text) >= 100);
  expect(fullLengthCount / feedbackTexts.length).toBeGreaterThanOrEqual(0.9);
});

test("only the learner's words are in quotation marks", () => {
  const composedTexts = feedbackTexts.map((text) => text.replace(`“${REASON}”`, ''));
  expect(composedTexts.find((text) => /["“”]/.test(text))).toBeUndefined();
});

test('every label is named in the feedback of a run that ends with its test', () => {
  const unnamedSteps = scenarios.flatMap((scenario) =>
    scenario.steps.filter((step) => {
      const [feedback] = listFeedback(scenario, [...step.precautions, step.testId]);
      return !feedback?.includes(` ${formatAction(step)}.`);
    }),
  );
  expect(unnamedSteps.map(({ label }) => label)).toEqual([]);
});

// Grammar needs a reader. After a content change, run vitest with `--update` and review the diff.
test('every label starts with a reviewed imperative verb', async () => {
  const actions = scenarios.flatMap(({ steps }) => steps.map(formatAction));
  const verbs = actions.map((action) => action.replace(/ .*/, ''));
  await expect(formatSortedLines(verbs)).toMatchFileSnapshot('test/labelVerbs.txt');
});

test('every cause is written with its reviewed article', async () => {
  const phrases = scenarios.flatMap(({ causeOptions }) => causeOptions.map(formatCause));
  await expect(formatSortedLines(phrases)).toMatchFileSnapshot('test/causePhrases.txt');
});
