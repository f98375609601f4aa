import { z } from 'zod';
import { AREA_CODES } from '../rules/areas.ts';
import { countCharacters, normalizeText } from '../rules/text.ts';
import { isValidTimeZone } from '../rules/time.ts';

export const areaCodeSchema = z.enum(AREA_CODES);
export const uuidSchema = z.uuid().toLowerCase();
export const optionIndexSchema = z.int().min(0).max(3);
export const countSchema = z.int().min(0);
export const idParamsSchema = z.object({ id: uuidSchema });
export const areaQuerySchema = z.object({ area: areaCodeSchema });
export const emptyReplySchema = z.object({});

// ISO 8601 allows year 0000, which PostgreSQL rejects.
const SUPPORTED_YEAR_PATTERN = /^[12]/;
const UNSUPPORTED_YEAR_MESSAGE = 'Use a year from 1000 to 2999.';

export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);
export const timestampSchema = z.iso
  .datetime()
  .max(30)
  .regex(SUPPORTED_YEAR_PATTERN, UNSUPPORTED_YEAR_MESSAGE);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, 'Use an IANA time zone such as America/Chicago.');

/** Creates a schema for trimmed, storable text whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      (text) => countCharacters(text) >= minLength,
      minLength === 1 ? 'This cannot be empty.' : `Use at least ${minLength} characters.`,
    )
    .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`);
}

/** Adapts a validator from `rules/inputs` for use with `superRefine`. */
export function createRefinement<Value>(
  getError: (value: Value) => string | null,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = getError(value);
    if (message) context.addIssue({ code: 'custom', message });
  };
}

export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;
