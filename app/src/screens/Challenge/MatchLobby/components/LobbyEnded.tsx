import type { Match } from '@droplight/core/contract/matches';
import type { ReactElement } from 'react';
import { EmptyState, MenuRow } from '../../../../components/molecules';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { getOpponent } from '../../matchOutcome';

function describeEnd(match: Match): { title: string; message: string } {
  const opponentName = getOpponent(match).displayName;
  if (match.endReason !== 'expired')
    return { title: 'Match canceled', message: 'It ended before any question was scored.' };
  if (match.mode === 'ranked')
    return { title: 'No opponent right now', message: 'Nobody near your rating is searching.' };
  return {
    title: 'The code expired',
    message: opponentName ? `You and ${opponentName} missed each other.` : 'Nobody joined in time.',
  };
}

export function LobbyEnded({ match }: { match: Match }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <>
      <EmptyState icon="clock" tone="warning" {...describeEnd(match)} />
      {match.mode === 'ranked' && (
        <MenuRow
          icon="users"
          tone="A1"
          title="Challenge a friend"
          detail="Send them a code"
          onPress={() => navigation.replace('CreateCode')}
        />
      )}
      <MenuRow
        icon="clipboard"
        tone="soft"
        title="Take a warm-up"
        detail="Five questions, no timer"
        onPress={() => navigation.popTo('Tabs', { screen: 'Tests' })}
      />
    </>
  );
}
