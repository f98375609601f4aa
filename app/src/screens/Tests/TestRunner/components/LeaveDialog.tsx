import type { ReactElement } from 'react';
import { Dialog } from '../../../../components/organisms';
import { usePlan } from '../../../../hooks/usePlan';

interface LeaveDialogProps {
  isTimed: boolean;
  onLeave: () => void;
  onQuit: () => void;
  onClose: () => void;
}

export function LeaveDialog({ isTimed, onLeave, onQuit, onClose }: LeaveDialogProps): ReactElement {
  const isFreeTest = usePlan() === 'free' && isTimed;
  const leaveEffect = isTimed
    ? 'Your answers are saved, but the clock keeps running.'
    : 'Your answers are saved for later.';
  const quitEffect = isFreeTest
    ? "Quitting gives no score and doesn't return the free test."
    : 'Quitting gives no score.';
  return (
    <Dialog
      icon={isTimed ? 'clock' : 'bookmark'}
      title="Leave this test?"
      message={`${leaveEffect} ${quitEffect}`}
      actions={[
        { label: 'Finish later', onPress: onLeave },
        { label: 'Quit test', variant: 'danger', onPress: onQuit },
      ]}
      dismissLabel="Keep going"
      onClose={onClose}
    />
  );
}
