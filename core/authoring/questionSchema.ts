import { z } from 'zod';
import { createTextSchema, optionIndexSchema } from '../contract/common.ts';
import { authoredFigureSchema } from '../contract/figures.ts';
import { QUESTION_FORMATS, QUESTION_POOLS } from '../rules/questionFormat.ts';
import { contentKeySchema, difficultySchema, focusAreaCodeSchema } from './fields.ts';

export const authoredQuestionSchema = z.strictObject({
  id: contentKeySchema,
  focusArea: focusAreaCodeSchema,
  topic: createTextSchema(0, 120),
  pool: z.enum(QUESTION_POOLS),
  format: z.enum(QUESTION_FORMATS),
  difficulty: difficultySchema,
  stem: createTextSchema(1, 1200),
  figure: authoredFigureSchema.optional(),
  options: z.array(createTextSchema(1, 300)).length(4),
  correctIndex: optionIndexSchema,
  explanation: createTextSchema(1, 2000),
  optionNotes: z.array(createTextSchema(1, 600).nullable()).length(4),
  takeaway: createTextSchema(1, 300).optional(),
});

export type AuthoredQuestion = z.infer<typeof authoredQuestionSchema>;
