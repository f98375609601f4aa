import { getMaxEloGap } from '@droplight/core/rules/matchmaking';
import { expect, test } from 'vitest';
import { startTestServer } from '../../server/test/harness.ts';
import { seedMatchHistory } from './seedMatchHistory.ts';

const server = await startTestServer();

test('the seeded logins are ranked close enough to pair at once', async () => {
  const learners = {};
  for (const name of ['regular', 'pro', 'rival'])
    learners[name] = (await server.signUpLearner()).profileId;

  await seedMatchHistory(server.context, learners);

  const [{ count, gap }] = await server.queryRows(
    'select count(*)::int, max(elo) - min(elo) as gap from ratings where matches > 0',
  );
  expect(count).toBe(3);
  expect(gap).toBeLessThanOrEqual(getMaxEloGap(0));
});
