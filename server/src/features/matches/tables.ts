import type { MatchMode } from '@droplight/core/contract/matches';
import type {
  MatchEndReason,
  MatchPhase,
  MatchState,
  MatchStatus,
  Seat,
  SeatPair,
} from '@droplight/core/rules/matchState';
import { INITIAL_ELO } from '@droplight/core/rules/rating';
import { isNotNull, sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAreaCodeColumn, createTimestampColumn } from '../../database/columns.ts';
import { sessions } from '../auth/tables.ts';
import { createOwnerColumn, profiles } from '../profiles/tables.ts';

/** Created when a learner first enters a match. Only ranked results change it. */
export const ratings = pgTable(
  'ratings',
  {
    profileId: createOwnerColumn().primaryKey(),
    elo: integer().notNull().default(INITIAL_ELO),
    bestElo: integer().notNull().default(INITIAL_ELO),
    matches: integer().notNull().default(0),
    wins: integer().notNull().default(0),
  },
  (table) => [
    index('ratings_leaderboard_index')
      .on(table.elo, table.profileId)
      .where(sql`matches > 0`),
  ],
);

/** Ranked players per rating, so that a rank is a short sum. Triggers on `ratings` maintain it. */
export const ratingCounts = pgTable('rating_counts', {
  elo: integer().primaryKey(),
  playerCount: integer().notNull(),
});

/** A search is a waiting ranked match. The host has seat 0 and the guest seat 1. */
export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    mode: text().$type<MatchMode>().notNull(),
    code: text(),
    areaCode: createAreaCodeColumn(),
    hostId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    guestId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    hostElo: integer().notNull(),
    guestElo: integer().notNull().default(INITIAL_ELO),
    revisionIds: uuid().array().notNull().default([]),
    status: text().$type<MatchStatus>().notNull().default('waiting'),
    phase: text().$type<MatchPhase>(),
    deadlineAt: createTimestampColumn().notNull(),
    closedRoundCount: smallint().notNull().default(0),
    choices: jsonb().$type<MatchState['choices']>().notNull().default([{}, {}]),
    scores: smallint().array().$type<SeatPair<number>>().notNull().default([0, 0]),
    winnerSeat: smallint().$type<Seat>(),
    eloDelta: smallint().array().$type<SeatPair<number>>().notNull().default([0, 0]),
    endReason: text().$type<MatchEndReason>(),
    createdAt: createTimestampColumn().notNull(),
    /** Set when the match is finished or cancelled. */
    finishedAt: createTimestampColumn(),
    /** For optimistic concurrency: every write requires the version that it read. */
    version: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.hostId, table.finishedAt),
    index().on(table.guestId, table.finishedAt),
    uniqueIndex('matches_code_unique').on(table.code).where(isNotNull(table.code)),
    index('matches_active_index')
      .on(table.status, table.deadlineAt)
      .where(sql`status in ('waiting', 'live')`),
    index('matches_unplayed_index')
      .on(table.createdAt)
      .where(sql`end_reason in ('expired', 'withdrawn')`),
  ],
);

/** The primary key admits one search, code or live match per learner. */
export const activePlayers = pgTable(
  'active_players',
  {
    profileId: createOwnerColumn().primaryKey(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.matchId)],
);

/** Each learner's newest socket. */
export const matchConnections = pgTable(
  'match_connections',
  {
    profileId: createOwnerColumn().primaryKey(),
    connectionId: uuid().notNull(),
    /** Null once the session has ended, which revokes the socket. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    processId: uuid().notNull(),
    disconnectedAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.sessionId),
    index().on(table.disconnectedAt).where(isNotNull(table.disconnectedAt)),
  ],
);

/** One row per running server process. `renewedAt` is on the database's clock. */
export const processLeases = pgTable('process_leases', {
  processId: uuid().primaryKey(),
  renewedAt: createTimestampColumn().notNull().defaultNow(),
});
