import { FlashcardDeckScreen } from '../../screens/Cards/FlashcardDeck';
import type { DeckFilter } from '../../screens/Cards/shared/useDeck';
import type { ScreenGroup } from '../routes';

export type CardRoutes = {
  FlashcardDeck: DeckFilter;
};

export const CARD_SCREENS: ScreenGroup<CardRoutes> = {
  FlashcardDeck: FlashcardDeckScreen,
};
