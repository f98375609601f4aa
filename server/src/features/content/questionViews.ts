import type { Question, QuestionPrompt } from '@droplight/core/contract/questions';
import type { Revision } from './types.ts';

export function toQuestion({
  itemId,
  revisionId,
  areaCode,
  focusAreaId,
  content,
}: Revision<'question'>): Question {
  const { id: _key, focusArea: _focusAreaCode, topic: _topic, ...fields } = content;
  return { id: itemId, revisionId, areaCode, focusAreaId, ...fields };
}

/** Lists the public fields explicitly, so that a field added to `Question` stays secret. */
export function toQuestionPrompt(question: Question): QuestionPrompt {
  const { id, revisionId, areaCode, focusAreaId, format, stem, options, figure } = question;
  return { id, revisionId, areaCode, focusAreaId, format, stem, options, figure };
}
