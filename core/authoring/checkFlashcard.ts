import { countWords } from '../rules/text.ts';
import type { AuthoredFlashcard } from './flashcardSchema.ts';
import { createError, createWarning, type ContentProblem } from './problems.ts';
import type { AuthoredQuestion } from './questionSchema.ts';

const MIN_EXPLANATION_WORDS = 50;
const MAX_EXPLANATION_WORDS = 110;

type QuizQuestion = Pick<AuthoredQuestion, 'pool' | 'focusArea'>;

export function checkCardExplanation(explanation: string, field: string): ContentProblem[] {
  const wordCount = countWords(explanation);
  if (wordCount >= MIN_EXPLANATION_WORDS && wordCount <= MAX_EXPLANATION_WORDS) return [];
  const message = `Use ${MIN_EXPLANATION_WORDS} to ${MAX_EXPLANATION_WORDS} words; this has ${wordCount}.`;
  return [createWarning(field, message)];
}

function checkQuiz(flashcard: AuthoredFlashcard, quiz: QuizQuestion | undefined): ContentProblem[] {
  if (!quiz)
    return [createError('quizQuestionId', `There is no question ${flashcard.quizQuestionId}.`)];
  if (quiz.pool !== 'card')
    return [createError('quizQuestionId', 'The quiz question must be in the card pool.')];
  if (quiz.focusArea !== flashcard.focusArea) {
    return [createError('quizQuestionId', "The quiz question must be in the card's focus area.")];
  }
  return [];
}

/** `quiz` is the question that `flashcard.quizQuestionId` references, if it exists. */
export function checkFlashcard(
  flashcard: AuthoredFlashcard,
  quiz: QuizQuestion | undefined,
): ContentProblem[] {
  return [
    ...checkCardExplanation(flashcard.explanation, 'explanation'),
    ...checkQuiz(flashcard, quiz),
  ];
}
