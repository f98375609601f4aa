import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { editors, editorSessions } from './tables.ts';

export type EditorAccount = typeof editors.$inferSelect;

export async function findEditor(db: Database, email: string): Promise<EditorAccount | undefined> {
  const [editor] = await db.select().from(editors).where(eq(editors.email, email));
  return editor;
}

export async function upsertEditor(
  db: Database,
  editor: typeof editors.$inferInsert,
): Promise<void> {
  await db
    .insert(editors)
    .values(editor)
    .onConflictDoUpdate({ target: editors.email, set: { passwordHash: editor.passwordHash } });
}

export async function insertEditorSession(
  db: Database,
  session: typeof editorSessions.$inferInsert,
): Promise<void> {
  await db.insert(editorSessions).values(session);
}

export async function findSessionEditor(
  db: Database,
  tokenHash: string,
  now: Date,
): Promise<Pick<EditorAccount, 'id' | 'email'> | undefined> {
  const [editor] = await db
    .select({ id: editors.id, email: editors.email })
    .from(editorSessions)
    .innerJoin(editors, eq(editors.id, editorSessions.editorId))
    .where(and(eq(editorSessions.tokenHash, tokenHash), gt(editorSessions.expiresAt, now)));
  return editor;
}

export async function deleteEditorSession(db: Database, tokenHash: string): Promise<void> {
  await db.delete(editorSessions).where(eq(editorSessions.tokenHash, tokenHash));
}

export async function deleteSessionsOfEditor(db: Database, editorId: string): Promise<void> {
  await db.delete(editorSessions).where(eq(editorSessions.editorId, editorId));
}

export async function deleteExpiredEditorSessions(db: Database, now: Date): Promise<void> {
  await db.delete(editorSessions).where(lte(editorSessions.expiresAt, now));
}
