import { getScenarioAccess, type ScenarioAllowance } from './scenarioAccess.ts';
import { addDays, getLocalDate, getUtcDate, HOUR_MS, MINUTE_MS } from './time.ts';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const UTC_OFFSET_GRANULARITY_MS = 15 * MINUTE_MS;

export interface DailyCandidate {
  areaCode: string;
  /** The latest date, past or future, for which it is scheduled. */
  lastScheduledDate: string | null;
}

function getLastUseMs({ lastScheduledDate }: DailyCandidate): number {
  return lastScheduledDate === null ? 0 : Date.parse(lastScheduledDate);
}

/** Returns the least recently used candidate. A tie goes to the least recently used area. */
export function selectDailyCandidate<Candidate extends DailyCandidate>(
  pool: readonly Candidate[],
): Candidate | undefined {
  const getAreaLastUseMs = ({ areaCode }: Candidate): number =>
    Math.max(...pool.filter((other) => other.areaCode === areaCode).map(getLastUseMs));
  return [...pool].sort(
    (a, b) => getLastUseMs(a) - getLastUseMs(b) || getAreaLastUseMs(a) - getAreaLastUseMs(b),
  )[0];
}

/** Returns the first instant after `date` in `timeZone`, even if daylight saving skips midnight. */
function getEndOfDate(date: string, timeZone: string): number {
  let instantMs = Date.parse(addDays(date, 1)) - MAX_UTC_OFFSET_MS;
  while (getLocalDate(instantMs, timeZone) <= date) instantMs += UTC_OFFSET_GRANULARITY_MS;
  return instantMs;
}

function getNextUtcMidnight(instant: Date): number {
  return Date.parse(addDays(getUtcDate(instant), 1));
}

/** Returns when the case (UTC date) or the allowance (local date) changes next. */
export function getNextRollover(now: Date, timeZone: string): Date {
  const localMidnightMs = getEndOfDate(getLocalDate(now, timeZone), timeZone);
  return new Date(Math.min(getNextUtcMidnight(now), localMidnightMs));
}

/** Returns when there is both a newer case than at `lastStartedAt` and an allowance to start it. */
export function getNextDailyTime(
  lastStartedAt: Date,
  allowance: ScenarioAllowance,
  timeZone: string,
): Date {
  const { lastClaimedDate } = allowance;
  const isLocked = getScenarioAccess(allowance, { isDaily: true }) === 'locked';
  const unlockMs = isLocked && lastClaimedDate ? getEndOfDate(lastClaimedDate, timeZone) : 0;
  return new Date(Math.max(getNextUtcMidnight(lastStartedAt), unlockMs));
}
