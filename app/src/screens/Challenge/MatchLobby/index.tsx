import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/atoms';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { MODE_LABELS } from '../../../formatting/matches';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMatch } from '../../../store/match/matchSlice';
import { leaveLobby } from '../../../store/match/matchThunks';
import { NewMatchButton } from '../components/NewMatchButton';
import { SocketStatusStrip } from '../components/SocketStatusStrip';
import { LobbyEnded } from './components/LobbyEnded';
import { LobbyWaiting } from './components/LobbyWaiting';

export function MatchLobbyScreen({ navigation }: ScreenProps<'MatchLobby'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const match = useAppSelector(selectMatch);

  // This also covers Android's back button and the iOS back gesture.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(leaveLobby())),
    [dispatch, navigation],
  );

  if (match?.status !== 'waiting' && match?.status !== 'cancelled') return null;
  const { mode, areaCode } = match;
  const isWaiting = match.status === 'waiting';

  return (
    <ScreenLayout
      header={<TitleBar title={MODE_LABELS[mode]} onBack={navigation.goBack} />}
      footer={
        isWaiting ? (
          <>
            <SocketStatusStrip hint="Play can't start until you're back." />
            <Button label="Cancel" variant="neutral" onPress={navigation.goBack} />
          </>
        ) : (
          <NewMatchButton
            mode={mode}
            areaCode={areaCode}
            label={mode === 'ranked' ? 'Search again' : 'Get a new code'}
          />
        )
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        {isWaiting ? <LobbyWaiting match={match} /> : <LobbyEnded match={match} />}
      </ScreenScroll>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
