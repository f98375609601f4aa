import type { Question, QuestionPrompt } from '@droplight/core/contract/questions';
import type { Revision } from './types.ts';

export function toQuestion({
  itemId,
  revisionId,
  areaCode,
  focusAreaId,
  content,
}: Revision<'question'>): Question {
  return {
    id: itemId,
    revisionId,
    areaCode,
    focusAreaId,
    pool: content.pool,
    format: content.format,
    difficulty: content.difficulty,
    stem: content.stem,
    options: content.options,
    figure: content.figure,
    correctIndex: content.correctIndex,
    explanation: content.explanation,
    optionNotes: content.optionNotes,
    takeaway: content.takeaway,
  };
}

/** Lists the public fields explicitly, so that a field added to `Question` stays secret. */
export function toQuestionPrompt(question: Question): QuestionPrompt {
  const { id, revisionId, areaCode, focusAreaId, format, stem, options, figure } = question;
  return { id, revisionId, areaCode, focusAreaId, format, stem, options, figure };
}
