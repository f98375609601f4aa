import { SEARCH_TIMEOUT_MS, SEARCH_WIDENING_MS } from '@droplight/core/rules/matchmaking';
import { SOCKET_CLOSE_CODES } from '@droplight/core/rules/matchProtocol';
import { cancelMatch } from '@droplight/core/rules/matchState';
import { HOUR_MS } from '@droplight/core/rules/time';
import { loadActiveMatch, loadMatch } from '@droplight/server/features/matches/loadMatch';
import { saveMatchState } from '@droplight/server/features/matches/saveMatchState';
import { hostMatch, joinMatch } from '@droplight/server/features/matches/enterMatch';
import { completeRankedMatch } from '../../dev/seed/completeRankedMatch.ts';
import { createLearner } from '../../dev/seed/createLearner.ts';
import { insertRankedPlayers, setRating } from '../../dev/seed/ratings.ts';
import {
  connectPlayer,
  getWrongIndex,
  readKeys,
  waitForRound,
  waitForStatus,
} from '../../server/test/matchPlayers.ts';
import { getButton, getText, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect } from '../support/fixtures.ts';
import {
  answerRound,
  createCode,
  getGroup,
  getHeading,
  submitCode,
  test,
} from '../support/matchActions.ts';

const RIVAL_PROFILE = { displayName: 'Second Shift Driveline 7' };

async function setDeadline(stack, matchId, remainingMs) {
  const deadlineAt = new Date(stack.clock.now().getTime() + remainingMs);
  await stack.context.pool.query('update matches set deadline_at = $2 where id = $1', [
    matchId,
    deadlineAt,
  ]);
}

/** An audit can take longer than a phase. */
const holdPhase = (stack, matchId) => setDeadline(stack, matchId, HOUR_MS);
const endPhase = (stack, matchId) => setDeadline(stack, matchId, 0);

/** Starts a friend match against a socket client, and holds it in the countdown. */
async function startFriendMatch(page, stack) {
  const rival = await connectPlayer(await createLearner(stack.context, RIVAL_PROFILE), stack.url);
  await joinMatch(stack.context, rival.profileId, await createCode(page));
  const { id } = await waitForStatus(rival, 'live');
  await holdPhase(stack, id);
  return { id, rival, keys: await readKeys(stack, id) };
}

async function openRound(stack, { id, rival }, roundIndex) {
  await endPhase(stack, id);
  await waitForRound(rival, roundIndex);
  await holdPhase(stack, id);
}

test.describe('from an empty hub', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openTab(page, 'Challenge');
    await expect(getHeading(page, 'Find your first opponent.')).toBeVisible();
  });

  test('challenges are unavailable offline', async ({ page }) => {
    await auditScreen(page, 'hub-empty');

    await page.context().setOffline(true);

    await expect(getText(page, "You're offline")).toBeVisible();
    await expect(getButton(page, 'Find Match')).toBeDisabled();
    await auditScreen(page, 'hub-offline');
  });

  test('a search widens, then ends with a next step', async ({ page, stack }) => {
    await tapButton(page, 'Find Match');
    await expect(getText(page, 'Looking for a tech rated 900–1100.')).toBeVisible();

    stack.clock.advance(SEARCH_WIDENING_MS);
    await expect(getText(page, 'Looking for a tech rated 700–1300.')).toBeVisible();
    await auditScreen(page, 'lobby-search');

    stack.clock.advance(SEARCH_TIMEOUT_MS);
    await expect(getButton(page, 'Search again')).toBeVisible();
    await auditScreen(page, 'lobby-ended');
  });

  test('a host copies the code, then cancels it', async ({ page, stack, learner }) => {
    await page.context().grantPermissions(['clipboard-read']);
    await tapButton(page, /^Create Code/);
    await auditScreen(page, 'create-code');
    await tapButton(page, 'Back');
    const code = await createCode(page);
    await auditScreen(page, 'lobby-code');

    await tapButton(page, 'Copy');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);

    await tapButton(page, 'Cancel');
    await expect(getButton(page, 'Find Match')).toBeVisible();
    await expect.poll(() => loadActiveMatch(stack.context, learner.profileId)).toBeUndefined();
  });

  test('a guest corrects a wrong code and waits for an absent host', async ({ page, stack }) => {
    const host = await createLearner(stack.context, RIVAL_PROFILE);
    const { code } = await hostMatch(stack.context, host.profileId, {
      mode: 'friend',
      areaCode: null,
    });
    await tapButton(page, /^Enter Code/);

    await submitCode(page, 'zzzzzz');
    await expect(getText(page, /^No match has that code/)).toBeVisible();
    await auditScreen(page, 'enter-code');

    await submitCode(page, code);
    await expect(getText(page, /^Waiting for Second Shift/)).toBeVisible();
    await auditScreen(page, 'lobby-guest');
  });

  test("a round shows the opponent's progress, then the answer", async ({ page, stack }) => {
    const game = await startFriendMatch(page, stack);
    const { id, rival, keys } = game;
    await expect(getHeading(page, 'Get ready')).toBeVisible();
    await auditScreen(page, 'live-intro');

    await openRound(stack, game, 0);
    rival.client.sendAnswer(0, keys[0]);
    await expect(getGroup(page, /^Second Shift.*0 points, Answered/)).toBeVisible();
    await auditScreen(page, 'live-question');

    await Promise.all([
      answerRound(page, 0, getWrongIndex(keys[0])),
      waitForRound(rival, 0, 'reveal').then(() => holdPhase(stack, id)),
    ]);
    await expect(page.getByRole('radio').nth(keys[0])).toHaveAccessibleName(/Correct answer$/);
    await auditScreen(page, 'live-reveal');
  });

  test('an answer chosen offline is sent on reconnect', async ({ page, stack }) => {
    const game = await startFriendMatch(page, stack);
    await openRound(stack, game, 0);
    await expect(getHeading(page, 'Question 1 of 10')).toBeVisible();
    await page.context().setOffline(true);
    await expect(getText(page, /^Reconnecting/)).toBeVisible();
    await answerRound(page, 0, game.keys[0]);
    await auditScreen(page, 'live-reconnecting');

    await page.context().setOffline(false);

    await expect(getGroup(page, 'You, 0 points, Answered')).toBeVisible();
  });

  test('a match that another device took can be taken back', async ({ page, stack, learner }) => {
    await openRound(stack, await startFriendMatch(page, stack), 0);
    const otherDevice = await connectPlayer({ ...learner }, stack.url);
    await expect(getText(page, 'This match is open on another device.')).toBeVisible();
    await auditScreen(page, 'live-replaced');

    await tapButton(page, 'Play here');

    expect(await otherDevice.client.waitForClose()).toBe(SOCKET_CLOSE_CODES.replaced);
  });

  test("the dev panel's sparring opponent joins a code", async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.getByLabel('Code for the sparring opponent').fill(await createCode(page));

    await tapButton(page, 'Join it');

    await expect(getText(page, 'Sparring Partner')).toBeVisible();
  });

  test('a relaunched app returns to its match, where quitting is a loss', async ({
    page,
    stack,
  }) => {
    await openRound(stack, await startFriendMatch(page, stack), 0);

    await page.reload();
    await expect(getHeading(page, 'Question 1 of 10')).toBeVisible();

    await tapButton(page, 'Leave match');
    await auditScreen(page, 'live-quit');
    await tapButton(page, 'Quit match');
    await expect(getText(page, 'You left the match.')).toBeVisible();
    await auditScreen(page, 'result-forfeit');
  });

  test('a match that the server cancels says so', async ({ page, stack }) => {
    const game = await startFriendMatch(page, stack);
    await openRound(stack, game, 0);
    await getHeading(page, 'Question 1 of 10').waitFor();
    await page.context().setOffline(true);
    await page.getByRole('status').first().waitFor();
    await expect(async () => {
      const match = await loadMatch(stack.context, game.id);
      expect(
        await saveMatchState(stack.context, match, cancelMatch(match, 'server_fault')),
      ).not.toBeNull();
    }).toPass();

    await page.context().setOffline(false);

    await expect(getText(page, /cancel+ed/i).first()).toBeVisible();
    await auditScreen(page, 'result-cancelled');
  });
});

test('a recent match opens its result and explanations', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const rival = await createLearner(stack.context, RIVAL_PROFILE);
  const playerIds = [learner.profileId, rival.profileId];
  await completeRankedMatch(stack.context, playerIds, [6, 6]);
  await completeRankedMatch(stack.context, playerIds, [5, 6]);
  await setRating(stack.context, learner.profileId, { elo: 1095 });
  await completeRankedMatch(stack.context, playerIds, [9, 7]);
  await openApp();
  await openTab(page, 'Challenge');
  await expect(getHeading(page, 'Silver')).toBeVisible();
  await auditScreen(page, 'hub');

  await tapButton(page, /Won 9–7/);

  await expect(page.getByRole('article', { name: 'Question 1', exact: true })).toBeVisible();
  await auditScreen(page, 'result');
});

test('the leaderboard switches between global and tier views', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  await insertRankedPlayers(stack.context, 1500);
  await setRating(stack.context, learner.profileId, { elo: 1099, matches: 9 });
  await openApp();
  await openTab(page, 'Challenge');

  await tapButton(page, /^Leaderboard/);
  await expect(getGroup(page, /^#[\d,]{3,}, You, Bronze, 1099/)).toBeVisible();
  await auditScreen(page, 'leaderboard');

  await page.getByRole('radio', { name: 'By tier' }).click();
  await expect(getGroup(page, '#1, You, Bronze, 1099')).toBeVisible();
  await auditScreen(page, 'leaderboard-tier');
});
