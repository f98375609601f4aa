import type { MatchRound } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../../components/atoms';
import { AnswerChoices, QuestionStem } from '../../../../components/organisms';
import { ScreenScroll } from '../../../../components/templates';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { answerChosen, selectPendingAnswer } from '../../../../store/match/matchSlice';

/** Shorter screens omit the stem's card, because scrolling to an answer costs round time. */
const MIN_HEIGHT_FOR_CARD = 700;

export function RoundQuestion({
  matchId,
  round,
}: {
  matchId: string;
  round: MatchRound;
}): ReactElement {
  const dispatch = useAppDispatch();
  const pendingAnswer = useAppSelector(selectPendingAnswer);
  const chosenIndex = round.chosenIndex ?? pendingAnswer?.chosenIndex ?? null;
  const hasRoomForCard = useWindowDimensions().height >= MIN_HEIGHT_FOR_CARD;
  const stem = <QuestionStem question={round.question} />;

  function handleChoose(index: number): void {
    dispatch(answerChosen({ matchId, roundIndex: round.index, chosenIndex: index }));
  }

  return (
    <ScreenScroll>
      {hasRoomForCard ? <Card>{stem}</Card> : stem}
      <AnswerChoices
        options={round.question.options}
        chosenIndex={chosenIndex}
        correctIndex={round.correctIndex ?? undefined}
        onChoose={chosenIndex === null ? handleChoose : undefined}
      />
    </ScreenScroll>
  );
}
