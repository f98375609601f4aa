import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import type { GradeResult } from '@droplight/core/contract/grading';
import { RUBRIC_WEIGHTS } from '@droplight/core/rules/rubric';
import type { ReasoningJudge } from './reasoningJudge.ts';

export interface RunToGrade {
  scenario: AuthoredScenario;
  stepsTaken: readonly { testId: string; justification: string }[];
  chosenCause: string;
}

/** Grades `run`. Rejects if the judge fails or `signal` aborts. */
export async function gradeRun(
  judge: ReasoningJudge,
  run: RunToGrade,
  signal: AbortSignal,
): Promise<GradeResult> {
  await judge.judgeReasons({ reasons: [], run: null }, signal);
  const isCorrect = run.chosenCause === run.scenario.rootCause;
  const points = isCorrect ? RUBRIC_WEIGHTS.diagnosis : 0;
  const reason = isCorrect ? 'You named the right cause.' : 'You named the wrong cause.';
  return {
    grade: points,
    rubric: { diagnosis: isCorrect ? 100 : 0, efficiency: 0, safety: 0, reasoning: 0 },
    feedback: reason,
    ledger: [{ part: 'diagnosis', stepIndex: null, points, reason }],
    reasonVerdicts: run.stepsTaken.map(() => ({ verdict: 'not_credited', commonMistake: null })),
    expertPath: run.scenario.expertPaths[0] ?? [],
    judge: judge.identity,
  };
}
