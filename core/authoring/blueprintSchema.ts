import { z } from 'zod';
import { areaCodeSchema } from '../contract/common.ts';
import { focusAreaCodeSchema } from './fields.ts';

const blueprintAreaSchema = z.strictObject({
  code: areaCodeSchema,
  name: z.string(),
  fullTestLength: z.int().min(1),
  timeLimitMin: z.int().min(1),
  focusAreas: z.array(
    z.strictObject({
      code: focusAreaCodeSchema,
      name: z.string(),
      questionCount: z.int().min(0),
      topics: z.array(z.string()),
    }),
  ),
});

export const blueprintSchema = z.strictObject({
  edition: z.string(),
  areas: z.array(blueprintAreaSchema),
});

export type BlueprintArea = z.infer<typeof blueprintAreaSchema>;
export type Blueprint = z.infer<typeof blueprintSchema>;
