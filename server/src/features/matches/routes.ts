import { idParamsSchema } from '@droplight/core/contract/common';
import {
  challengeSummarySchema,
  createCodeRequestSchema,
  currentMatchSchema,
  joinMatchRequestSchema,
  leaderboardQuerySchema,
  leaderboardSchema,
  matchReviewSchema,
  matchSchema,
  type Match,
} from '@droplight/core/contract/matches';
import { MINUTE_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import type { App, Feature } from '../../http/feature.ts';
import { requireSession } from '../auth/requireSession.ts';
import { deleteStaleMatchRows } from './deleteStaleRows.ts';
import { hostMatch, joinMatch } from './enterMatch.ts';
import { getChallengeSummary, getLeaderboard } from './getStandings.ts';
import { cancelWaitingMatch, quitMatch } from './leaveMatch.ts';
import { loadActiveMatch, loadMatch } from './loadMatch.ts';
import { requireSeat, type MatchRecord } from './matchRecord.ts';
import { toMatchReview, toMatchView } from './matchViews.ts';
import { MatchHub } from './realtime/matchHub.ts';
import { registerMatchSocket } from './realtime/registerMatchSocket.ts';

function registerReadRoutes(app: App, context: ServerContext): void {
  app.get(
    '/leaderboard',
    { schema: { querystring: leaderboardQuerySchema, response: { 200: leaderboardSchema } } },
    ({ session, query }) => getLeaderboard(context, session.profileId, query),
  );

  app.get(
    '/matches/summary',
    { schema: { response: { 200: challengeSummarySchema } } },
    ({ session }) => getChallengeSummary(context, session.profileId),
  );

  app.get(
    '/matches/current',
    { schema: { response: { 200: currentMatchSchema } } },
    async ({ session: { profileId } }) => {
      const match = await loadActiveMatch(context, profileId);
      return { match: match ? toMatchView(requireSeat(match, profileId)) : null };
    },
  );

  app.get(
    '/matches/:id',
    { schema: { params: idParamsSchema, response: { 200: matchReviewSchema } } },
    async ({ session, params }) =>
      toMatchReview(requireSeat(await loadMatch(context, params.id), session.profileId)),
  );
}

function registerWriteRoutes(app: App, context: ServerContext, hub: MatchHub): void {
  const response = { 200: matchSchema };

  function publishAndView(profileId: string, match: MatchRecord): Match {
    hub.publishMatch(match);
    return toMatchView(requireSeat(match, profileId));
  }

  app.post('/matches/find', { schema: { response } }, async ({ session: { profileId } }) => {
    const match = await hostMatch(context, profileId, { mode: 'ranked', areaCode: null });
    return publishAndView(profileId, match);
  });

  app.post(
    '/matches/code',
    { schema: { body: createCodeRequestSchema, response } },
    async ({ session: { profileId }, body }) => {
      const areaCode = body?.areaCode ?? null;
      const match = await hostMatch(context, profileId, { mode: 'friend', areaCode });
      return publishAndView(profileId, match);
    },
  );

  app.post(
    '/matches/join',
    { schema: { body: joinMatchRequestSchema, response } },
    async ({ session: { profileId }, body }) =>
      publishAndView(profileId, await joinMatch(context, profileId, body.code)),
  );

  app.post(
    '/matches/cancel',
    { schema: { response: { 200: currentMatchSchema } } },
    async ({ session: { profileId } }) => {
      const match = await cancelWaitingMatch(context, profileId);
      return { match: match ? publishAndView(profileId, match) : null };
    },
  );

  app.post(
    '/matches/:id/quit',
    { schema: { params: idParamsSchema, response } },
    async ({ session: { profileId }, params }) =>
      publishAndView(profileId, await quitMatch(context, profileId, params.id)),
  );
}

export const matchesFeature: Feature = {
  // The socket authenticates with its first message, and shares its hub with the write routes.
  async registerPublicRoutes(app, context) {
    const hub = new MatchHub(context);
    await registerMatchSocket(app, context, hub);
    await app.register(async (learnerScope: App) => {
      requireSession(learnerScope, context);
      registerWriteRoutes(learnerScope, context, hub);
    });
  },

  registerLearnerRoutes: registerReadRoutes,

  periodicTasks: [
    { name: 'deleteStaleMatchRows', intervalMs: MINUTE_MS, run: deleteStaleMatchRows },
  ],
};
