export const TIERS = ['bronze', 'silver', 'gold', 'platinum', 'master_tech'] as const;
export type Tier = (typeof TIERS)[number];

export const INITIAL_ELO = 1000;
const K_FACTOR = 32;

/** The lowest rating of each tier. Bronze has no lower bound. */
export const TIER_MIN_ELO: Record<Tier, number> = {
  bronze: -Infinity,
  silver: 1100,
  gold: 1300,
  platinum: 1500,
  master_tech: 1700,
};

export function getTier(elo: number): Tier {
  return TIERS.filter((tier) => elo >= TIER_MIN_ELO[tier]).at(-1) ?? 'bronze';
}

export function getNextTier(tier: Tier): Tier | null {
  return TIERS[TIERS.indexOf(tier) + 1] ?? null;
}

/**
 * Returns both players' rating changes. `result` is the first player's: 1 for a win, 0.5 for a
 * draw, 0 for a loss. One delta is rounded and negated, so the sum of ratings is constant.
 */
export function calculateEloDeltas(
  elo: number,
  opponentElo: number,
  result: number,
): [number, number] {
  const expectedResult = 1 / (1 + 10 ** ((opponentElo - elo) / 400));
  const delta = Math.round(K_FACTOR * (result - expectedResult));
  return delta === 0 ? [0, 0] : [delta, -delta];
}
