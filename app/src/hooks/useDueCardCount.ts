import { countDeck } from '@droplight/core/rules/decks';
import { createSelector } from '@reduxjs/toolkit';
import { selectDueCutoffMs, selectStudyCards } from '../store/cards/selectStudyCards';
import { useAppSelector } from '../store/hooks';

const selectDueCardCount = createSelector(
  [selectStudyCards, selectDueCutoffMs],
  (cards, cutoffMs) => countDeck(cards, new Date(cutoffMs)).dueCount,
);

/** Returns the number of reviewed cards that are due, in all areas. New cards do not count. */
export function useDueCardCount(): number {
  return useAppSelector(selectDueCardCount);
}
