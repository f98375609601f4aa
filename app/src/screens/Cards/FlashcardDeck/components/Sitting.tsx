import { countDeck, planSitting } from '@droplight/core/rules/decks';
import { useState, type ReactElement } from 'react';
import type { Deck } from '../../shared/useDeck';
import { Round } from './Round';

interface SittingProps {
  title: string;
  deck: Deck;
  onExit: () => void;
}

export function Sitting({ title, deck, onExit }: SittingProps): ReactElement {
  // Planned once, so that neither an answer nor a sync reorders or repeats a card.
  const [rounds] = useState(() => planSitting(deck.cards, deck.now));
  const [roundIndex, setRoundIndex] = useState(0);
  const hasNextRound = roundIndex + 1 < rounds.length;

  return (
    <Round
      key={roundIndex}
      title={title}
      cards={rounds[roundIndex] ?? []}
      deckCounts={countDeck(deck.cards, deck.now)}
      onContinue={hasNextRound ? () => setRoundIndex(roundIndex + 1) : undefined}
      onExit={onExit}
    />
  );
}
