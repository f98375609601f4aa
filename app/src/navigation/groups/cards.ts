import type { AreaCode } from '@droplight/core/rules/areas';
import type { ScreenGroup } from '../routes';

export type CardRoutes = {
  FlashcardDeck: { areaCode?: AreaCode; focusAreaId?: string };
};

// PLACEHOLDER
export const CARD_SCREENS: ScreenGroup<CardRoutes> = {
  FlashcardDeck: () => null,
};
