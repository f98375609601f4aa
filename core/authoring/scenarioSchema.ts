import { z } from 'zod';
import { createTextSchema } from '../contract/common.ts';
import { authoredFigureSchema } from '../contract/figures.ts';
import { contentKeySchema, difficultySchema, focusAreaCodeSchema } from './fields.ts';

export const CAUSE_COUNT = { min: 5, max: 7 };
export const STEP_COUNT = { min: 10, max: 14 };

const phraseSchema = createTextSchema(1, 200);
const sentenceSchema = createTextSchema(1, 600);
const paragraphSchema = createTextSchema(1, 2000);

export const stepToolSchema = z.enum([
  'inspection',
  'road_test',
  'scan_tool',
  'meter',
  'scope',
  'gauge',
  'measuring',
  'shop_equipment',
  'service_info',
  'parts',
]);

export const stepRoleSchema = z.enum(['diagnostic', 'basic', 'precaution', 'waste', 'part_swap']);

const hazardSchema = z.strictObject({
  severity: z.enum(['dangerous', 'careless']),
  description: sentenceSchema,
});

const authoredStepSchema = z.strictObject({
  testId: contentKeySchema,
  label: phraseSchema,
  tool: stepToolSchema,
  minutes: z.int().min(1).max(1440),
  role: stepRoleSchema,
  finding: paragraphSchema,
  figure: authoredFigureSchema.optional(),
  rulesOut: z.array(phraseSchema).max(CAUSE_COUNT.max),
  confirms: z.array(phraseSchema).max(1),
  /** Test ids that must come first. If any is listed, `hazard` applies only when one is skipped. */
  precautions: z.array(contentKeySchema).max(5),
  hazard: hazardSchema.optional(),
  expertReason: sentenceSchema,
  interpretation: sentenceSchema,
  ideas: z.array(sentenceSchema).max(20),
  misconceptions: z.array(sentenceSchema).max(12),
});

export const authoredScenarioSchema = z.strictObject({
  id: contentKeySchema,
  focusArea: focusAreaCodeSchema,
  title: phraseSchema,
  difficulty: difficultySchema,
  isDaily: z.boolean(),
  vehicle: phraseSchema,
  complaint: sentenceSchema,
  symptoms: z.array(sentenceSchema).min(1).max(6),
  recentWork: sentenceSchema,
  causeOptions: z.array(phraseSchema).min(CAUSE_COUNT.min).max(CAUSE_COUNT.max),
  rootCause: phraseSchema,
  steps: z.array(authoredStepSchema).min(STEP_COUNT.min).max(STEP_COUNT.max),
  expertPaths: z.array(z.array(contentKeySchema).min(1).max(STEP_COUNT.max)).min(1).max(5),
  rubricNotes: paragraphSchema,
  repair: paragraphSchema,
  verification: paragraphSchema,
  lesson: sentenceSchema,
});

export type StepTool = z.infer<typeof stepToolSchema>;
export type Hazard = z.infer<typeof hazardSchema>;
export type AuthoredStep = z.infer<typeof authoredStepSchema>;
export type AuthoredScenario = z.infer<typeof authoredScenarioSchema>;
