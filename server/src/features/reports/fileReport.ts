import { DAY_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { consumeThrottle, type ThrottlePolicy } from '../auth/throttle.ts';
import { reports } from './tables.ts';

export const REPORT_POLICY: ThrottlePolicy = { name: 'report', maxCount: 100, windowMs: DAY_MS };

type NewReport = Omit<typeof reports.$inferInsert, 'id' | 'createdAt' | 'resolvedAt'>;

/** Adds a report to the editors' queue, unless an identical one is already open. */
export async function fileReport({ db, clock }: ServerContext, report: NewReport): Promise<void> {
  const createdAt = clock.now();
  await consumeThrottle(db, REPORT_POLICY, report.profileId, createdAt);
  await db
    .insert(reports)
    .values({ ...report, createdAt })
    .onConflictDoNothing();
}
