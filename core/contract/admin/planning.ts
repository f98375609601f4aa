import { z } from 'zod';
import { contentKeySchema, focusAreaCodeSchema } from '../../authoring/fields.ts';
import { hasDuplicates } from '../../authoring/problems.ts';
import { sumBy } from '../../rules/collections.ts';
import { areaCodeSchema, countSchema, createTextSchema, dateSchema } from '../common.ts';

const MAX_FULL_TEST_LENGTH = 100;
export const MAX_FOCUS_AREA_COUNT = 12;

const focusAreaFieldsSchema = z.object({
  code: focusAreaCodeSchema,
  name: createTextSchema(1, 100),
  questionCount: countSchema.max(MAX_FULL_TEST_LENGTH),
});

const areaFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  blueprintEdition: createTextSchema(1, 40),
  fullTestLength: z.int().min(1).max(MAX_FULL_TEST_LENGTH),
  timeLimitMin: z.int().min(1).max(480),
  version: z.string().max(100).describe('A digest of the editable fields as they were read.'),
});

export const areaPlanSchema = areaFieldsSchema.extend({
  code: areaCodeSchema,
  focusAreas: z.array(
    focusAreaFieldsSchema.extend({
      counts: z
        .object({
          exam: countSchema,
          practice: countSchema,
          card: countSchema,
          scenario: countSchema,
        })
        .describe('Live items.'),
    }),
  ),
});

export const areaPlanListSchema = z.object({ areas: z.array(areaPlanSchema) });

export const areaParamsSchema = z.object({ code: areaCodeSchema });

export const saveAreaRequestSchema = areaFieldsSchema
  .extend({ focusAreas: z.array(focusAreaFieldsSchema).min(1).max(MAX_FOCUS_AREA_COUNT) })
  .superRefine(({ fullTestLength, focusAreas }, context) => {
    const total = sumBy(focusAreas, ({ questionCount }) => questionCount);
    if (total !== fullTestLength) {
      const message = `The focus area counts add up to ${total}, not ${fullTestLength}.`;
      context.addIssue({ code: 'custom', path: ['fullTestLength'], message });
    }
    if (hasDuplicates(focusAreas.flatMap(({ code, name }) => [code, name]))) {
      const message = 'Give each focus area its own code and name.';
      context.addIssue({ code: 'custom', path: ['focusAreas'], message });
    }
  });

export const calendarQuerySchema = z.object({
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-01.')
    .optional()
    .describe("Defaults to the server's current UTC month."),
});

const dailyCaseSchema = z.object({ key: z.string(), title: z.string(), areaCode: areaCodeSchema });

export const dailyCalendarSchema = z.object({
  month: z.string(),
  today: dateSchema,
  days: z.array(dailyCaseSchema.extend({ date: dateSchema })),
  candidates: z.array(dailyCaseSchema.extend({ lastDate: dateSchema.nullable() })),
});

export const dateParamsSchema = z.object({ date: dateSchema });

export const scheduleRequestSchema = z.object({
  key: contentKeySchema.nullable().describe('Null leaves the date to the rotation.'),
});

export type AreaPlan = z.infer<typeof areaPlanSchema>;
export type AreaPlanList = z.infer<typeof areaPlanListSchema>;
export type SaveAreaRequest = z.infer<typeof saveAreaRequestSchema>;
export type DailyCalendar = z.infer<typeof dailyCalendarSchema>;
