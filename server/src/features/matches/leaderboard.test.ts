import { beforeEach, expect, test } from 'vitest';
import { completeRankedMatch } from '../../../../dev/seed/completeRankedMatch.ts';
import { insertRankedPlayers, setRating } from '../../../../dev/seed/ratings.ts';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();

beforeEach(() => server.queryRows('delete from ratings'));

async function createRankedLearner(elo) {
  const learner = await server.signUpLearner();
  await setRating(server.context, learner.profileId, { elo, matches: 1 });
  return learner;
}

const getLeaderboard = async (learner, query = 'view=global') =>
  (await learner.get(`/leaderboard?${query}`)).body;

test('equal ratings share a rank', async () => {
  const [learner] = await Promise.all([1200, 1100, 1100, 900].map(createRankedLearner));

  const { entries } = await getLeaderboard(learner);

  expect(entries.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test('a learner in the top 100 appears once', async () => {
  const leaderboard = await getLeaderboard(await createRankedLearner(1000));

  expect(leaderboard).toMatchObject({ entries: [{ isOwn: true }], ownEntry: null });
});

test('a learner outside the top 100 gets their own row', async () => {
  await insertRankedPlayers(server.context, 150);

  const { entries, ownEntry, playerCount } = await getLeaderboard(await createRankedLearner(1));

  expect([entries.length, ownEntry.rank, playerCount]).toEqual([100, 151, 151]);
});

test('a learner is unranked before a first ranked match', async () => {
  const learner = await server.signUpLearner();
  await learner.post('/matches/find');

  expect(await getLeaderboard(learner)).toMatchObject({
    playerCount: 0,
    entries: [],
    ownEntry: { rank: null, elo: 1000, tier: 'bronze' },
  });
});

test("the tier view ranks only the learner's tier", async () => {
  const [learner] = await Promise.all([1100, 1099, 1299, 1300].map(createRankedLearner));

  expect(await getLeaderboard(learner, 'view=tier')).toMatchObject({
    tier: 'silver',
    entries: [
      { rank: 1, elo: 1299 },
      { rank: 2, elo: 1100 },
    ],
  });
});

test("another tier's view has no own row", async () => {
  const [learner] = await Promise.all([1000, 1700].map(createRankedLearner));

  expect(await getLeaderboard(learner, 'view=tier&tier=master_tech')).toMatchObject({
    entries: [{ elo: 1700 }],
    ownEntry: null,
  });
});

test('a deleted account no longer counts toward ranks', async () => {
  const [learner, leader] = await Promise.all([1000, 1200].map(createRankedLearner));

  await leader.delete('/account');

  expect((await learner.get('/matches/summary')).body.rating.rank).toBe(1);
});

test('the count table agrees with the ratings after parallel results', async () => {
  const pairs = await Promise.all(
    Array.from({ length: 6 }, () => Promise.all([1016, 984].map(createRankedLearner))),
  );

  await Promise.all(
    pairs.map((pair, index) =>
      completeRankedMatch(
        server.context,
        pair.map(({ profileId }) => profileId),
        [index, 3],
      ),
    ),
  );

  expect(
    await server.queryRows(
      'select elo, player_count from rating_counts where player_count <> 0 order by elo',
    ),
  ).toEqual(
    await server.queryRows(
      'select elo, count(*)::int as player_count from ratings group by elo order by elo',
    ),
  );
});

test('entries hold no id or address', async () => {
  const learner = await createRankedLearner(1000);

  const text = JSON.stringify(await getLeaderboard(learner));

  expect(text).not.toContain(learner.profileId);
  expect(text).not.toContain(learner.email);
});

test('the summary lists finished matches in either seat, newest first', async () => {
  const [learner, rival] = await Promise.all([1000, 1000].map(createRankedLearner));
  const playerIds = [learner.profileId, rival.profileId];
  const firstId = await completeRankedMatch(server.context, playerIds, [5, 4]);
  const secondId = await completeRankedMatch(server.context, playerIds.toReversed(), [5, 4]);

  const { recentMatches } = (await learner.get('/matches/summary')).body;

  expect(recentMatches.map(({ id }) => id)).toEqual([secondId, firstId]);
});

test('an unknown view is refused', async () => {
  const learner = await server.signUpLearner();

  expect((await learner.get('/leaderboard?view=weekly')).status).toBe(400);
});
