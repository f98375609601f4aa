import { z } from 'zod';
import { AREA_CODES } from '../rules/areas.ts';
import { getDisplayNameError, getTargetAreasError } from '../rules/inputs.ts';
import { normalizeText } from '../rules/text.ts';
import {
  areaCodeSchema,
  createRefinement,
  dateSchema,
  timestampSchema,
  uuidSchema,
} from './common.ts';

const editableProfileSchema = z.object({
  displayName: z
    .string()
    .overwrite(normalizeText)
    .superRefine(createRefinement(getDisplayNameError)),
  role: z.enum(['student', 'apprentice', 'technician']),
  targetAreas: z
    .array(areaCodeSchema)
    .max(AREA_CODES.length)
    .overwrite((codes) => AREA_CODES.filter((code) => codes.includes(code)))
    .superRefine(createRefinement(getTargetAreasError)),
  examDate: dateSchema.nullable(),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a 24-hour time such as 18:30.'),
});

export const profileUpdateSchema = editableProfileSchema.partial();

export const profileSchema = editableProfileSchema.extend({
  id: uuidSchema,
  email: z.string().nullable().describe('Null when a sign-in provider vouched for no address.'),
  targetAreas: z.array(areaCodeSchema).describe('Empty until onboarding is complete.'),
  hasPassword: z.boolean(),
  createdAt: timestampSchema,
});

export type EditableProfile = z.infer<typeof editableProfileSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type LearnerRole = Profile['role'];
