import type { Match } from '@droplight/core/contract/matches';
import {
  getMaxEloGap,
  SEARCH_TIMEOUT_MS,
  SEARCH_WIDENING_MS,
} from '@droplight/core/rules/matchmaking';
import type { ReactElement } from 'react';
import { MessageStrip } from '../../../../components/molecules';
import { useRemainingMs } from '../../../../hooks/useRemainingMs';
import { getOpponent } from '../../matchOutcome';
import { CodeCard } from './CodeCard';
import { WaitingStatus } from './WaitingStatus';

export function LobbyWaiting({ match }: { match: Match }): ReactElement {
  const remainingMs = useRemainingMs(match.deadlineAt);
  const opponentName = getOpponent(match).displayName;

  if (opponentName !== null) {
    return (
      <WaitingStatus
        icon="users"
        title={`Waiting for ${opponentName}`}
        message="Play starts when you both have Droplight open."
        remainingMs={remainingMs}
      />
    );
  }

  if (match.code !== null) {
    return (
      <>
        <WaitingStatus
          icon="users"
          title="Send this code to a friend"
          message="You can leave the app to send it."
          remainingMs={remainingMs}
        />
        <CodeCard code={match.code} />
      </>
    );
  }

  const elapsedMs = SEARCH_TIMEOUT_MS - remainingMs;
  const maxGap = getMaxEloGap(elapsedMs);
  const { elo } = match.players[match.seat];
  return (
    <>
      <WaitingStatus
        icon="search"
        title={elapsedMs < SEARCH_WIDENING_MS ? 'Finding an opponent' : 'Widening the search'}
        message={`Looking for a tech rated ${elo - maxGap}–${elo + maxGap}.`}
        remainingMs={remainingMs}
      />
      <MessageStrip message="Each right answer is one point. Speed doesn't count, and your first tap is final." />
    </>
  );
}
