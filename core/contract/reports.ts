import { z } from 'zod';
import { MAX_REPORT_COMMENT_LENGTH } from '../rules/inputs.ts';
import { GRADE_REPORT_REASONS, QUESTION_REPORT_REASONS } from '../rules/reportReasons.ts';
import { createTextSchema, uuidSchema } from './common.ts';

const commentSchema = createTextSchema(0, MAX_REPORT_COMMENT_LENGTH).default('');

export const questionReportRequestSchema = z.object({
  revisionId: uuidSchema,
  reason: z.enum(QUESTION_REPORT_REASONS),
  comment: commentSchema,
});

export const gradeReportRequestSchema = z.object({
  reason: z.enum(GRADE_REPORT_REASONS),
  comment: commentSchema,
});

export type QuestionReportRequest = z.infer<typeof questionReportRequestSchema>;
export type GradeReportRequest = z.infer<typeof gradeReportRequestSchema>;
