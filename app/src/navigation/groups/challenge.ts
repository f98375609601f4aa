import type { ScreenGroup } from '../routes';

export type ChallengeRoutes = {
  Leaderboard: undefined;
};

// PLACEHOLDER
export const CHALLENGE_SCREENS: ScreenGroup<ChallengeRoutes> = {
  Leaderboard: () => null,
};
