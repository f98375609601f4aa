import { z } from 'zod';

export const rubricPartSchema = z.enum(['diagnosis', 'efficiency', 'safety', 'reasoning']);

const percentSchema = z.int().min(0).max(100);

const ledgerLineSchema = z.object({
  part: z.union([rubricPartSchema, z.literal('cap')]),
  stepIndex: z
    .int()
    .nullable()
    .describe('Index into stepsTaken; null for a line about the whole run.'),
  points: z.number().describe('Signed points of the grade. All lines add up to the grade.'),
  reason: z.string(),
});

const reasonVerdictSchema = z.object({
  verdict: z.enum(['credited', 'not_credited', 'blank']),
  commonMistake: z.string().nullable().describe('A typical mistake at this step, for the debrief.'),
});

export const gradeResultSchema = z.object({
  grade: percentSchema,
  rubric: z.object({
    efficiency: percentSchema,
    safety: percentSchema,
    reasoning: percentSchema,
    diagnosis: percentSchema,
  }),
  feedback: z.string().describe('Paragraphs separated by a blank line.'),
  ledger: z.array(ledgerLineSchema),
  reasonVerdicts: z.array(reasonVerdictSchema).describe('One per step taken, in order.'),
  expertPath: z.array(z.string()).describe('The test ids of the expert path nearest to this run.'),
  judge: z.object({ kind: z.enum(['built_in', 'model_server']), model: z.string() }),
});

export type RubricPart = z.infer<typeof rubricPartSchema>;
export type LedgerLine = z.infer<typeof ledgerLineSchema>;
export type ReasonVerdict = z.infer<typeof reasonVerdictSchema>;
export type GradeResult = z.infer<typeof gradeResultSchema>;
