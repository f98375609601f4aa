import { isDeepStrictEqual } from 'node:util';
import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import type { GradeResult } from '@droplight/core/contract/grading';
import { sumBy } from '@droplight/core/rules/collections';
import type { CompletedRun } from '@droplight/core/rules/runReview';
import { createJudge } from '@droplight/server/adapters/judges/createJudge';
import { runCommand } from '@droplight/server/commands/runCommand';
import { gradeRun } from '@droplight/server/features/grading/gradeRun';
import { readScenarios } from '@droplight/server/features/grading/scenarioFiles';
import {
  listDangerousRuns,
  listExhaustiveRuns,
  listExpertRuns,
  listUntestedRuns,
  listWrongCauseRuns,
  type WriteReason,
} from './checkedRuns.ts';
import { createSoundReasonWriter, EMPTY_REASON_WRITERS } from './reasonWriters.ts';

type GradedRun = GradeResult & { scenarioId: string };

function reportCheck(name: string, isPassed: boolean, detail: string): void {
  console.log(`${isPassed ? 'ok  ' : 'FAIL'}  ${name}: ${detail}`);
  if (!isPassed) process.exitCode = 1;
}

function checkRange(
  name: string,
  runs: readonly GradedRun[],
  { min = 0, max = 100 }: { min?: number; max?: number },
  getValue = (run: GradedRun): number => run.grade,
): void {
  const values = runs.map(getValue);
  const failedRuns = runs.filter((run) => getValue(run) < min || getValue(run) > max);
  const detail = `${Math.min(...values)} to ${Math.max(...values)} in ${runs.length} runs (expected ${min} to ${max})`;
  reportCheck(name, failedRuns.length === 0, detail);
  for (const run of failedRuns) console.log(`        ${run.scenarioId}: ${getValue(run)}`);
}

function checkDifference(name: string, difference: number, max: number): void {
  reportCheck(
    name,
    difference <= max,
    `${difference.toFixed(2)} points on average (expected at most ${max})`,
  );
}

function getMeanGrade(runs: readonly GradedRun[]): number {
  return sumBy(runs, ({ grade }) => grade) / runs.length;
}

await runCommand(async () => {
  const scenarios = [...readScenarios().values()];
  const writeProse = createSoundReasonWriter('prose');

  async function gradeRuns(
    listRuns: (scenario: AuthoredScenario, writeReason: WriteReason) => CompletedRun[],
    writeReason = writeProse,
  ): Promise<GradedRun[]> {
    const judge = createJudge({});
    const gradedRuns: GradedRun[] = [];
    for (const run of scenarios.flatMap((scenario) => listRuns(scenario, writeReason))) {
      gradedRuns.push({
        ...(await gradeRun(judge, run, new AbortController().signal)),
        scenarioId: run.scenario.id,
      });
    }
    return gradedRuns;
  }

  console.log(`Checking ${scenarios.length} cases with the built-in judge.`);
  const proseRuns = await gradeRuns(listExpertRuns);
  const blankRuns = await gradeRuns(listExpertRuns, () => '');
  checkRange('An expert path with sound reasons', proseRuns, { min: 90 });
  checkRange('An expert path with blank reasons', blankRuns, { min: 85, max: 85 });
  checkRange('The right cause with no tests', await gradeRuns(listUntestedRuns), { max: 40 });
  checkRange('A wrong cause', await gradeRuns(listWrongCauseRuns), { max: 69 });
  checkRange('A dangerous act', await gradeRuns(listDangerousRuns), { max: 69 });
  checkRange(
    'Efficiency when every test is run',
    await gradeRuns(listExhaustiveRuns),
    { max: 25 },
    ({ rubric }) => rubric.efficiency,
  );

  const isRepeatable = isDeepStrictEqual(proseRuns, await gradeRuns(listExpertRuns));
  reportCheck('The same runs graded again', isRepeatable, isRepeatable ? 'identical' : 'different');

  for (const [name, writeReason] of Object.entries(EMPTY_REASON_WRITERS)) {
    const meanGrade = getMeanGrade(await gradeRuns(listExpertRuns, writeReason));
    checkDifference(`${name} over blank reasons`, meanGrade - getMeanGrade(blankRuns), 2);
  }
  const shorthandRuns = await gradeRuns(listExpertRuns, createSoundReasonWriter('shorthand'));
  checkDifference(
    'Shorthand apart from prose',
    Math.abs(getMeanGrade(shorthandRuns) - getMeanGrade(proseRuns)),
    4,
  );
});
