import type { ReactElement } from 'react';
import { Button } from '../../../components/atoms';
import { MessageStrip } from '../../../components/molecules';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSocketStatus, socketStatusChanged } from '../../../store/match/matchSlice';

/** Renders nothing while the match socket is healthy. */
export function SocketStatusStrip({ hint }: { hint: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(selectSocketStatus);

  if (status === 'replaced') {
    return (
      <MessageStrip message="This match is open on another device.">
        <Button
          label="Play here"
          variant="strong"
          onPress={() => dispatch(socketStatusChanged('reconnecting'))}
        />
      </MessageStrip>
    );
  }
  if (isOnline && status !== 'reconnecting') return null;
  return <MessageStrip tone="warning" icon="offline" message={`Reconnecting… ${hint}`} />;
}
