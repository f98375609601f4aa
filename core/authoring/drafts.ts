import { z } from 'zod';
import { authoredFlashcardSchema } from './flashcardSchema.ts';
import { authoredQuestionSchema } from './questionSchema.ts';
import { authoredScenarioSchema } from './scenarioSchema.ts';

// A draft is what one form or one spreadsheet row holds. It has no id, and a flashcard's draft
// includes its quiz question.

export const ITEM_KINDS = ['question', 'flashcard', 'scenario'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The pools of questions that are not a flashcard's quiz. */
export const testPoolSchema = z.enum(['practice', 'exam']);

const quizDraftSchema = authoredQuestionSchema.omit({ id: true, pool: true });

const questionDraftSchema = quizDraftSchema.extend({
  kind: z.literal('question'),
  pool: testPoolSchema,
});

const flashcardDraftSchema = quizDraftSchema.extend({
  kind: z.literal('flashcard'),
  concept: authoredFlashcardSchema.shape.concept,
  cardExplanation: authoredFlashcardSchema.shape.explanation,
});

export const scenarioDraftSchema = authoredScenarioSchema
  .omit({ id: true })
  .extend({ kind: z.literal('scenario') });

export const draftSchema = z.discriminatedUnion('kind', [
  questionDraftSchema,
  flashcardDraftSchema,
  scenarioDraftSchema,
]);

export type TestPool = z.infer<typeof testPoolSchema>;
export type QuestionDraft = z.infer<typeof questionDraftSchema>;
export type FlashcardDraft = z.infer<typeof flashcardDraftSchema>;
export type ScenarioDraft = z.infer<typeof scenarioDraftSchema>;
export type Draft = z.infer<typeof draftSchema>;
/** A draft with a stem and four options. */
export type MultipleChoiceDraft = QuestionDraft | FlashcardDraft;
