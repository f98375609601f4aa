import { countFreeCasesLeft, type Plan } from './allowances.ts';

/** The allowance that a new run would use, or `locked` if there is none. */
export const SCENARIO_ACCESS_KINDS = ['daily', 'pro', 'free_case', 'locked'] as const;

export type ScenarioAccess = (typeof SCENARIO_ACCESS_KINDS)[number];

export interface ScenarioAllowance {
  plan: Plan;
  freeCasesUsed: number;
  localDate: string;
  /** The latest local date whose Daily Diagnosis allowance was used. */
  lastClaimedDate: string | null;
}

/** Today's Daily Diagnosis never uses a free case, even after the daily allowance is spent. */
export function getScenarioAccess(
  { plan, freeCasesUsed, localDate, lastClaimedDate }: ScenarioAllowance,
  { isDaily }: { isDaily: boolean },
): ScenarioAccess {
  // Requiring a later date, not a different one, prevents extra claims by changing time zone.
  const canClaimDaily = lastClaimedDate === null || localDate > lastClaimedDate;
  if (isDaily && canClaimDaily) return 'daily';
  if (plan === 'pro') return 'pro';
  return !isDaily && countFreeCasesLeft(freeCasesUsed) > 0 ? 'free_case' : 'locked';
}

/** A scenario that the learner has started stays open, for resuming and for reading feedback. */
export function isScenarioLocked(scenario: {
  access: ScenarioAccess;
  openRunId: string | null;
  lastSubmittedRunId: string | null;
}): boolean {
  return scenario.access === 'locked' && !scenario.openRunId && !scenario.lastSubmittedRunId;
}
