import { AREA_CODES } from '@droplight/core/rules/areas';

export const CREDENTIALS = {
  sessionToken: 'session-token',
  refreshToken: 'refresh-token',
  profileId: 'profile-1',
  idPrefix: '00000000-0000-4000-8000-',
};

export const PROFILE = {
  id: CREDENTIALS.profileId,
  email: 'learner@example.com',
  displayName: 'Tech 1000',
  role: 'student',
  targetAreas: ['A5'],
  examDate: null,
  reminderOn: false,
  reminderTime: '19:00',
  hasPassword: false,
  createdAt: '2020-01-01T00:00:00.000Z',
};

export const AREAS = AREA_CODES.map((code) => ({
  code,
  name: `Area ${code}`,
  fullTestLength: 50,
  timeLimitMin: 75,
  contentVersion: 1,
  focusAreas: [
    { id: `${code}-focus`, areaCode: code, code: `${code}.A`, name: 'General', questionCount: 50 },
  ],
}));

/** Option 0 is the correct one. */
export function createQuestion(areaCode, index, pool = 'practice') {
  const id = `${areaCode}-${pool}-${index}`;
  return {
    id,
    revisionId: `${id}-revision`,
    areaCode,
    focusAreaId: `${areaCode}-focus`,
    pool,
    format: 'direct',
    difficulty: 1,
    stem: `Stem of ${id}?`,
    options: ['First', 'Second', 'Third', 'Fourth'],
    correctIndex: 0,
    explanation: `Explanation of ${id}.`,
    optionNotes: [null, null, null, null],
  };
}

export function createFlashcard(areaCode, index) {
  const id = `${areaCode}-flashcard-${index}`;
  const quiz = createQuestion(areaCode, index, 'card');
  return {
    id,
    revisionId: `${id}-revision`,
    areaCode,
    focusAreaId: quiz.focusAreaId,
    concept: `Concept of ${id}`,
    explanation: `Explanation of ${id}.`,
    quizQuestionId: quiz.id,
    quiz,
  };
}
