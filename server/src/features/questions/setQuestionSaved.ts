import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { assertKeysRevealed } from './assertKeysRevealed.ts';
import { upsertSavedFlag } from './queries.ts';

export async function setQuestionSaved(
  { db, content }: ServerContext,
  profileId: string,
  questionId: string,
  isSaved: boolean,
): Promise<void> {
  const banks = await content.getAllBanks(db);
  const [question] = banks.flatMap(({ questionsById }) => questionsById.get(questionId) ?? []);
  if (!question)
    throw new ApiError(404, 'question_not_found', 'That question is no longer in the bank.');

  await assertKeysRevealed(db, profileId, question.areaCode, [question]);
  await upsertSavedFlag(db, { profileId, areaCode: question.areaCode, questionId, isSaved });
}
