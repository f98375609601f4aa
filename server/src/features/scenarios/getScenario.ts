import type { Scenario } from '@droplight/core/contract/scenarios';
import type { ServerContext } from '../../context.ts';
import type { Requester } from '../../http/requester.ts';
import { loadAllowance } from './loadAllowance.ts';
import { getLibraryEntry, loadLibrary } from './loadLibrary.ts';
import { selectScenarioStats } from './readQueries.ts';
import { toScenario } from './scenarioViews.ts';

/** Returns the repair order, which is free to read even if the scenario is locked. */
export async function getScenario(
  context: ServerContext,
  requester: Requester,
  scenarioId: string,
): Promise<Scenario> {
  const { db, clock } = context;
  const now = clock.now();
  const entry = getLibraryEntry(await loadLibrary(context, now), scenarioId);
  const allowance = await loadAllowance(db, requester, now);
  return toScenario(entry, allowance, await selectScenarioStats(db, requester));
}
