import { z } from 'zod';
import { createTextSchema } from '../contract/common.ts';
import { contentKeySchema, focusAreaCodeSchema } from './fields.ts';

export const authoredFlashcardSchema = z.strictObject({
  id: contentKeySchema,
  focusArea: focusAreaCodeSchema,
  concept: createTextSchema(1, 160),
  explanation: createTextSchema(1, 2000),
  quizQuestionId: contentKeySchema,
});

export type AuthoredFlashcard = z.infer<typeof authoredFlashcardSchema>;
