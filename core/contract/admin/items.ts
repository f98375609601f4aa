import { z } from 'zod';
import {
  draftSchema,
  ITEM_KINDS,
  scenarioDraftSchema,
  testPoolSchema,
} from '../../authoring/drafts.ts';
import { contentKeySchema, focusAreaCodeSchema } from '../../authoring/fields.ts';
import { MAX_JUSTIFICATION_LENGTH } from '../../rules/scenarioRuns.ts';
import { areaCodeSchema, countSchema, createTextSchema, timestampSchema } from '../common.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';

export const itemReferenceSchema = z.object({ kind: z.enum(ITEM_KINDS), key: contentKeySchema });

export const itemListQuerySchema = pageQuerySchema.extend({
  kind: z.enum(ITEM_KINDS),
  search: createTextSchema(0, 200).default(''),
  area: areaCodeSchema.optional(),
  focusArea: focusAreaCodeSchema.optional(),
  pool: testPoolSchema.optional(),
  status: z.enum(['live', 'reported', 'flagged', 'retired']).default('live'),
});

const answerStatsSchema = z.object({
  choiceCounts: z.array(countSchema).describe('How often each option was chosen.'),
  answerCount: countSchema,
  correctPct: countSchema,
  wrongOptionLead: countSchema.describe(
    'How many more times a wrong option was chosen than the key. Above 0 flags the question.',
  ),
});

const itemSummarySchema = z.object({
  key: z.string(),
  title: z.string(),
  focusArea: z.string(),
  pool: testPoolSchema.nullable(),
  isDaily: z.boolean(),
  isActive: z.boolean(),
  openReportCount: countSchema,
  stats: answerStatsSchema.nullable(),
});

export const itemPageSchema = createPageSchema(itemSummarySchema);

const itemVersionSchema = z.object({
  draft: draftSchema,
  author: z.string(),
  createdAt: timestampSchema,
});

export const itemDetailSchema = z.object({
  key: z.string(),
  isActive: z.boolean(),
  version: z.int().describe('Counts from 1. Send it as `baseVersion` with the next save.'),
  draft: draftSchema,
  history: z.array(itemVersionSchema).describe('Every version, oldest first.'),
  stats: answerStatsSchema.nullable(),
});

export const saveItemRequestSchema = z.object({
  baseVersion: z.int().min(0).describe('The version that the editor opened; 0 for a new item.'),
  draft: draftSchema,
});

export const setActiveRequestSchema = z.object({ isActive: z.boolean() });

export const testPlayRequestSchema = z.object({
  draft: scenarioDraftSchema,
  stepsTaken: z
    .array(
      z.object({
        testId: contentKeySchema,
        justification: createTextSchema(0, MAX_JUSTIFICATION_LENGTH),
      }),
    )
    .max(100),
  chosenCause: createTextSchema(1, 200),
});

export const drawingSchema = z.object({ id: contentKeySchema, svg: z.string() });
export const drawingListSchema = z.object({ drawings: z.array(drawingSchema) });

export type ItemReference = z.infer<typeof itemReferenceSchema>;
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;
export type AnswerStats = z.infer<typeof answerStatsSchema>;
export type ItemSummary = z.infer<typeof itemSummarySchema>;
export type ItemVersion = z.infer<typeof itemVersionSchema>;
export type ItemDetail = z.infer<typeof itemDetailSchema>;
export type SaveItemRequest = z.infer<typeof saveItemRequestSchema>;
export type TestPlayRequest = z.infer<typeof testPlayRequestSchema>;
export type DrawingList = z.infer<typeof drawingListSchema>;
