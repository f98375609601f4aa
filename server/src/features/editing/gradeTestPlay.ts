import { hasDuplicates } from '@droplight/core/authoring/problems';
import type { TestPlayRequest } from '@droplight/core/contract/admin/items';
import type { GradeResult } from '@droplight/core/contract/grading';
import { GRADING_TIMEOUT_MS } from '@droplight/core/rules/scenarioRuns';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { gradeRun } from '../grading/gradeRun.ts';
import { assertDraftIsValid } from './guards.ts';

function isRunOfDraft({ draft, stepsTaken, chosenCause }: TestPlayRequest): boolean {
  const testIds = stepsTaken.map(({ testId }) => testId);
  return (
    draft.causeOptions.includes(chosenCause) &&
    !hasDuplicates(testIds) &&
    testIds.every((testId) => draft.steps.some((step) => step.testId === testId))
  );
}

/** Grades a run of an unsaved case with the learners' grader. Stores nothing. */
export async function gradeTestPlay(
  { judge }: ServerContext,
  request: TestPlayRequest,
): Promise<GradeResult> {
  const { draft, stepsTaken, chosenCause } = request;
  assertDraftIsValid(draft);
  if (!isRunOfDraft(request)) {
    throw new ApiError(400, 'invalid_run', "Use this case's causes and tests, each test once.");
  }
  try {
    const run = { scenario: { ...draft, id: 'test-play' }, stepsTaken, chosenCause };
    return await gradeRun(judge, run, AbortSignal.timeout(GRADING_TIMEOUT_MS));
  } catch (error) {
    throw new ApiError(503, 'grade_failed', "The grader didn't answer. Try again.", {
      cause: error,
    });
  }
}
