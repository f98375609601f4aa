import { startPeriodicTasks } from '../../../background/periodicTasks.ts';
import type { ServerContext } from '../../../context.ts';
import { createDatabase, createPool } from '../../../database/client.ts';
import { advanceMatches } from '../advanceMatches.ts';
import type { MatchHub } from './matchHub.ts';
import { recoverExpiredProcesses } from './outages.ts';
import { insertLease, renewLease } from './presenceQueries.ts';

const LEASE_RENEWAL_INTERVAL_MS = 500;
const SWEEP_INTERVAL_MS = 250;

/**
 * Starts this process's lease renewal and sweep, and returns a function that stops them. Stopping
 * leaves the lease to expire, so that players are compensated for a shutdown as for a crash.
 */
export async function startMatchTasks(
  context: ServerContext,
  hub: MatchHub,
): Promise<() => Promise<void>> {
  const { processId } = hub;
  // A renewal that queued behind requests would turn a busy process into an outage.
  const leasePool = createPool(context.pool.options.connectionString ?? '', 1);
  const leaseDb = createDatabase(leasePool);
  let isSynchronized = false;

  async function recoverOutages(): Promise<void> {
    for (const matchId of await recoverExpiredProcesses(context)) await hub.republishMatch(matchId);
  }

  // A running process loses its lease if it stalls or cannot reach the database.
  async function maintainLease(): Promise<void> {
    const [lease] = await renewLease(leaseDb, { processId });
    if (lease) return;
    await recoverOutages();
    await insertLease(leaseDb, { processId });
    isSynchronized = false;
  }

  async function ensureSynchronized(): Promise<void> {
    if (isSynchronized && hub.isListening) return;
    isSynchronized = true;
    try {
      await hub.resynchronize();
    } catch (error) {
      isSynchronized = false;
      throw error;
    }
  }

  // Outages are compensated first, so that no timeout counts the time of one.
  async function sweepMatches(): Promise<void> {
    await recoverOutages();
    await ensureSynchronized();
    await hub.saveDisconnects();
    await advanceMatches(context, (match) => hub.publishMatch(match));
  }

  await maintainLease();
  await ensureSynchronized();
  const stopTasks = startPeriodicTasks(
    [
      { name: 'maintainLease', intervalMs: LEASE_RENEWAL_INTERVAL_MS, run: maintainLease },
      { name: 'sweepMatches', intervalMs: SWEEP_INTERVAL_MS, run: sweepMatches },
    ],
    context,
  );
  return async () => {
    await stopTasks();
    await leasePool.end();
  };
}
