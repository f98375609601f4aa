import { CreateCodeScreen } from '../../screens/Challenge/CreateCode';
import { EnterCodeScreen } from '../../screens/Challenge/EnterCode';
import { LeaderboardScreen } from '../../screens/Challenge/Leaderboard';
import { LiveMatchScreen } from '../../screens/Challenge/LiveMatch';
import { MatchLobbyScreen } from '../../screens/Challenge/MatchLobby';
import { MatchResultScreen } from '../../screens/Challenge/MatchResult';
import type { ScreenGroup } from '../routes';

export type ChallengeRoutes = {
  CreateCode: undefined;
  EnterCode: undefined;
  MatchLobby: undefined;
  LiveMatch: undefined;
  MatchResult: { matchId: string };
  Leaderboard: undefined;
};

export const CHALLENGE_SCREENS: ScreenGroup<ChallengeRoutes> = {
  CreateCode: CreateCodeScreen,
  EnterCode: EnterCodeScreen,
  MatchLobby: MatchLobbyScreen,
  LiveMatch: LiveMatchScreen,
  MatchResult: MatchResultScreen,
  Leaderboard: LeaderboardScreen,
};
