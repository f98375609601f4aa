import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import { createJudge } from '../adapters/judges/createJudge.ts';
import { readJudgeSettings } from '../adapters/judges/readJudgeSettings.ts';
import { formatAccuracyReport, type Outcome } from '../features/grading/accuracy.ts';
import { HELD_OUT_SET_PATH } from '../features/grading/graderData.ts';
import { readLabelledReasons } from '../features/grading/labelledReasons.ts';
import { readScenarios } from '../features/grading/scenarioFiles.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const path = process.argv[2] ?? HELD_OUT_SET_PATH;
  const judge = createJudge(readJudgeSettings(process.env));
  const labelledReasons = readLabelledReasons(path, readScenarios());
  if (labelledReasons.length === 0) throw new Error(`${path} has no labelled lines.`);

  const outcomes: Outcome[] = [];
  for (const { reason, isGood, kind } of labelledReasons) {
    const judgement = await judge.judgeReasons(
      { reasons: [reason], run: null },
      AbortSignal.timeout(GRADING_TIMEOUT_MS),
    );
    outcomes.push({ kind, isGood, isCredited: judgement.reasons[0]?.isSound === true });
  }
  console.log(`Judge: ${judge.identity.model} (${judge.identity.kind})`);
  console.log(formatAccuracyReport(outcomes));
});
