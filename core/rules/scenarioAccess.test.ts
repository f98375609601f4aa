import { expect, test } from 'vitest';
import { getScenarioAccess, isScenarioLocked } from './scenarioAccess.ts';

const UNUSED = { plan: 'free', freeCasesUsed: 0, localDate: '2027-03-10', lastClaimedDate: null };

test.each([
  ['uses a free case while one is left', { freeCasesUsed: 2 }, 'free_case'],
  ['is locked after three free cases', { freeCasesUsed: 3 }, 'locked'],
  ['uses no free case on the pro plan', { plan: 'pro' }, 'pro'],
])('an ordinary scenario %s', (_title, changes, expected) => {
  expect(getScenarioAccess({ ...UNUSED, ...changes }, { isDaily: false })).toBe(expected);
});

test.each([
  ['is free with no free case left', { freeCasesUsed: 3 }, 'daily'],
  ['is free again on the next local date', { lastClaimedDate: '2027-03-09' }, 'daily'],
  ['never falls back to a free case', { lastClaimedDate: '2027-03-10' }, 'locked'],
  ['stays locked after moving to an earlier date', { lastClaimedDate: '2027-03-11' }, 'locked'],
  ['can be replayed on the pro plan', { plan: 'pro', lastClaimedDate: '2027-03-10' }, 'pro'],
])('the Daily Diagnosis %s', (_title, changes, expected) => {
  expect(getScenarioAccess({ ...UNUSED, ...changes }, { isDaily: true })).toBe(expected);
});

test.each([
  ['an unstarted scenario is locked', {}, true],
  ['a scenario with an open run is not locked', { openRunId: 'run' }, false],
  ['a scenario with feedback is not locked', { lastSubmittedRunId: 'run' }, false],
])('without an allowance, %s', (_title, changes, expected) => {
  const scenario = { access: 'locked', openRunId: null, lastSubmittedRunId: null, ...changes };
  expect(isScenarioLocked(scenario)).toBe(expected);
});
