import { z } from 'zod';
import { submittedAttemptSchema } from './attempts.ts';
import { areaCodeSchema, countSchema, dateSchema, timestampSchema, uuidSchema } from './common.ts';

const streakSchema = z.object({
  current: countSchema,
  best: countSchema,
  lastActiveDate: dateSchema.nullable(),
});

const activityDaySchema = z.object({ localDate: dateSchema, timeZone: z.string() });

const scorePointSchema = submittedAttemptSchema.pick({
  kind: true,
  submittedAt: true,
  scorePct: true,
});

const areaProgressSchema = z.object({
  areaCode: areaCodeSchema,
  readinessPct: countSchema.nullable().describe('Null until the area has a submitted full test.'),
  fullTestMeanPct: countSchema.nullable(),
  fullTestCount: countSchema.describe('The number of full tests in `fullTestMeanPct`.'),
  masteredCardCount: countSchema,
  cardCount: countSchema,
  scores: z.array(scorePointSchema).describe('The latest full and untimed tests, oldest first.'),
});

const totalsSchema = z.object({
  attemptCount: countSchema,
  correctAnswerCount: countSchema,
  cardReviewCount: countSchema,
  caseCount: countSchema,
});

const achievementSchema = z.object({
  id: z.string(),
  title: z.string(),
  rule: z.string(),
  goalCount: countSchema,
  currentCount: countSchema.describe('At most `goalCount`.'),
  earnedAt: timestampSchema.nullable(),
});

export const progressSchema = z.object({
  streak: streakSchema.describe('As of today in the zone of the X-Time-Zone header.'),
  activityDays: z.array(activityDaySchema),
  areas: z.array(areaProgressSchema),
  totals: totalsSchema,
  achievements: z.array(achievementSchema),
});

const historyEntrySchema = submittedAttemptSchema
  .pick({ id: true, areaCode: true, kind: true, target: true, submittedAt: true, scorePct: true })
  .extend({ correctCount: countSchema, questionCount: countSchema });

export const historyQuerySchema = z.object({
  cursor: uuidSchema.optional().describe('The `nextCursor` of the previous page.'),
});

export const historyPageSchema = z.object({
  attempts: z.array(historyEntrySchema).describe('Submitted attempts, newest first.'),
  nextCursor: uuidSchema.nullable(),
});

export type Streak = z.infer<typeof streakSchema>;
export type ActivityDay = z.infer<typeof activityDaySchema>;
export type ScorePoint = z.infer<typeof scorePointSchema>;
export type AreaProgress = z.infer<typeof areaProgressSchema>;
export type ProgressTotals = z.infer<typeof totalsSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;
