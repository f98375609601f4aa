import type { MatchRound } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms';
import { AnswerChoices, QuestionStem } from '../../../../components/organisms';
import { ScreenScroll } from '../../../../components/templates';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { answerChosen, selectPendingAnswer } from '../../../../store/match/matchSlice';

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

  function handleChoose(index: number): void {
    dispatch(answerChosen({ matchId, roundIndex: round.index, chosenIndex: index }));
  }

  return (
    <ScreenScroll>
      <Card>
        <QuestionStem question={round.question} />
      </Card>
      <AnswerChoices
        options={round.question.options}
        chosenIndex={chosenIndex}
        correctIndex={round.correctIndex ?? undefined}
        onChoose={chosenIndex === null ? handleChoose : undefined}
      />
    </ScreenScroll>
  );
}
