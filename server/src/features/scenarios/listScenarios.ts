import type { ScenarioList } from '@droplight/core/contract/scenarios';
import { countFreeCasesLeft } from '@droplight/core/rules/allowances';
import type { ServerContext } from '../../context.ts';
import type { Requester } from '../../http/requester.ts';
import { loadAllowance } from './loadAllowance.ts';
import { loadLibrary } from './loadLibrary.ts';
import { listUngradedRuns, selectScenarioStats } from './readQueries.ts';
import { summarizeRuns } from './runViews.ts';
import { toScenario, toScenarioSummary } from './scenarioViews.ts';

export async function listScenarios(
  context: ServerContext,
  requester: Requester,
): Promise<ScenarioList> {
  const { db, clock } = context;
  const now = clock.now();
  const library = await loadLibrary(context, now);
  const allowance = await loadAllowance(db, requester, now);
  const stats = await selectScenarioStats(db, requester);
  return {
    scenarios: library.map((entry) => toScenarioSummary(toScenario(entry, allowance, stats))),
    ungradedRuns: await summarizeRuns(context, await listUngradedRuns(db, requester.profileId)),
    freeCasesLeft: allowance.plan === 'pro' ? null : countFreeCasesLeft(allowance.freeCasesUsed),
  };
}
