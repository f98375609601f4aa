import type {
  Draft,
  FlashcardDraft,
  ItemKind,
  QuestionDraft,
} from '@droplight/core/authoring/drafts';
import { DEFAULT_DIFFICULTY } from '@droplight/core/authoring/fields';
import { createWarning, type ContentProblem } from '@droplight/core/authoring/problems';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import {
  createScenarioValues,
  toScenarioDraft,
  toScenarioValues,
  type ScenarioValues,
} from './scenario/scenarioValues';

type WithOptionalAnswer<Fields> = Omit<Fields, 'correctIndex'> & { correctIndex: number | null };

export type MultipleChoiceValues =
  WithOptionalAnswer<QuestionDraft> | WithOptionalAnswer<FlashcardDraft>;
export type ItemValues = MultipleChoiceValues | ScenarioValues;

export function createEmptyValues(kind: ItemKind): ItemValues {
  if (kind === 'scenario') return createScenarioValues();
  const quiz = {
    focusArea: '',
    topic: '',
    format: 'direct' as const,
    difficulty: DEFAULT_DIFFICULTY,
    stem: '',
    options: OPTION_LETTERS.map(() => ''),
    correctIndex: null,
    explanation: '',
    optionNotes: OPTION_LETTERS.map(() => null),
  };
  return kind === 'question'
    ? { kind, ...quiz, pool: 'practice' }
    : { kind, ...quiz, concept: '', cardExplanation: '' };
}

export function toFormValues(draft: Draft): ItemValues {
  return draft.kind === 'scenario' ? toScenarioValues(draft) : draft;
}

/** Removes null properties at every depth: the form holds null where a draft omits the field. */
export function omitNullProperties(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(omitNullProperties);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).filter(([, child]) => child !== null);
  return Object.fromEntries(entries.map(([name, child]) => [name, omitNullProperties(child)]));
}

/** The form keeps the answer's hidden note, in case the editor picks another answer again. */
export function omitAnswerNote(values: MultipleChoiceValues): MultipleChoiceValues {
  const optionNotes = values.optionNotes.map((note, index) =>
    index === values.correctIndex ? null : note,
  );
  return { ...values, optionNotes };
}

/** Suggests a review of an explanation that was written for another answer. */
export function checkAnswerChange(baseValues: ItemValues, values: ItemValues): ContentProblem[] {
  if (baseValues.kind === 'scenario' || values.kind === 'scenario') return [];
  const isAnswerChanged =
    baseValues.correctIndex !== null && baseValues.correctIndex !== values.correctIndex;
  return isAnswerChanged && baseValues.explanation === values.explanation
    ? [createWarning('explanation', 'The answer changed. Check that this still explains it.')]
    : [];
}

/** Returns the draft that the form describes, not yet validated. */
export function toDraftInput(values: ItemValues): object {
  return omitNullProperties(
    values.kind === 'scenario' ? toScenarioDraft(values) : omitAnswerNote(values),
  ) as object;
}
