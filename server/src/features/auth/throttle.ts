import { formatCount } from '@droplight/core/rules/text';
import { HOUR_MS, MINUTE_MS } from '@droplight/core/rules/time';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { ApiError } from '../../http/apiError.ts';
import { hashToken } from './secrets.ts';
import { throttleCounters } from './tables.ts';

/** A fixed-window limit that all server processes share. */
export interface ThrottlePolicy {
  name: string;
  maxCount: number;
  windowMs: number;
}

const incrementCounter = defineStatement<
  { keyHash: string; now: Date; expiresAt: Date },
  { count: number; expiresAt: Date }
>(
  'increment_throttle_counter',
  `insert into throttle_counters as counter (key_hash, count, expires_at)
   values ($keyHash, 1, $expiresAt)
   on conflict (key_hash) do update set
     count = case when counter.expires_at > $now then counter.count + 1 else 1 end,
     expires_at = case when counter.expires_at > $now then counter.expires_at else $expiresAt end
   returning count, expires_at as "expiresAt"`,
);

function getKeyHash(policy: ThrottlePolicy, subject: string): string {
  return hashToken(`${policy.name}:${subject}`);
}

function formatWait(waitMs: number): string {
  return waitMs > HOUR_MS
    ? formatCount(Math.ceil(waitMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(waitMs / MINUTE_MS), 'minute');
}

/**
 * Counts one action by `subject`, and throws a 429 past `policy.maxCount`. Call it outside the
 * action's transaction: a rollback would undo the count.
 */
export async function consumeThrottle(
  db: Database,
  policy: ThrottlePolicy,
  subject: string,
  now: Date,
): Promise<void> {
  const keyHash = getKeyHash(policy, subject);
  const expiresAt = new Date(now.getTime() + policy.windowMs);
  const counter = getFirstRow(await incrementCounter(db, { keyHash, now, expiresAt }));
  if (counter.count > policy.maxCount) {
    const wait = formatWait(counter.expiresAt.getTime() - now.getTime());
    throw new ApiError(429, 'throttled', `Too many tries. Try again in ${wait}.`);
  }
}

export async function resetThrottle(
  db: Database,
  policy: ThrottlePolicy,
  subject: string,
): Promise<void> {
  await db
    .delete(throttleCounters)
    .where(eq(throttleCounters.keyHash, getKeyHash(policy, subject)));
}
