import { checkDraft } from '@droplight/core/authoring/checkDraft';
import { readAllContent } from '@droplight/server/features/content/readContentFiles';
import { expect, test } from 'vitest';
import { checkAnswerChange, createEmptyValues, toDraftInput, toFormValues } from './formValues';
import { addStep, removeCause, removeStep } from './scenario/scenarioValues';

const scenarioDrafts = readAllContent()
  .flatMap(({ scenarios }) => scenarios)
  .map(({ id: _id, ...fields }) => ({ kind: 'scenario', ...fields }));
const [draft] = scenarioDrafts;

test('every case in the bank passes through the form unchanged', () => {
  const savedDrafts = scenarioDrafts.map(
    (stored) => checkDraft(toDraftInput(toFormValues(stored))).draft,
  );
  expect(savedDrafts).toEqual(scenarioDrafts);
});

test('removing a cause keeps the references to the others', () => {
  const removedIndex = draft.causeOptions.findIndex((cause) => cause !== draft.rootCause);
  const isKept = (cause) => cause !== draft.causeOptions[removedIndex];

  const result = toDraftInput(removeCause(toFormValues(draft), removedIndex));

  expect(result.rootCause).toBe(draft.rootCause);
  expect(result.steps.map(({ rulesOut }) => rulesOut)).toEqual(
    draft.steps.map(({ rulesOut }) => rulesOut.filter(isKept)),
  );
});

test('removing a test takes it off the expert paths', () => {
  const [[testId]] = draft.expertPaths;
  expect(removeStep(toFormValues(draft), testId).expertPaths.flat()).not.toContain(testId);
});

test('an added test gets an unused ID', () => {
  const { steps } = addStep(removeStep(createEmptyValues('scenario'), 'test-1'));
  expect(new Set(steps.map(({ testId }) => testId)).size).toBe(steps.length);
});

test("the answer's note is left out of the draft", () => {
  const values = {
    ...createEmptyValues('question'),
    optionNotes: ['a', 'b', 'c', 'd'],
    correctIndex: 1,
  };
  expect(toDraftInput(values).optionNotes).toEqual(['a', null, 'c', 'd']);
});

test.each([
  ['the old explanation', 'A is right.', ['explanation']],
  ['a new explanation', 'B is right.', []],
])(
  'a changed answer with %s gets the matching suggestions',
  (_name, explanation, expectedFields) => {
    const baseValues = {
      ...createEmptyValues('question'),
      correctIndex: 0,
      explanation: 'A is right.',
    };
    const problems = checkAnswerChange(baseValues, { ...baseValues, correctIndex: 1, explanation });
    expect(problems.map(({ field }) => field)).toEqual(expectedFields);
  },
);
