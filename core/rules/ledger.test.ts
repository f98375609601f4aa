import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from './collections.ts';
import { scoreRun } from './ledger.ts';
import {
  createVerdicts,
  ELIMINATION_PATH,
  EXPERT_PATH,
  reviewTests,
  SLOW_CRANK_SCENARIO,
} from './test/slowCrankScenario.ts';

const ALL_TEST_IDS = SLOW_CRANK_SCENARIO.steps.map(({ testId }) => testId);

function scoreTests(testIds: string[], chosenCause?: string) {
  const review = reviewTests(testIds, { chosenCause });
  return scoreRun(review, createVerdicts(review, 'credited'));
}

describe('the grade', () => {
  test('an expert path with credited reasons scores 100', () => {
    expect(scoreTests(EXPERT_PATH).grade).toBe(100);
  });

  test('written reasons are worth 15 points', () => {
    const review = reviewTests(EXPERT_PATH);
    expect(scoreRun(review, createVerdicts(review, 'blank')).grade).toBe(85);
  });

  test('the ledger of any run adds up to a whole grade from 0 to 100', () => {
    const causes = fc.constantFrom(...SLOW_CRANK_SCENARIO.causeOptions);
    fc.assert(
      fc.property(fc.shuffledSubarray(ALL_TEST_IDS), causes, (testIds, chosenCause) => {
        const { grade, rubric, ledger } = scoreTests(testIds, chosenCause);
        expect(sumBy(ledger, ({ points }) => points)).toBe(grade);
        for (const percent of [grade, ...Object.values(rubric)]) {
          expect(Number.isInteger(percent) && percent >= 0 && percent <= 100).toBe(true);
        }
      }),
    );
  });
});

describe('diagnosis', () => {
  test('the right cause with no tests scores 25', () => {
    expect(scoreTests([]).grade).toBe(25);
  });

  test('ruling out every rival proves the cause', () => {
    expect(scoreTests(ELIMINATION_PATH).rubric.diagnosis).toBe(100);
  });

  test('an unproved cause earns at most 20 of 35 points', () => {
    const lines = scoreTests(['battery', 'feed']).ledger.filter(({ part }) => part === 'diagnosis');
    expect(lines.map(({ points }) => points)).toEqual([10, 8]);
  });

  test('a wrong cause gets a cap line even when it is under the cap', () => {
    expect(scoreTests(EXPERT_PATH, 'Worn starter').ledger.at(-1)).toEqual({
      part: 'cap',
      stepIndex: null,
      points: 0,
      reason: 'A run with a wrong cause cannot score above 69.',
    });
  });
});

describe('efficiency', () => {
  test('stopping short of proof earns nothing', () => {
    expect(scoreTests(['battery']).rubric.efficiency).toBe(0);
  });

  test('an extra basic check costs nothing', () => {
    expect(scoreTests(['bulletins', ...EXPERT_PATH]).grade).toBe(100);
  });

  test("the expert's tests in another order lose no efficiency", () => {
    expect(scoreTests(['look', 'ground', 'battery']).rubric.efficiency).toBe(100);
  });

  test('a valid route off the expert path loses at most 4 points', () => {
    expect(scoreTests(['disable', 'engine', 'feed', 'ground']).grade).toBeGreaterThanOrEqual(96);
  });

  test('one confirming test after a proof by elimination costs nothing', () => {
    expect(scoreTests([...ELIMINATION_PATH, 'ground']).grade).toBe(
      scoreTests(ELIMINATION_PATH).grade,
    );
  });

  test.each([
    [['battery', 'gravity', 'ground'], 'on something you had already ruled out'],
    [['ground', 'gravity'], 'after the cause was already proved'],
    [['battery', 'swap', 'ground'], 'on a part that no test had condemned'],
  ])('the second step of %j is charged as time spent %s', (testIds, reason) => {
    const deductions = scoreTests(testIds).ledger.filter(({ points }) => points < 0);
    expect(deductions).toMatchObject([
      { part: 'efficiency', stepIndex: 1, reason: expect.stringContaining(reason) },
    ]);
  });

  test('running every test in any order scores at most 25', () => {
    const orders = fc.shuffledSubarray(ALL_TEST_IDS, { minLength: ALL_TEST_IDS.length });
    fc.assert(fc.property(orders, (testIds) => scoreTests(testIds).rubric.efficiency <= 25));
  });

  test('a run is compared with the expert path that differs by the fewest tests', () => {
    const { expertPath } = reviewTests(['feed', 'ground']);
    expect(expertPath.map(({ step }) => step.testId)).toEqual(['battery', 'feed', 'ground']);
  });
});

describe('safety', () => {
  test('a precaution taken first removes the hazard', () => {
    expect(scoreTests(['disable', 'engine', 'ground']).rubric.safety).toBe(100);
  });

  test('a precaution taken afterward does not', () => {
    expect(scoreTests(['engine', 'disable', 'ground']).rubric.safety).toBe(0);
  });

  test('a dangerous act caps the grade at 69', () => {
    expect(scoreTests(['engine', 'ground']).grade).toBe(69);
  });

  test('a careless act costs points without the cap', () => {
    const { grade, rubric } = scoreTests(['hammer', ...EXPERT_PATH]);
    expect(rubric.safety).toBe(53);
    expect(grade).toBeGreaterThan(69);
  });
});
