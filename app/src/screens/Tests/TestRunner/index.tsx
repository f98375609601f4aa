import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ScreenLayout } from '../../../components/templates';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { ScreenProps } from '../../../navigation/routes';
import { goToQuestion, updateCurrentAnswer } from '../../../store/attempts/answerThunks';
import { hasKey, type AnswerDraft } from '../../../store/attempts/attemptsSlice';
import { abandonAttempt, submitAttempt } from '../../../store/attempts/finishThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LeaveDialog } from './components/LeaveDialog';
import { QuestionGridSheet } from './components/QuestionGridSheet';
import { QuestionPage } from './components/QuestionPage';
import { RunnerControls } from './components/RunnerControls';
import { RunnerHeader } from './components/RunnerHeader';
import { SubmitDialog } from './components/SubmitDialog';
import { countAnswers } from './countAnswers';

export function TestRunnerScreen({
  navigation,
  route,
}: ScreenProps<'TestRunner'>): ReactElement | null {
  const { attemptId } = route.params;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const attempt = useAppSelector((state) => state.attempts[attemptId]);
  const [overlay, setOverlay] = useState<'grid' | 'submit' | 'leave' | null>(null);

  useAndroidBack(isFocused ? () => setOverlay('leave') : undefined);

  // The attempt leaves the store when the learner submits it and when its time runs out.
  const isSubmitted = attempt === undefined && isFocused;
  useEffect(() => {
    if (isSubmitted) navigation.replace('Results', { attemptId });
  }, [attemptId, isSubmitted, navigation]);

  const question = attempt?.questions[attempt.currentIndex];
  const answer = attempt?.answers[attempt.currentIndex];
  if (!attempt || !question || !answer) return null;

  const { blankCount, flaggedCount } = countAnswers(attempt.answers);
  const needsConfirmation = attempt.kind === 'full' || blankCount + flaggedCount > 0;
  const canCheck = hasKey(question) && answer.chosenIndex !== null && !answer.isChecked;

  const closeOverlay = (): void => setOverlay(null);
  const handleUpdate = (update: Partial<AnswerDraft>): void =>
    dispatch(updateCurrentAnswer(attemptId, update));
  const handleSubmit = (): void => void dispatch(submitAttempt(attemptId));

  function handleNavigate(index: number): void {
    closeOverlay();
    dispatch(goToQuestion(attemptId, index));
  }

  function handleLeave(): void {
    closeOverlay();
    navigation.goBack();
  }

  function handleQuit(): void {
    handleLeave();
    dispatch(abandonAttempt(attemptId));
  }

  return (
    <ScreenLayout
      header={
        <RunnerHeader
          attempt={attempt}
          isFlagged={answer.flagged}
          onToggleFlag={() => handleUpdate({ flagged: !answer.flagged })}
          onOpenGrid={() => setOverlay('grid')}
          onLeave={() => setOverlay('leave')}
        />
      }
      footer={
        <RunnerControls
          currentIndex={attempt.currentIndex}
          questionCount={attempt.questions.length}
          isComplete={blankCount === 0}
          onNavigate={handleNavigate}
          onCheck={canCheck ? () => handleUpdate({ isChecked: true }) : undefined}
          onSubmit={needsConfirmation ? () => setOverlay('submit') : handleSubmit}
        />
      }
    >
      <QuestionPage key={question.id} question={question} answer={answer} onUpdate={handleUpdate} />
      {overlay === 'grid' && (
        <QuestionGridSheet attempt={attempt} onPick={handleNavigate} onClose={closeOverlay} />
      )}
      {overlay === 'submit' && (
        <SubmitDialog
          answers={attempt.answers}
          onSubmit={handleSubmit}
          onNavigate={handleNavigate}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'leave' && (
        <LeaveDialog
          isTimed={attempt.kind === 'full'}
          onLeave={handleLeave}
          onQuit={handleQuit}
          onClose={closeOverlay}
        />
      )}
    </ScreenLayout>
  );
}
