import { z } from 'zod';
import { stepToolSchema } from '../authoring/scenarioSchema.ts';
import type { StepPurpose } from '../rules/runReview.ts';
import { SCENARIO_ACCESS_KINDS } from '../rules/scenarioAccess.ts';
import { MAX_JUSTIFICATION_LENGTH } from '../rules/scenarioRuns.ts';
import {
  areaCodeSchema,
  countSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from './common.ts';
import { figureSchema } from './figures.ts';
import { gradeResultSchema } from './grading.ts';

const MAX_CHOICE_LENGTH = 200;

const accessSchema = z.enum(SCENARIO_ACCESS_KINDS);
const choiceSchema = createTextSchema(1, MAX_CHOICE_LENGTH);

const repairOrderSchema = z.object({
  id: uuidSchema,
  areaCode: areaCodeSchema,
  focusAreaId: uuidSchema,
  title: z.string(),
  difficulty: countSchema,
  vehicle: z.string(),
  complaint: z.string(),
  symptoms: z.array(z.string()),
  recentWork: z.string(),
});

export const scenarioSchema = repairOrderSchema.extend({
  isDaily: z.boolean().describe("True for today's Daily Diagnosis."),
  access: accessSchema.describe('The allowance that a new run would use.'),
  bestGrade: countSchema.nullable(),
  openRunId: uuidSchema.nullable(),
  lastSubmittedRunId: uuidSchema.nullable(),
});

const scenarioSummarySchema = scenarioSchema.omit({ symptoms: true, recentWork: true });

const runFields = {
  id: uuidSchema,
  scenarioId: uuidSchema,
  isDaily: z.boolean(),
  createdAt: timestampSchema,
};

const runSummarySchema = z.object({
  ...runFields,
  areaCode: areaCodeSchema,
  title: z.string(),
  status: z.enum(['in_progress', 'grading', 'graded', 'grade_failed']),
  grade: countSchema.nullable(),
});

export const scenarioListSchema = z.object({
  scenarios: z.array(scenarioSummarySchema),
  ungradedRuns: z.array(runSummarySchema).describe('Newest first.'),
  freeCasesLeft: countSchema.nullable().describe('Null on the pro plan.'),
});

const expiresAtSchema = timestampSchema.describe('The next UTC or local midnight.');

export const dailyDiagnosisSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('unavailable'), expiresAt: expiresAtSchema }),
  z.object({ status: z.literal('ready'), expiresAt: expiresAtSchema, scenario: scenarioSchema }),
  z.object({
    status: z.literal('started'),
    expiresAt: expiresAtSchema,
    run: runSummarySchema,
    nextAvailableAt: timestampSchema.describe('When the learner can start a new Daily Diagnosis.'),
  }),
]);

export const runHistoryQuerySchema = z.object({ cursor: uuidSchema.optional() });

export const runHistorySchema = z.object({
  runs: z.array(runSummarySchema).describe('Graded runs, newest first.'),
  nextCursor: uuidSchema.nullable(),
});

export const startRunRequestSchema = z.object({
  id: uuidSchema.optional().describe('Makes the request safe to repeat.'),
  scenarioId: uuidSchema,
  expectedAccess: accessSchema
    .optional()
    .describe('The access that the learner was shown. Prevents an unannounced use of a free case.'),
});

export const stepRequestSchema = z.object({
  testId: choiceSchema,
  justification: createTextSchema(0, MAX_JUSTIFICATION_LENGTH).default(''),
});

export const gradeRequestSchema = z.object({
  chosenCause: choiceSchema.optional().describe('Required at first; ignored on a retry.'),
});

const testOptionSchema = z.object({
  testId: z.string(),
  label: z.string(),
  tool: stepToolSchema,
  minutes: countSchema,
});

const takenStepSchema = testOptionSchema.extend({
  justification: z.string(),
  finding: z.string(),
  figure: figureSchema.optional(),
});

const stepPurposeSchema = z.enum([
  'separating',
  'basic',
  'precaution',
  'confirmation',
  'redundant',
  'after_proof',
  'irrelevant',
  'part_swap',
] satisfies StepPurpose[]);

const stepDebriefSchema = takenStepSchema.omit({ figure: true }).extend({
  ...gradeResultSchema.shape.reasonVerdicts.element.shape,
  purpose: stepPurposeSchema,
  isProof: z.boolean().describe('True for the step after which the root cause was proved.'),
  hazard: z.string().nullable(),
  interpretation: z.string(),
  expertReason: z.string(),
});

const evidenceSchema = z.object({
  testLabel: z.string(),
  stepIndex: countSchema.nullable().describe('Index into stepsTaken; null if it was not run.'),
  finding: z.string(),
  interpretation: z.string(),
});

const eliminationSchema = evidenceSchema.extend({ causes: z.array(z.string()) });
const confirmationSchema = evidenceSchema.extend({ figure: figureSchema.optional() });

const debriefSchema = z.object({
  rootCause: z.string(),
  steps: z.array(stepDebriefSchema),
  expertPath: z.array(testOptionSchema),
  confirmation: confirmationSchema.nullable().describe('Null if no single test confirms it.'),
  eliminations: z.array(eliminationSchema).describe('The wrong causes, by what rules them out.'),
  repair: z.string(),
  verification: z.string(),
});

const openRunSchema = z.object({
  ...runFields,
  status: z.literal('in_progress'),
  scenario: repairOrderSchema,
  tests: z.array(testOptionSchema),
  causeOptions: z.array(z.string()),
  stepsTaken: z.array(takenStepSchema),
});

const submittedRunSchema = openRunSchema.extend({ chosenCause: z.string() });

const gradedRunSchema = submittedRunSchema.extend({
  ...gradeResultSchema.omit({ reasonVerdicts: true, expertPath: true }).shape,
  status: z.literal('graded'),
  debrief: debriefSchema,
});

export const scenarioRunSchema = z.discriminatedUnion('status', [
  openRunSchema,
  submittedRunSchema.extend({ status: z.literal('grading') }),
  submittedRunSchema.extend({ status: z.literal('grade_failed') }),
  gradedRunSchema,
]);

export type RepairOrder = z.infer<typeof repairOrderSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioSummary = z.infer<typeof scenarioSummarySchema>;
export type ScenarioList = z.infer<typeof scenarioListSchema>;
export type DailyDiagnosis = z.infer<typeof dailyDiagnosisSchema>;
export type RunSummary = z.infer<typeof runSummarySchema>;
export type RunStatus = RunSummary['status'];
export type RunHistory = z.infer<typeof runHistorySchema>;
export type StartRunRequest = z.infer<typeof startRunRequestSchema>;
export type StepRequest = z.infer<typeof stepRequestSchema>;
export type GradeRequest = z.infer<typeof gradeRequestSchema>;
export type TestOption = z.infer<typeof testOptionSchema>;
export type TakenStep = z.infer<typeof takenStepSchema>;
export type StepDebrief = z.infer<typeof stepDebriefSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Elimination = z.infer<typeof eliminationSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type Debrief = z.infer<typeof debriefSchema>;
export type OpenRun = z.infer<typeof openRunSchema>;
export type GradedRun = z.infer<typeof gradedRunSchema>;
export type ScenarioRun = z.infer<typeof scenarioRunSchema>;
