import { z } from 'zod';

/** The stable identifier that authors give an item, such as "a6-b-014". */
export const contentKeySchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9][a-z0-9._-]*$/, 'Use lowercase letters, digits and hyphens.');

export const focusAreaCodeSchema = z
  .string()
  .min(1, { error: 'This cannot be empty.', abort: true })
  .regex(/^A[1-8]\.[A-Z]$/, 'Use a code such as A5.C.');

export const difficultySchema = z.int().min(1).max(5);

export const DEFAULT_DIFFICULTY = 3;

/** Returns the start of a generated key: "a5-c-" for "A5.C". */
export function getKeyPrefix(focusAreaCode: string): string {
  return `${focusAreaCode.toLowerCase().replace('.', '-')}-`;
}
