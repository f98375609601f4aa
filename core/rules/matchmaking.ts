import type { Question } from '../contract/questions.ts';
import type { AreaCode } from './areas.ts';
import { shuffleItems } from './collections.ts';
import { ROUND_COUNT } from './matchState.ts';
import { isMatchEligible } from './questionFormat.ts';
import { SECOND_MS } from './time.ts';

export const SEARCH_TIMEOUT_MS = 60 * SECOND_MS;
export const SEARCH_WIDENING_MS = 20 * SECOND_MS;

interface Search {
  elo: number;
  createdAt: Date;
}

/** Returns the largest rating difference that a search accepts after `elapsedMs`. */
export function getMaxEloGap(elapsedMs: number): number {
  return elapsedMs < SEARCH_WIDENING_MS ? 100 : 300;
}

function getEloGap(left: Search, right: Search): number {
  return Math.abs(left.elo - right.elo);
}

function canPair(left: Search, right: Search, now: Date): boolean {
  return [left, right].every(
    ({ createdAt }) => getEloGap(left, right) <= getMaxEloGap(now.getTime() - createdAt.getTime()),
  );
}

/** Pairs each search, oldest first, with the closest rating that both searches accept. */
export function pairSearches<Item extends Search>(
  searches: readonly Item[],
  now: Date,
): [Item, Item][] {
  const unpaired = new Set(
    [...searches].sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime()),
  );
  const pairs: [Item, Item][] = [];
  for (const search of unpaired) {
    unpaired.delete(search);
    const [opponent] = [...unpaired]
      .filter((candidate) => canPair(search, candidate, now))
      .sort((left, right) => getEloGap(search, left) - getEloGap(search, right));
    if (!opponent) continue;
    unpaired.delete(opponent);
    pairs.push([search, opponent]);
  }
  return pairs;
}

/**
 * Selects a match's questions from `areaCodes`, and from other areas only if those have too few.
 * Returns null if `examPool` has too few in all.
 */
export function selectMatchQuestions(
  examPool: readonly Question[],
  { areaCodes, excludedIds }: { areaCodes: readonly AreaCode[]; excludedIds: readonly string[] },
  random: () => number,
): Question[] | null {
  const shuffled = shuffleItems(examPool, random);
  const candidates = [
    ...shuffled.filter(({ areaCode }) => areaCodes.includes(areaCode)),
    ...shuffled.filter(({ areaCode }) => !areaCodes.includes(areaCode)),
  ];
  const selected: Question[] = [];
  for (const question of candidates) {
    if (isMatchEligible(question) && !excludedIds.includes(question.id)) selected.push(question);
    if (selected.length === ROUND_COUNT) return selected;
  }
  return null;
}
