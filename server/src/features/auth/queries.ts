import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { emailCodes, sessions, sessionTokens, throttleCounters } from './tables.ts';

export interface Session {
  id: string;
  profileId: string;
}

export const selectSessionByToken = defineStatement<{ tokenHash: string; now: Date }, Session>(
  'select_session_by_token',
  `select session.id, session.profile_id as "profileId"
   from session_tokens token join sessions session on session.id = token.session_id
   where token.session_token_hash = $tokenHash and token.session_token_expires_at > $now`,
);

export async function insertSession(
  db: Database,
  profileId: string,
  expiresAt: Date,
): Promise<string> {
  return getFirstRow(await db.insert(sessions).values({ profileId, expiresAt }).returning()).id;
}

export async function insertTokenPair(
  db: Database,
  row: typeof sessionTokens.$inferInsert,
): Promise<void> {
  await db.insert(sessionTokens).values(row);
}

interface RefreshState {
  sessionId: string;
  parentRefreshHash: string | null;
  lastUsedRefreshHash: string | null;
}

export async function lockSessionByRefreshHash(
  tx: Database,
  refreshHash: string,
  now: Date,
): Promise<RefreshState | undefined> {
  const [state] = await tx
    .select({
      sessionId: sessions.id,
      parentRefreshHash: sessionTokens.parentRefreshHash,
      lastUsedRefreshHash: sessions.lastUsedRefreshHash,
    })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .where(and(eq(sessionTokens.refreshTokenHash, refreshHash), gt(sessions.expiresAt, now)))
    .for('update', { of: sessions });
  return state;
}

export async function markRefreshTokenUsed(
  db: Database,
  sessionId: string,
  refreshHash: string,
): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedRefreshHash: refreshHash })
    .where(eq(sessions.id, sessionId));
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteProfileSessions(db: Database, profileId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.profileId, profileId));
}

type EmailCodeRow = typeof emailCodes.$inferSelect;

export async function upsertEmailCode(db: Database, row: EmailCodeRow): Promise<void> {
  await db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.email, set: row });
}

/** Increments the attempt count of the unexpired code for `email` and returns the updated row. */
export async function countCodeAttempt(
  db: Database,
  email: string,
  now: Date,
): Promise<EmailCodeRow | undefined> {
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(and(eq(emailCodes.email, email), gt(emailCodes.expiresAt, now)))
    .returning();
  return row;
}

/** Returns false if a concurrent request already used or replaced the code. */
export async function deleteEmailCode(
  db: Database,
  { email, codeHash }: EmailCodeRow,
): Promise<boolean> {
  const result = await db
    .delete(emailCodes)
    .where(and(eq(emailCodes.email, email), eq(emailCodes.codeHash, codeHash)));
  return result.rowCount === 1;
}

export async function deleteExpiredAuthRows(db: Database, now: Date): Promise<void> {
  for (const table of [emailCodes, sessions, throttleCounters]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
