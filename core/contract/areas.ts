import { z } from 'zod';
import { areaCodeSchema, countSchema, uuidSchema } from './common.ts';

const focusAreaSchema = z.object({
  id: uuidSchema,
  areaCode: areaCodeSchema,
  code: z.string(),
  name: z.string(),
  questionCount: countSchema,
});

const areaSchema = z.object({
  code: areaCodeSchema,
  name: z.string(),
  fullTestLength: countSchema,
  timeLimitMin: countSchema,
  contentVersion: countSchema.describe("Increases whenever any of the area's content changes."),
  focusAreas: z.array(focusAreaSchema),
});

export const areaListSchema = z.object({ areas: z.array(areaSchema) });

export type FocusArea = z.infer<typeof focusAreaSchema>;
export type Area = z.infer<typeof areaSchema>;
export type AreaList = z.infer<typeof areaListSchema>;
