import { sumBy } from './collections.ts';
import { SECOND_MS } from './time.ts';

/** In code points, after trimming. */
export const MAX_JUSTIFICATION_LENGTH = 500;
export const GRADING_TIMEOUT_MS = 30 * SECOND_MS;

export function sumShopMinutes(tests: readonly { minutes: number }[]): number {
  return sumBy(tests, ({ minutes }) => minutes);
}
