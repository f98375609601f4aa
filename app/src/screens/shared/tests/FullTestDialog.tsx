import { countFreeTestsLeft } from '@droplight/core/rules/allowances';
import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { InlineError, MessageStrip } from '../../../components/molecules';
import { Dialog } from '../../../components/organisms';
import { useArea } from '../../../hooks/useAreas';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { toRequestError } from '../../../services/requestError';
import { startFullTest } from '../../../store/attempts/startThunks';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface FullTestDialogProps {
  areaCode: AreaCode;
  freeTestsUsed: number;
  onStarted: (attemptId: string) => void;
  onProRequired: () => void;
  onClose: () => void;
}

export function FullTestDialog({
  areaCode,
  freeTestsUsed,
  onStarted,
  onProRequired,
  onClose,
}: FullTestDialogProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const area = useArea(areaCode);
  const plan = usePlan();

  const isOnline = useAppSelector(selectIsOnline);
  const [mayHaveStarted, setMayHaveStarted] = useState(false);
  const start = useAsyncAction(async () => {
    try {
      onStarted(await dispatch(startFullTest(areaCode)));
    } catch (error) {
      const { code } = toRequestError(error);
      // A lost reply looks the same as a lost request.
      if (isOnline && (code === 'timeout' || code === 'network_error')) setMayHaveStarted(true);
      if (code !== 'pro_required') throw error;
      onProRequired();
    }
  });
  if (!area) return null;

  const freeTestsLeft = countFreeTestsLeft(freeTestsUsed);
  const cost =
    freeTestsLeft === 1
      ? `your last free ${areaCode} full test`
      : `1 of your ${freeTestsLeft} free ${areaCode} full tests`;
  return (
    <Dialog
      icon={areaCode}
      tone={areaCode}
      title={`Start the ${areaCode} full test?`}
      message={`${area.fullTestLength} questions in ${area.timeLimitMin} minutes. The clock doesn't pause, and you see the answers when you finish.`}
      actions={[
        {
          label: start.canRetry ? 'Retry' : 'Start the clock',
          isLoading: start.isPending,
          onPress: () => start.run(),
        },
      ]}
      dismissLabel={start.isPending || mayHaveStarted ? 'Close' : 'Not now'}
      onClose={onClose}
    >
      {mayHaveStarted ? (
        <MessageStrip
          tone="warning"
          message="The clock may already be running. Retry opens that same test."
        />
      ) : (
        plan === 'free' && <MessageStrip tone="warning" message={`This uses ${cost}.`} />
      )}
      {start.error && <InlineError message={start.error.message} />}
    </Dialog>
  );
}
