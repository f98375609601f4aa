import { z } from 'zod';
import { QUESTION_FORMATS, QUESTION_POOLS } from '../rules/questionFormat.ts';
import { areaCodeSchema, countSchema, optionIndexSchema, uuidSchema } from './common.ts';
import { figureSchema } from './figures.ts';

/** A question without its key. */
export const questionPromptSchema = z.object({
  id: uuidSchema,
  revisionId: uuidSchema,
  areaCode: areaCodeSchema,
  focusAreaId: uuidSchema,
  format: z.enum(QUESTION_FORMATS),
  stem: z.string(),
  options: z.array(z.string()).length(4),
  figure: figureSchema.optional(),
});

export const questionSchema = questionPromptSchema.extend({
  pool: z.enum(QUESTION_POOLS),
  difficulty: z.int().min(1).max(5),
  correctIndex: optionIndexSchema,
  explanation: z.string(),
  optionNotes: z.array(z.string().nullable()).length(4),
  takeaway: z.string().optional(),
});

export const questionListQuerySchema = z.object({
  area: areaCodeSchema,
  kind: z.enum(['warmup', 'targeted', 'full']).default('warmup'),
});

export const questionListSchema = z.object({
  contentVersion: countSchema,
  questions: z.array(questionSchema),
});

export const questionHistorySchema = z.object({
  lastSeenAtById: z.record(z.string(), z.number()).describe('Epoch milliseconds by question id.'),
  missedIds: z.array(uuidSchema),
  savedIds: z.array(uuidSchema),
  unlockedQuestions: z
    .array(questionSchema)
    .describe('Missed or saved questions that are not in the practice pool.'),
});

export const saveQuestionRequestSchema = z.object({ isSaved: z.boolean() });

export type QuestionPrompt = z.infer<typeof questionPromptSchema>;
export type Question = z.infer<typeof questionSchema>;
export type QuestionList = z.infer<typeof questionListSchema>;
export type QuestionHistory = z.infer<typeof questionHistorySchema>;
