import type { DailyDiagnosis } from '@droplight/core/contract/scenarios';
import { getNextDailyTime, getNextRollover } from '@droplight/core/rules/dailyDiagnosis';
import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../database/client.ts';
import type { Requester } from '../../http/requester.ts';
import { loadAllowance } from './loadAllowance.ts';
import { loadLibrary } from './loadLibrary.ts';
import { findLatestDailyRun, selectScenarioStats } from './readQueries.ts';
import { summarizeRuns } from './runViews.ts';
import { toScenario } from './scenarioViews.ts';

/** Returns the learner's latest daily run until a new one can start, and then today's scenario. */
export async function getDailyDiagnosis(
  context: ServerContext,
  requester: Requester,
): Promise<DailyDiagnosis> {
  const { db, clock } = context;
  const { profileId, timeZone } = requester;
  const now = clock.now();
  const expiresAt = getNextRollover(now, timeZone).toISOString();
  const allowance = await loadAllowance(db, requester, now);

  const latestRun = await findLatestDailyRun(db, profileId);
  const nextAvailableAt = latestRun && getNextDailyTime(latestRun.createdAt, allowance, timeZone);
  if (nextAvailableAt && nextAvailableAt > now) {
    const run = getFirstRow(await summarizeRuns(context, [latestRun]));
    return { status: 'started', expiresAt, run, nextAvailableAt: nextAvailableAt.toISOString() };
  }

  const entry = (await loadLibrary(context, now)).find(({ isDaily }) => isDaily);
  if (!entry) return { status: 'unavailable', expiresAt };
  const stats = await selectScenarioStats(db, requester);
  return { status: 'ready', expiresAt, scenario: toScenario(entry, allowance, stats) };
}
