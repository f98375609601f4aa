import type { DeckCounts } from '@droplight/core/rules/decks';
import { useState, type ReactElement } from 'react';
import { Button, DoubleTapGuard, Row } from '../../../../components/atoms';
import { TitleBar } from '../../../../components/molecules';
import { ScreenLayout } from '../../../../components/templates';
import type { CardResult } from '../../../../store/cards/reviewCard';
import type { StudyCard } from '../../../../store/cards/selectStudyCards';
import { CardPage } from './CardPage';
import { RoundProgress } from './RoundProgress';
import { RoundSummary } from './RoundSummary';

interface RoundProps {
  title: string;
  cards: StudyCard[];
  deckCounts: DeckCounts;
  /** Undefined in the last round of a sitting. */
  onContinue: (() => void) | undefined;
  onExit: () => void;
}

/** Steps through `cards`, then shows their summary. */
export function Round({ title, cards, deckCounts, onContinue, onExit }: RoundProps): ReactElement {
  const [cardIndex, setCardIndex] = useState(0);
  const [results, setResults] = useState<CardResult[]>([]);
  const [isStopped, setIsStopped] = useState(false);
  const card = cards[cardIndex];

  function resumeRound(): void {
    setCardIndex(results.length);
    setIsStopped(false);
  }

  if (!card || isStopped) {
    const handleContinue = results.length < cards.length ? resumeRound : onContinue;
    const footer = (
      <Row gap={8}>
        <Button
          label="Done"
          variant={handleContinue ? 'neutral' : 'primary'}
          isFlexible
          onPress={onExit}
        />
        {handleContinue && (
          <Button
            label="Keep going"
            trailingIcon="arrowRight"
            isFlexible
            onPress={handleContinue}
          />
        )}
      </Row>
    );
    return (
      <ScreenLayout
        header={<TitleBar title={title} closeLabel="Close" onBack={onExit} />}
        footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}
      >
        <RoundSummary results={results} deckCounts={deckCounts} />
      </ScreenLayout>
    );
  }

  const header = (
    <TitleBar
      title={title}
      closeLabel="Stop studying"
      onBack={results.length > 0 ? () => setIsStopped(true) : onExit}
    >
      <RoundProgress cardCount={cards.length} currentIndex={cardIndex} results={results} />
    </TitleBar>
  );
  return (
    <CardPage
      key={card.id}
      header={header}
      card={card}
      result={results[cardIndex]}
      remainingCount={cards.length - cardIndex - 1}
      onAnswered={(result) => setResults([...results, result])}
      onNext={() => setCardIndex(cardIndex + 1)}
    />
  );
}
