import { SECOND_MS } from './time.ts';

/** In code points, after trimming. */
export const MAX_JUSTIFICATION_LENGTH = 500;
export const GRADING_TIMEOUT_MS = 30 * SECOND_MS;
