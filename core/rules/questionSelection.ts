import type { AttemptTarget } from '../contract/attempts.ts';
import { groupBy, indexBy, shuffleItems } from './collections.ts';

export const WARMUP_LENGTH = 5;
export const MAX_TARGETED_LENGTH = 10;

interface Candidate {
  id: string;
  focusAreaId: string;
}

interface SelectionHistory {
  /** Epoch milliseconds by question id. Unseen questions are absent. */
  lastSeenAtById: Readonly<Record<string, number>>;
}

interface PracticeHistory<Question> extends SelectionHistory {
  missedIds: readonly string[];
  savedIds: readonly string[];
  /** Missed or saved questions from other pools, whose keys the learner has already received. */
  unlockedQuestions: readonly Question[];
}

/** Selects up to `count` candidates: random unseen ones first, then the longest unseen. */
function selectLeastRecent<Question extends Candidate>(
  candidates: readonly Question[],
  count: number,
  { lastSeenAtById }: SelectionHistory,
  random: () => number,
): Question[] {
  return shuffleItems(candidates, random)
    .map((question) => ({ question, lastSeenAt: lastSeenAtById[question.id] ?? 0 }))
    .sort((left, right) => left.lastSeenAt - right.lastSeenAt)
    .slice(0, count)
    .map(({ question }) => question);
}

/** Returns a shuffled test that matches `blueprint`, or null if `examPool` is too small. */
export function selectFullTest<Question extends Candidate>(
  examPool: readonly Question[],
  blueprint: readonly { id: string; questionCount: number }[],
  history: SelectionHistory,
  random: () => number,
): Question[] | null {
  const poolByFocusAreaId = groupBy(examPool, (question) => question.focusAreaId);
  const selected: Question[] = [];
  for (const { id, questionCount } of blueprint) {
    const candidates = poolByFocusAreaId.get(id) ?? [];
    if (candidates.length < questionCount) return null;
    selected.push(...selectLeastRecent(candidates, questionCount, history, random));
  }
  return shuffleItems(selected, random);
}

export function listTargetCandidates<Question extends Candidate>(
  practicePool: readonly Question[],
  history: PracticeHistory<Question>,
  target: AttemptTarget,
): Question[] {
  if (target.type === 'focus_area') {
    return practicePool.filter((question) => question.focusAreaId === target.focusAreaId);
  }
  const questionsById = indexBy([...history.unlockedQuestions, ...practicePool], ({ id }) => id);
  const ids = target.type === 'missed' ? history.missedIds : history.savedIds;
  return ids.flatMap((id) => questionsById.get(id) ?? []);
}

/** Selects a targeted test, or a warm-up if `target` is null. Returns null if too few qualify. */
export function selectPracticeTest<Question extends Candidate>(
  practicePool: readonly Question[],
  history: PracticeHistory<Question>,
  target: AttemptTarget | null,
  random: () => number,
): Question[] | null {
  if (!target) {
    if (practicePool.length < WARMUP_LENGTH) return null;
    return selectLeastRecent(practicePool, WARMUP_LENGTH, history, random);
  }
  const candidates = listTargetCandidates(practicePool, history, target);
  if (candidates.length === 0) return null;
  return selectLeastRecent(candidates, MAX_TARGETED_LENGTH, history, random);
}
