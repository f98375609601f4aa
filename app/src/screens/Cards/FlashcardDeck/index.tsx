import type { ReactElement } from 'react';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import type { ScreenProps } from '../../../navigation/routes';
import { DeckFallback } from '../shared/DeckFallback';
import { useDeck } from '../shared/useDeck';
import { Sitting } from './components/Sitting';

export function FlashcardDeckScreen({
  navigation,
  route,
}: ScreenProps<'FlashcardDeck'>): ReactElement {
  const deck = useDeck(route.params);
  const title = route.params.areaCode ? `${route.params.areaCode} flashcards` : 'Flashcards';

  if (deck.status === 'ready' && deck.cards.length > 0) {
    return <Sitting title={title} deck={deck} onExit={navigation.goBack} />;
  }
  return (
    <ScreenLayout header={<TitleBar title={title} onBack={navigation.goBack} />}>
      <ScreenScroll>
        <DeckFallback status={deck.status} />
      </ScreenScroll>
    </ScreenLayout>
  );
}
