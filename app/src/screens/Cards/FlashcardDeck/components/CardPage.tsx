import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DoubleTapGuard } from '../../../../components/atoms';
import { ScreenLayout, ScreenScroll } from '../../../../components/templates';
import { reviewCard, type CardResult } from '../../../../store/cards/reviewCard';
import type { StudyCard } from '../../../../store/cards/selectStudyCards';
import { useAppDispatch } from '../../../../store/hooks';
import { CardQuiz } from './CardQuiz';
import { FlipCard } from './FlipCard';
import { ScheduleStatus } from './ScheduleStatus';

type FlipSource = 'card' | 'footer';

interface CardPageProps {
  header: ReactNode;
  card: StudyCard;
  result: CardResult | undefined;
  remainingCount: number;
  onAnswered: (result: CardResult) => void;
  onNext: () => void;
}

/** One card: its concept, its explanation, then its quiz. */
export function CardPage({
  header,
  card,
  result,
  remainingCount,
  onAnswered,
  onNext,
}: CardPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'concept' | 'explanation' | 'quiz'>('concept');
  const [flipSource, setFlipSource] = useState<FlipSource>();
  // A ref, because a second tap can arrive before the first one has rendered.
  const isAnsweredRef = useRef(false);

  function handleChoose(chosenIndex: number): void {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    void dispatch(reviewCard(card, chosenIndex)).then(onAnswered);
  }

  if (step === 'quiz' || result) {
    const footer = (
      <>
        <ScheduleStatus card={card} result={result} />
        {result && (
          <Button
            label={remainingCount > 0 ? 'Next card' : 'See how you did'}
            trailingIcon="arrowRight"
            onPress={onNext}
          />
        )}
      </>
    );
    return (
      <ScreenLayout header={header} footer={footer}>
        <CardQuiz
          card={card}
          result={result}
          onChoose={handleChoose}
          onReread={() => setStep('explanation')}
        />
      </ScreenLayout>
    );
  }

  const isFlipped = step === 'explanation';

  function flipCard(source: FlipSource): void {
    setFlipSource(source);
    setStep(isFlipped ? 'concept' : 'explanation');
  }

  const footer = (
    <DoubleTapGuard key={step} isEnabled={flipSource !== 'card'}>
      {isFlipped ? (
        <Button label="Take the quiz" trailingIcon="arrowRight" onPress={() => setStep('quiz')} />
      ) : (
        <Button label="Flip card" icon="refresh" onPress={() => flipCard('footer')} />
      )}
    </DoubleTapGuard>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <FlipCard
          card={card}
          isFlipped={isFlipped}
          remainingCount={remainingCount}
          onFlip={() => flipCard('card')}
        />
      </ScreenScroll>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
