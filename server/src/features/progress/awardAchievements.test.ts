import { randomUUID } from 'node:crypto';
import { AREA_CODES } from '@droplight/core/rules/areas';
import { DAY_MS } from '@droplight/core/rules/time';
import { expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { startTestServer } from '../../../test/harness.ts';
import { recordReviews } from '../flashcards/recordReviews.ts';
import { matches } from '../matches/tables.ts';
import { scenarioRuns } from '../scenarios/tables.ts';
import { recordActivity } from './recordActivity.ts';

const server = await startTestServer();
const { context } = server;
const bank = await context.content.getBank(context.db, 'A5');

const createItems = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

async function completeTests(profileId, kind, accuracy, areaCodes = ['A5']) {
  for (const areaCode of areaCodes)
    await completeTest(context, profileId, { areaCode, kind }, { accuracy });
}

function completeWarmups(profileId, warmupCount, accuracy) {
  return completeTests(profileId, 'warmup', accuracy, Array(warmupCount).fill('A5'));
}

/** The streak ended a week ago, so only the best streak reflects it. */
function recordPastStreak(profileId, dayCount) {
  const nowMs = context.clock.now().getTime();
  const activities = createItems(dayCount, (index) => ({
    occurredAt: new Date(nowMs - (index + 7) * DAY_MS),
    timeZone: 'UTC',
  }));
  return recordActivity(context.db, profileId, activities);
}

function reviewCards(profileId, reviewCount) {
  const [card] = bank.flashcards;
  const events = createItems(reviewCount, () => ({
    id: randomUUID(),
    flashcardId: card.itemId,
    revisionId: card.revisionId,
    quizRevisionId: bank.questionsByKey.get(card.content.quizQuestionId).revisionId,
    chosenIndex: 0,
    reviewedAt: context.clock.now().toISOString(),
    timeZone: 'UTC',
  }));
  return recordReviews(context, profileId, events);
}

function insertRuns(profileId, runCount, fields) {
  const [{ itemId: scenarioId, revisionId }] = bank.scenarios;
  const now = context.clock.now();
  const run = { profileId, scenarioId, revisionId, createdAt: now, submittedAt: now };
  const runs = createItems(runCount, () => ({
    ...run,
    id: randomUUID(),
    status: 'graded',
    ...fields,
  }));
  return context.db.insert(scenarioRuns).values(runs);
}

function insertMatches(matchCount, fields) {
  const now = context.clock.now();
  const match = { mode: 'friend', status: 'finished', endReason: 'completed', ...fields };
  const rows = createItems(matchCount, () => ({
    ...match,
    hostElo: 1000,
    createdAt: now,
    deadlineAt: now,
  }));
  return context.db.insert(matches).values(rows);
}

const QUALIFYING_ACTIONS = {
  first_test: (id) => completeWarmups(id, 1, 0),
  perfect_warmup: (id) => completeWarmups(id, 1, 1),
  tests_25: (id) => completeWarmups(id, 25, 0),
  all_areas: (id) => completeTests(id, 'warmup', 0, AREA_CODES),
  answers_100: (id) => completeWarmups(id, 20, 1),
  answers_1000: (id) => completeWarmups(id, 200, 1),
  first_full_test: (id) => completeTests(id, 'full', 0),
  first_pass: (id) => completeTests(id, 'full', 0.7, ['A6']),
  score_90: (id) => completeTests(id, 'full', 0.9, ['A6']),
  all_passed: (id) => completeTests(id, 'full', 0.8, AREA_CODES),
  streak_3: (id) => recordPastStreak(id, 3),
  streak_7: (id) => recordPastStreak(id, 7),
  streak_30: (id) => recordPastStreak(id, 30),
  reviews_10: (id) => reviewCards(id, 10),
  reviews_250: (id) => reviewCards(id, 250),
  first_case: (id) => insertRuns(id, 1, { grade: 40 }),
  cases_10: (id) => insertRuns(id, 10, { grade: 40 }),
  grade_90: (id) => insertRuns(id, 1, { grade: 90 }),
  first_match: (id) => insertMatches(1, { hostId: id, winnerSeat: null }),
  wins_5: (id) => insertMatches(5, { guestId: id, winnerSeat: 1 }),
};

const NON_QUALIFYING_ACTIONS = [
  ['perfect_warmup', 'a warm-up with one miss', (id) => completeWarmups(id, 1, 0.8)],
  ['first_pass', 'a passed warm-up', (id) => completeWarmups(id, 1, 1)],
  ['first_pass', 'a failed full test', (id) => completeTests(id, 'full', 0.68, ['A6'])],
  [
    'first_case',
    'an open run',
    (id) => insertRuns(id, 1, { status: 'in_progress', submittedAt: null }),
  ],
  [
    'first_match',
    'quitting',
    (id) => insertMatches(1, { hostId: id, winnerSeat: 1, endReason: 'quit' }),
  ],
  ['wins_5', 'five losses', (id) => insertMatches(5, { guestId: id, winnerSeat: 0 })],
];

const listAchievements = async (learner) => (await learner.get('/progress')).body.achievements;
const getAchievement = async (learner, achievementId) =>
  (await listAchievements(learner)).find(({ id }) => id === achievementId);

test('a new learner has every achievement, unearned', async () => {
  const expected = Object.keys(QUALIFYING_ACTIONS).map((id) => ({
    id,
    currentCount: 0,
    earnedAt: null,
  }));
  expect(await listAchievements(await server.signUpLearner())).toMatchObject(expected);
});

test.each(Object.entries(QUALIFYING_ACTIONS))('%s is earned at its goal', async (id, runAction) => {
  const learner = await server.signUpLearner();
  await runAction(learner.profileId);
  expect((await getAchievement(learner, id)).earnedAt).not.toBeNull();
});

test.each(NON_QUALIFYING_ACTIONS)('%s is not earned by %s', async (id, _name, runAction) => {
  const learner = await server.signUpLearner();
  await runAction(learner.profileId);
  expect((await getAchievement(learner, id)).earnedAt).toBeNull();
});

test('an unearned achievement reports its progress', async () => {
  const learner = await server.signUpLearner();
  await reviewCards(learner.profileId, 4);
  expect(await getAchievement(learner, 'reviews_10')).toMatchObject({
    currentCount: 4,
    goalCount: 10,
  });
});

test('concurrent and later reads report one award time', async () => {
  const learner = await server.signUpLearner();
  await completeWarmups(learner.profileId, 1, 0);

  const reads = await Promise.all(createItems(4, () => getAchievement(learner, 'first_test')));
  server.clock.advance(DAY_MS);
  reads.push(await getAchievement(learner, 'first_test'));

  expect(new Set(reads.map(({ earnedAt }) => earnedAt)).size).toBe(1);
});

test('an achievement is not withdrawn when its source rows are gone', async () => {
  const learner = await server.signUpLearner();
  await completeWarmups(learner.profileId, 1, 0);
  const expected = await getAchievement(learner, 'first_test');

  await server.queryRows('delete from attempts where profile_id = $1', [learner.profileId]);

  expect(await getAchievement(learner, 'first_test')).toEqual(expected);
});
