import { randomUUID } from 'node:crypto';
import type { ScenarioRun, StartRunRequest } from '@droplight/core/contract/scenarios';
import { FREE_CASE_COUNT } from '@droplight/core/rules/allowances';
import { getScenarioAccess, type ScenarioAccess } from '@droplight/core/rules/scenarioAccess';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Requester } from '../../http/requester.ts';
import { loadAllowance } from './loadAllowance.ts';
import { getLibraryEntry, loadLibrary, type LibraryEntry } from './loadLibrary.ts';
import { attachRevision } from './loadRun.ts';
import { findOpenRun, findRun } from './readQueries.ts';
import { toScenarioRun } from './runViews.ts';
import { incrementFreeCasesUsed, insertRun, lockAllowance } from './writeQueries.ts';

function assertCanStart(
  { isDaily }: LibraryEntry,
  access: ScenarioAccess,
  expectedAccess = access,
): void {
  if (access === 'locked') {
    const allowance = isDaily ? "today's Daily Diagnosis" : `your ${FREE_CASE_COUNT} free cases`;
    throw new ApiError(402, 'pro_required', `You've used ${allowance}. Pro has no limit.`);
  }
  // Midnight or the end of a subscription can pass while the learner reads the repair order.
  if (access === 'free_case' && expectedAccess !== 'free_case') {
    throw new ApiError(
      409,
      'access_changed',
      'Starting this case now uses one of your free cases.',
    );
  }
}

/** Starts a run and charges its allowance, or resumes the learner's open run of that scenario. */
export async function startRun(
  context: ServerContext,
  requester: Requester,
  { id = randomUUID(), scenarioId, expectedAccess }: StartRunRequest,
): Promise<ScenarioRun> {
  const { profileId } = requester;
  const now = context.clock.now();
  const library = await loadLibrary(context, now);

  const run = await runInTransaction(context.pool, async (tx) => {
    await lockAllowance(tx, profileId);
    const existing =
      (await findRun(tx, { profileId, runId: id })) ??
      (await findOpenRun(tx, profileId, scenarioId));
    if (existing?.scenarioId === scenarioId) return existing;

    const entry = getLibraryEntry(library, scenarioId);
    const allowance = await loadAllowance(tx, requester, now);
    const access = getScenarioAccess(allowance, entry);
    assertCanStart(entry, access, expectedAccess);

    const inserted = await insertRun(tx, {
      id,
      profileId,
      scenarioId,
      revisionId: entry.revision.revisionId,
      isDaily: entry.isDaily,
      claimedDate: access === 'daily' ? allowance.localDate : null,
      createdAt: now,
    });
    if (!inserted)
      throw new ApiError(409, 'id_conflict', "We couldn't start that case. Try again.");
    if (access === 'free_case') await incrementFreeCasesUsed(tx, profileId);
    return inserted;
  });
  return toScenarioRun(await attachRevision(context, run));
}
