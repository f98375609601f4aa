import { z } from 'zod';
import { GRADE_REPORT_REASONS, QUESTION_REPORT_REASONS } from '../../rules/reportReasons.ts';
import { timestampSchema, uuidSchema } from '../common.ts';
import { gradeResultSchema } from '../grading.ts';
import { itemReferenceSchema } from './items.ts';
import { createPageSchema, pageQuerySchema } from './paging.ts';

export const reportListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
  ...itemReferenceSchema.partial().shape,
});

const reportedRunSchema = z.object({
  steps: z.array(z.object({ label: z.string(), justification: z.string() })),
  chosenCause: z.string(),
  result: gradeResultSchema,
});

/** Holds nothing that identifies the learner. */
const queuedReportSchema = z.object({
  id: uuidSchema,
  reason: z.enum([...QUESTION_REPORT_REASONS, ...GRADE_REPORT_REASONS]),
  comment: z.string(),
  createdAt: timestampSchema,
  isResolved: z.boolean(),
  isOutdated: z.boolean().describe('True if the item was edited after the learner saw it.'),
  item: itemReferenceSchema.extend({ title: z.string(), focusArea: z.string() }),
  run: reportedRunSchema.nullable(),
});

export const reportPageSchema = createPageSchema(queuedReportSchema);

export type ReportListQuery = z.infer<typeof reportListQuerySchema>;
export type ReportedRun = z.infer<typeof reportedRunSchema>;
export type QueuedReport = z.infer<typeof queuedReportSchema>;
