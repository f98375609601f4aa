import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Button } from '../../../components/atoms';
import { MessageStrip } from '../../../components/molecules';
import { selectIsOnline } from '../../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSocketStatus, socketStatusChanged } from '../../../store/match/matchSlice';

interface SocketStatusStripProps extends Pick<ViewProps, 'style'> {
  /** What a disconnection means on this screen. */
  hint: string;
}

/** Renders nothing while the match socket is healthy. */
export function SocketStatusStrip({ hint, style }: SocketStatusStripProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const status = useAppSelector(selectSocketStatus);
  if (isOnline && (status === 'idle' || status === 'connected')) return null;

  return (
    <View style={style}>
      {status === 'replaced' ? (
        <MessageStrip message="This match is open on another device.">
          <Button
            label="Play here"
            variant="strong"
            onPress={() => dispatch(socketStatusChanged('reconnecting'))}
          />
        </MessageStrip>
      ) : (
        <MessageStrip tone="warning" icon="offline" message={`Reconnecting… ${hint}`} />
      )}
    </View>
  );
}
