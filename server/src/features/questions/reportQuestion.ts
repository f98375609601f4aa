import type { QuestionReportRequest } from '@droplight/core/contract/reports';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { fileReport } from '../reports/fileReport.ts';

export async function reportQuestion(
  context: ServerContext,
  profileId: string,
  questionId: string,
  request: QuestionReportRequest,
): Promise<void> {
  const [question] = await context.content.getQuestions(context.db, [request.revisionId]);
  if (question?.id !== questionId)
    throw new ApiError(404, 'question_not_found', "We couldn't find that question.");
  await fileReport(context, { ...request, profileId, kind: 'question', subjectId: questionId });
}
