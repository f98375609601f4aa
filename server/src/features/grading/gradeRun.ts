import type { GradeResult, ReasonVerdict } from '@droplight/core/contract/grading';
import { composeFeedback } from '@droplight/core/rules/feedback';
import { buildRuleLedger, scoreRun } from '@droplight/core/rules/ledger';
import {
  reviewRun,
  type CompletedRun,
  type ReviewedStep,
  type RunReview,
} from '@droplight/core/rules/runReview';
import type { JudgedReason, JudgeRequest, ReasoningJudge } from './reasoningJudge.ts';
import { buildWrittenReason } from './writtenReason.ts';

function buildJudgeRequest(review: RunReview): JudgeRequest {
  const { scenario, steps, chosenCause } = review;
  return {
    reasons: steps.map(({ step, justification }) =>
      buildWrittenReason(scenario, step, justification),
    ),
    run: {
      chosenCause,
      rootCause: scenario.rootCause,
      ledger: buildRuleLedger(review),
    },
  };
}

/** No judge can credit a blank reason, or a reason for a test that has no sound one. */
function toVerdict(
  { step, index, justification }: ReviewedStep,
  judged: JudgedReason | undefined,
): ReasonVerdict {
  if (!judged) throw new Error(`The judge returned no verdict for step index ${index}.`);
  if (justification === '') return { verdict: 'blank', commonMistake: null };
  if (judged.isSound && step.ideas.length > 0) return { verdict: 'credited', commonMistake: null };
  return { verdict: 'not_credited', commonMistake: judged.commonMistake };
}

/** Grades `run`. Rejects if a test id is unknown, the judge fails or `signal` aborts. */
export async function gradeRun(
  judge: ReasoningJudge,
  run: CompletedRun,
  signal: AbortSignal,
): Promise<GradeResult> {
  const review = reviewRun(run);
  const judgement = await judge.judgeReasons(buildJudgeRequest(review), signal);
  const reasonVerdicts = review.steps.map((step) => toVerdict(step, judgement.reasons[step.index]));
  return {
    ...scoreRun(review, reasonVerdicts),
    feedback: judgement.feedback ?? composeFeedback(review, reasonVerdicts),
    reasonVerdicts,
    expertPath: review.expertPath.map(({ step }) => step.testId),
    judge: judge.identity,
  };
}
