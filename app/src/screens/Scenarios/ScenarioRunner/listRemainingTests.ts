import type { OpenRun, TestOption } from '@droplight/core/contract/scenarios';

export function listRemainingTests({ tests, stepsTaken }: OpenRun): TestOption[] {
  return tests.filter(({ testId }) => !stepsTaken.some((step) => step.testId === testId));
}
