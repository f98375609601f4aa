import { z } from 'zod';
import { getMatchCodeError, normalizeMatchCode } from '../rules/matchCodes.ts';
import {
  MATCH_END_REASONS,
  MATCH_PHASES,
  MATCH_STATUSES,
  ROUND_COUNT,
} from '../rules/matchState.ts';
import { TIERS } from '../rules/rating.ts';
import {
  areaCodeSchema,
  countSchema,
  createRefinement,
  optionIndexSchema,
  timestampSchema,
  uuidSchema,
} from './common.ts';
import { questionPromptSchema, questionSchema } from './questions.ts';

const seatSchema = z.literal([0, 1]);
const tierSchema = z.enum(TIERS);
const roundIndexSchema = countSchema.max(ROUND_COUNT - 1);

function createSeatPairSchema<Item extends z.ZodType>(item: Item): z.ZodTuple<[Item, Item], null> {
  return z.tuple([item, item]);
}

const matchPlayerSchema = z.object({
  displayName: z.string().nullable().describe('Null for an empty seat or a deleted account.'),
  elo: z.int().describe('The rating before the match.'),
  isConnected: z.boolean(),
  hasAnswered: z.boolean().describe('Whether the player has answered the open round.'),
  results: z.array(z.boolean()).describe('Whether each closed round was answered correctly.'),
});

const matchRoundSchema = z.object({
  index: roundIndexSchema,
  question: questionPromptSchema,
  chosenIndex: optionIndexSchema.nullable(),
  correctIndex: optionIndexSchema.nullable().describe('Null until the round closes.'),
});

/** The whole state of a match, as one player may see it. Pairs are indexed by seat. */
export const matchSchema = z.object({
  id: uuidSchema,
  version: countSchema.describe('Increases with every change.'),
  code: z.string().nullable(),
  mode: z.enum(['ranked', 'friend']),
  areaCode: areaCodeSchema.nullable(),
  status: z.enum(MATCH_STATUSES),
  phase: z.enum(MATCH_PHASES).nullable(),
  deadlineAt: timestampSchema.describe('When the phase ends, or a waiting match expires.'),
  seat: seatSchema.describe("The requester's seat."),
  playerIds: createSeatPairSchema(uuidSchema.nullable()),
  players: createSeatPairSchema(matchPlayerSchema),
  questionIds: z.array(uuidSchema).describe('Only the questions that have been asked.'),
  round: matchRoundSchema.nullable(),
  scores: createSeatPairSchema(countSchema),
  winnerId: uuidSchema.nullable(),
  winnerSeat: seatSchema.nullable(),
  eloDelta: createSeatPairSchema(z.int()),
  endReason: z.enum(MATCH_END_REASONS).nullable(),
  finishedAt: timestampSchema.nullable(),
});

export const matchReviewSchema = matchSchema.extend({
  closedRounds: z.array(
    z.object({ question: questionSchema, chosenIndex: optionIndexSchema.nullable() }),
  ),
});

export const currentMatchSchema = z.object({ match: matchSchema.nullable() });

export const createCodeRequestSchema = z
  .object({ areaCode: areaCodeSchema.nullish().describe('Omit it for all areas.') })
  .nullish();

export const joinMatchRequestSchema = z.object({
  code: z.string().overwrite(normalizeMatchCode).superRefine(createRefinement(getMatchCodeError)),
});

const ratingSchema = z.object({
  elo: z.int(),
  tier: tierSchema,
  matches: countSchema,
  wins: countSchema,
  rank: z.int().nullable().describe('Null before the first ranked match.'),
});

export const challengeSummarySchema = z.object({
  rating: ratingSchema,
  recentMatches: z.array(matchSchema),
});

export const leaderboardQuerySchema = z.object({
  view: z.enum(['global', 'tier']).default('global'),
  tier: tierSchema.optional().describe("For the tier view. Defaults to the requester's tier."),
});

const leaderboardEntrySchema = ratingSchema.extend({
  displayName: z.string(),
  isOwn: z.boolean(),
});

export const leaderboardSchema = z.object({
  tier: tierSchema.nullable().describe('Null in the global view.'),
  playerCount: countSchema,
  entries: z.array(leaderboardEntrySchema).describe('The top 100.'),
  ownEntry: leaderboardEntrySchema
    .nullable()
    .describe('Null if the requester is in `entries` or in another tier.'),
});

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('authenticate'),
    sessionToken: z.string(),
    /** The last match that the client knew, in case it ended while the client was disconnected. */
    matchId: uuidSchema.optional(),
  }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('answer'),
    matchId: uuidSchema,
    roundIndex: roundIndexSchema,
    chosenIndex: optionIndexSchema,
  }),
]);

export type Match = z.infer<typeof matchSchema>;
export type MatchMode = Match['mode'];
export type MatchPlayer = z.infer<typeof matchPlayerSchema>;
export type MatchRound = z.infer<typeof matchRoundSchema>;
export type MatchReview = z.infer<typeof matchReviewSchema>;
export type CurrentMatch = z.infer<typeof currentMatchSchema>;
export type Rating = z.infer<typeof ratingSchema>;
export type ChallengeSummary = z.infer<typeof challengeSummarySchema>;
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type MatchAnswer = Omit<Extract<ClientMessage, { type: 'answer' }>, 'type'>;

export type MatchEventType =
  | 'match.waiting'
  | 'match.found'
  | 'question'
  | 'answer'
  | 'opponent.progress'
  | 'round.closed'
  | 'finished';

export type ServerMessage =
  | { type: 'ready'; match: Match | null; serverTimeMs: number }
  | { type: 'heartbeat'; serverTimeMs: number }
  | { type: MatchEventType; match: Match; serverTimeMs: number };
