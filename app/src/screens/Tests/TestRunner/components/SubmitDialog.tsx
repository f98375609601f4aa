import type { AnswerInput } from '@droplight/core/contract/attempts';
import { formatCount } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { Dialog } from '../../../../components/organisms';
import { countAnswers } from '../countAnswers';

interface SubmitDialogProps {
  answers: AnswerInput[];
  onSubmit: () => void;
  onNavigate: (index: number) => void;
  onClose: () => void;
}

export function SubmitDialog({
  answers,
  onSubmit,
  onNavigate,
  onClose,
}: SubmitDialogProps): ReactElement {
  const { blankCount, flaggedCount } = countAnswers(answers);

  if (blankCount > 0) {
    const firstBlankIndex = answers.findIndex(({ chosenIndex }) => chosenIndex === null);
    return (
      <Dialog
        icon="alert"
        tone="warning"
        title={`${formatCount(blankCount, 'question is', 'questions are')} blank`}
        message="A blank counts as wrong, so a guess can only help."
        actions={[
          { label: 'Go to the first blank', onPress: () => onNavigate(firstBlankIndex) },
          { label: 'Submit anyway', variant: 'outline', onPress: onSubmit },
        ]}
        onClose={onClose}
      />
    );
  }

  const firstFlaggedIndex = answers.findIndex(({ flagged }) => flagged);
  const reviewAction = {
    label: `Review ${flaggedCount} flagged`,
    variant: 'outline',
    onPress: () => onNavigate(firstFlaggedIndex),
  } as const;
  return (
    <Dialog
      icon="clipboard"
      title="Submit your test?"
      message="Every question has an answer. You can't change them after this."
      actions={[
        { label: 'Submit test', onPress: onSubmit },
        ...(flaggedCount > 0 ? [reviewAction] : []),
      ]}
      onClose={onClose}
    />
  );
}
