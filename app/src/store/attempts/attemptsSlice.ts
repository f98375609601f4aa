import type { AnswerInput, OpenAttempt } from '@droplight/core/contract/attempts';
import type { Question, QuestionPrompt } from '@droplight/core/contract/questions';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The learner's work on one question. Strikes and `isChecked` never leave the phone. */
export interface AnswerDraft extends AnswerInput {
  struckIndexes: number[];
  /** True once the learner revealed the key with Check, which locks the answer. */
  isChecked: boolean;
}

/** An attempt in progress on this phone. Only an untimed attempt's questions include keys. */
export interface LocalAttempt extends Omit<
  OpenAttempt,
  'status' | 'questionIds' | 'questions' | 'answers'
> {
  questions: (QuestionPrompt | Question)[];
  /** One per question, in question order. */
  answers: AnswerDraft[];
}

export function hasKey(question: QuestionPrompt | Question): question is Question {
  return 'correctIndex' in question;
}

export function listChangedAnswers({ answers }: LocalAttempt): AnswerInput[] {
  return answers
    .filter(({ changedAt }) => changedAt !== undefined)
    .map(({ questionId, chosenIndex, flagged, changedAt }) => ({
      questionId,
      chosenIndex,
      flagged,
      changedAt,
    }));
}

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: (): Record<string, LocalAttempt> => ({}),
  reducers: {
    attemptOpened(
      state,
      { payload }: PayloadAction<Omit<LocalAttempt, 'answers'> & { answers: AnswerInput[] }>,
    ) {
      const answers = payload.questions.map(({ id }) => ({
        questionId: id,
        chosenIndex: null,
        flagged: false,
        struckIndexes: [],
        isChecked: false,
        ...payload.answers.find(({ questionId }) => questionId === id),
      }));
      // An existing local copy may hold answers that the server has not received.
      state[payload.id] ??= { ...payload, answers };
    },
    currentAnswerUpdated(
      state,
      { payload }: PayloadAction<{ attemptId: string; update: Partial<AnswerDraft> }>,
    ) {
      const attempt = state[payload.attemptId];
      const answer = attempt?.answers[attempt.currentIndex];
      if (answer) Object.assign(answer, payload.update);
    },
    questionVisited(state, { payload }: PayloadAction<{ attemptId: string; index: number }>) {
      const attempt = state[payload.attemptId];
      if (attempt?.questions[payload.index]) attempt.currentIndex = payload.index;
    },
    attemptClosed(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});

export const { attemptOpened, currentAnswerUpdated, questionVisited, attemptClosed } =
  attemptsSlice.actions;
