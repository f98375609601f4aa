import type { AreaCode } from '@droplight/core/rules/areas';
import { useMemo } from 'react';
import {
  selectDeckStatus,
  selectDueCutoffMs,
  selectStudyCards,
  type DeckStatus,
  type StudyCard,
} from '../../../store/cards/selectStudyCards';
import { useAppSelector } from '../../../store/hooks';

export type DeckFilter = { areaCode?: AreaCode; focusAreaId?: string };

export interface Deck {
  status: DeckStatus;
  cards: StudyCard[];
  now: Date;
}

export function filterCards(
  cards: StudyCard[],
  { areaCode, focusAreaId }: DeckFilter,
): StudyCard[] {
  return cards.filter(
    (card) =>
      (!areaCode || card.areaCode === areaCode) &&
      (!focusAreaId || card.focusAreaId === focusAreaId),
  );
}

/** Reads the phone's copy of the cards, so it never waits for the network once they are stored. */
export function useDeck({ areaCode, focusAreaId }: DeckFilter): Deck {
  const allCards = useAppSelector(selectStudyCards);
  const status = useAppSelector((state) => selectDeckStatus(state, areaCode));
  const cutoffMs = useAppSelector(selectDueCutoffMs);
  return useMemo(
    () => ({
      status,
      cards: filterCards(allCards, { areaCode, focusAreaId }),
      now: new Date(cutoffMs),
    }),
    [allCards, areaCode, cutoffMs, focusAreaId, status],
  );
}
