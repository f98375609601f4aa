export const FREE_FULL_TESTS_PER_AREA = 2;
export const FREE_CASE_COUNT = 3;

export type Plan = 'free' | 'pro';

/** Returns the plan in force at `now`. A pro plan with a null `expiresAt` does not expire. */
export function getEffectivePlan(
  { plan, expiresAt }: { plan: Plan; expiresAt: Date | string | null },
  now: Date,
): Plan {
  const isExpired = expiresAt !== null && new Date(expiresAt) <= now;
  return isExpired ? 'free' : plan;
}

export function countFreeTestsLeft(freeTestsUsed: number): number {
  return Math.max(0, FREE_FULL_TESTS_PER_AREA - freeTestsUsed);
}

export function countFreeCasesLeft(freeCasesUsed: number): number {
  return Math.max(0, FREE_CASE_COUNT - freeCasesUsed);
}

export function canStartFullTest(plan: Plan, freeTestsUsed: number): boolean {
  return plan === 'pro' || countFreeTestsLeft(freeTestsUsed) > 0;
}
