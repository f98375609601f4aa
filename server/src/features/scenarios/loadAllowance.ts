import type { ScenarioAllowance } from '@droplight/core/rules/scenarioAccess';
import { getLocalDate } from '@droplight/core/rules/time';
import type { Database } from '../../database/client.ts';
import type { Requester } from '../../http/requester.ts';
import { getEntitlement } from '../entitlements/queries.ts';
import { findLastClaimedDate } from './readQueries.ts';

export async function loadAllowance(
  db: Database,
  { profileId, timeZone }: Requester,
  now: Date,
): Promise<ScenarioAllowance> {
  const { plan, freeCasesUsed } = await getEntitlement(db, profileId, now);
  const lastClaimedDate = await findLastClaimedDate(db, profileId);
  return { plan, freeCasesUsed, lastClaimedDate, localDate: getLocalDate(now, timeZone) };
}
