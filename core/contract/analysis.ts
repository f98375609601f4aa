import { z } from 'zod';
import { areaCodeSchema, countSchema, uuidSchema } from './common.ts';

const accuracySchema = z.object({
  attemptCount: countSchema,
  correctCount: countSchema,
  accuracyPct: countSchema.nullable(),
  isWeak: z.boolean(),
});

const areaAccuracySchema = accuracySchema.extend({
  areaCode: areaCodeSchema,
  focusAreas: z.array(accuracySchema.extend({ focusAreaId: uuidSchema, name: z.string() })),
});

export const recommendationSchema = z.object({
  focusAreaId: uuidSchema,
  accuracyPct: countSchema,
  isWeak: z.boolean(),
  action: z.enum(['deck', 'test']),
});

export const analysisSchema = z.object({
  areas: z.array(areaAccuracySchema),
  recommendations: z.array(recommendationSchema),
});

export type Accuracy = z.infer<typeof accuracySchema>;
export type AreaAccuracy = z.infer<typeof areaAccuracySchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
