import { z } from 'zod';
import { MAX_TARGETED_LENGTH, WARMUP_LENGTH } from '../rules/questionSelection.ts';
import {
  areaCodeSchema,
  countSchema,
  optionIndexSchema,
  timestampSchema,
  timeZoneSchema,
  uuidSchema,
} from './common.ts';
import { questionPromptSchema, questionSchema } from './questions.ts';

export const MAX_TEST_LENGTH = 200;

export const attemptKindSchema = z.enum(['warmup', 'full', 'targeted']);

const attemptTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('focus_area'), focusAreaId: uuidSchema }),
  z.object({ type: z.literal('missed') }),
  z.object({ type: z.literal('saved') }),
]);

const answerInputSchema = z.object({
  questionId: uuidSchema,
  chosenIndex: optionIndexSchema.nullable(),
  flagged: z.boolean().default(false),
  changedAt: timestampSchema.optional().describe('Defaults to the time of the request.'),
});

const markedAnswerSchema = answerInputSchema.extend({ correct: z.boolean() });

const answerListSchema = z
  .array(answerInputSchema)
  .max(MAX_TEST_LENGTH)
  .refine(
    (answers) => new Set(answers.map((answer) => answer.questionId)).size === answers.length,
    'Send one answer per question.',
  );

const startFields = {
  id: uuidSchema.optional().describe('Makes the request safe to repeat.'),
  areaCode: areaCodeSchema,
};
const practiceStartFields = {
  ...startFields,
  startedAt: timestampSchema.optional(),
};
const revisionIdsSchema = z
  .array(uuidSchema)
  .describe('The questions that the phone selected. Without it, the server selects.');

export const startAttemptRequestSchema = z.discriminatedUnion('kind', [
  z.object({ ...startFields, kind: z.literal('full') }),
  z.object({
    ...practiceStartFields,
    kind: z.literal('warmup'),
    revisionIds: revisionIdsSchema.length(WARMUP_LENGTH).optional(),
  }),
  z.object({
    ...practiceStartFields,
    kind: z.literal('targeted'),
    target: attemptTargetSchema,
    revisionIds: revisionIdsSchema.min(1).max(MAX_TARGETED_LENGTH).optional(),
  }),
]);

export const saveAnswersRequestSchema = z.object({
  answers: answerListSchema,
  currentIndex: countSchema.max(MAX_TEST_LENGTH),
});

export const submitAttemptRequestSchema = z.object({
  answers: answerListSchema,
  submittedAt: timestampSchema.optional().describe('Defaults to the time of the request.'),
  timeZone: timeZoneSchema.optional().describe('Defaults to the zone in which it started.'),
});

const attemptFields = {
  id: uuidSchema,
  areaCode: areaCodeSchema,
  kind: attemptKindSchema,
  target: attemptTargetSchema.nullable(),
  questionIds: z.array(uuidSchema),
  startedAt: timestampSchema,
  deadlineAt: timestampSchema.nullable(),
};

const openAttemptSchema = z.object({
  ...attemptFields,
  status: z.literal('in_progress'),
  questions: z.array(questionPromptSchema),
  answers: z.array(answerInputSchema),
  currentIndex: countSchema,
});

export const submittedAttemptSchema = z.object({
  ...attemptFields,
  status: z.literal('submitted'),
  questions: z.array(questionSchema),
  answers: z.array(markedAnswerSchema).describe('One per question, in question order.'),
  submittedAt: timestampSchema,
  scorePct: countSchema,
});

export const attemptSchema = z.discriminatedUnion('status', [
  openAttemptSchema,
  submittedAttemptSchema,
  z.object({ ...attemptFields, status: z.literal('abandoned') }),
]);

const areaTestSummarySchema = z.object({
  areaCode: areaCodeSchema,
  bestFullScorePct: countSchema.nullable(),
  bestWarmupScorePct: countSchema.nullable(),
  unseenCount: countSchema,
  freeTestsUsed: countSchema,
  openFullTest: z.object({ id: uuidSchema, deadlineAt: timestampSchema }).nullable(),
});

export const testSummarySchema = z.object({ areas: z.array(areaTestSummarySchema) });

export type AttemptKind = z.infer<typeof attemptKindSchema>;
export type AttemptTarget = z.infer<typeof attemptTargetSchema>;
export type AnswerInput = z.infer<typeof answerInputSchema>;
export type MarkedAnswer = z.infer<typeof markedAnswerSchema>;
export type StartAttemptRequest = z.infer<typeof startAttemptRequestSchema>;
export type StartPracticeRequest = Exclude<StartAttemptRequest, { kind: 'full' }>;
export type SaveAnswersRequest = z.infer<typeof saveAnswersRequestSchema>;
export type SubmitAttemptRequest = z.infer<typeof submitAttemptRequestSchema>;
export type OpenAttempt = z.infer<typeof openAttemptSchema>;
export type SubmittedAttempt = z.infer<typeof submittedAttemptSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type AreaTestSummary = z.infer<typeof areaTestSummarySchema>;
export type TestSummary = z.infer<typeof testSummarySchema>;
