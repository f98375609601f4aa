import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import { readJsonLines } from '../features/grading/jsonLines.ts';
import { createJudge } from '../adapters/judges/createJudge.ts';
import { readJudgeSettings } from '../adapters/judges/readJudgeSettings.ts';
import { gradeRun } from '../features/grading/gradeRun.ts';
import { parseRunLine } from '../features/grading/parseRunLine.ts';
import { readScenarios } from '../features/grading/scenarioFiles.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const path = process.argv[2];
  if (!path) throw new Error('Usage: npm run -s grade -- FILE');

  const judge = createJudge(readJudgeSettings(process.env));
  const scenarios = readScenarios();
  for (const run of readJsonLines(path, (value) => parseRunLine(value, scenarios))) {
    const { grade, rubric, feedback } = await gradeRun(
      judge,
      run,
      AbortSignal.timeout(GRADING_TIMEOUT_MS),
    );
    console.log(JSON.stringify({ grade, rubric, feedback }));
  }
});
