import { ROUND_COUNT } from '@droplight/core/rules/matchState';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/atoms';
import { TitleBar } from '../../../components/molecules';
import { ScreenLayout } from '../../../components/templates';
import { MODE_LABELS } from '../../../formatting/matches';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { matchDismissed, selectMatch, selectSocketStatus } from '../../../store/match/matchSlice';
import { CONTENT_COLUMN, GUTTER } from '../../../theme';
import { SocketStatusStrip } from '../components/SocketStatusStrip';
import { MatchIntro } from './components/MatchIntro';
import { QuitDialog } from './components/QuitDialog';
import { RoundQuestion } from './components/RoundQuestion';
import { RoundStrip } from './components/RoundStrip';
import { Scoreboard } from './components/Scoreboard';

export function LiveMatchScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const match = useAppSelector(selectMatch);
  const isOnOtherDevice = useAppSelector(selectSocketStatus) === 'replaced';
  const [isQuitOpen, setIsQuitOpen] = useState(false);
  const isLive = match?.status === 'live';

  function handleLeave(): void {
    if (isOnOtherDevice) dispatch(matchDismissed());
    else setIsQuitOpen(true);
  }

  usePreventRemove(isLive, handleLeave);
  if (!isLive) return null;

  const { round } = match;
  const title = round ? `Question ${round.index + 1} of ${ROUND_COUNT}` : MODE_LABELS[match.mode];
  return (
    <ScreenLayout
      header={
        <TitleBar title={title} closeLabel="Leave match" onBack={handleLeave}>
          {round && (
            <Column gap={10} style={styles.status}>
              <Scoreboard match={match} />
              <RoundStrip round={round} deadlineAt={match.deadlineAt} />
            </Column>
          )}
        </TitleBar>
      }
    >
      {round ? (
        <RoundQuestion key={round.index} matchId={match.id} round={round} />
      ) : (
        <MatchIntro match={match} />
      )}
      <SocketStatusStrip hint="You forfeit after 30 seconds away." style={styles.socketStatus} />
      {isQuitOpen && <QuitDialog match={match} onClose={() => setIsQuitOpen(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  socketStatus: { ...CONTENT_COLUMN, paddingVertical: 10, paddingHorizontal: GUTTER },
});
