import { randomUUID } from 'node:crypto';
import type {
  Attempt,
  AttemptTarget,
  StartPracticeRequest,
} from '@droplight/core/contract/attempts';
import type { Question } from '@droplight/core/contract/questions';
import type { AreaCode } from '@droplight/core/rules/areas';
import { selectPracticeTest } from '@droplight/core/rules/questionSelection';
import { clampTime } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Requester } from '../../http/requester.ts';
import { getProfile } from '../profiles/queries.ts';
import { assertKeysRevealed } from '../questions/assertKeysRevealed.ts';
import { getQuestionHistory } from '../questions/getQuestionHistory.ts';
import { createAttempt } from './createAttempt.ts';
import { getAttempt } from './getAttempt.ts';

async function selectQuestions(
  { db, content }: ServerContext,
  profileId: string,
  areaCode: AreaCode,
  target: AttemptTarget | null,
): Promise<Question[]> {
  const bank = await content.getBank(db, areaCode);
  const history = await getQuestionHistory(db, profileId, bank);
  const questions = selectPracticeTest(bank.practicePool, history, target, Math.random);
  if (!questions)
    throw new ApiError(409, 'bank_too_small', "There aren't enough questions for that test.");
  return questions;
}

async function loadRequestedQuestions(
  { db, content }: ServerContext,
  profileId: string,
  areaCode: AreaCode,
  revisionIds: string[],
): Promise<Question[]> {
  const questions = await content.getQuestions(db, revisionIds);
  const validIds = new Set(
    questions.filter((question) => question.areaCode === areaCode).map(({ id }) => id),
  );
  if (validIds.size !== revisionIds.length) {
    throw new ApiError(400, 'unknown_question', `A test needs distinct ${areaCode} questions.`);
  }
  await assertKeysRevealed(db, profileId, areaCode, questions);
  return questions;
}

/** Starts an untimed test. The phone may report one that it already ran offline. */
export async function startPracticeTest(
  context: ServerContext,
  { profileId, timeZone }: Requester,
  request: StartPracticeRequest,
): Promise<Attempt> {
  const { id = randomUUID(), areaCode, kind, revisionIds } = request;
  const target = request.kind === 'targeted' ? request.target : null;
  const questions = revisionIds
    ? await loadRequestedQuestions(context, profileId, areaCode, revisionIds)
    : await selectQuestions(context, profileId, areaCode, target);

  const now = context.clock.now();
  const { createdAt } = await getProfile(context.db, profileId);
  const startedAt = clampTime(new Date(request.startedAt ?? now), new Date(createdAt), now);
  const created = await createAttempt(
    context.db,
    {
      id,
      profileId,
      areaCode,
      kind,
      target,
      startedAt,
      deadlineAt: null,
      timeZone,
      freeTestNumber: null,
    },
    questions,
  );
  return created ?? getAttempt(context, profileId, id);
}
