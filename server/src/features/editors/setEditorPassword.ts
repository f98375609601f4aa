import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { hashSecret } from '../auth/secrets.ts';
import { resetThrottle } from '../auth/throttle.ts';
import { logEditorAction } from './activityQueries.ts';
import { COMMAND_LINE_EDITOR_ID } from './authors.ts';
import { deleteSessionsOfEditor, findEditor, upsertEditor } from './queries.ts';
import { EDITOR_SIGN_IN_POLICY } from './signInEditor.ts';

/**
 * Creates the account or replaces its password, and ends its sessions. A null `password` revokes
 * the access of an existing account.
 */
export async function setEditorPassword(
  { pool, clock }: Pick<ServerContext, 'pool' | 'clock'>,
  email: string,
  password: string | null,
): Promise<void> {
  const passwordHash = password === null ? null : await hashSecret(password);
  const createdAt = clock.now();

  await runInTransaction(pool, async (tx) => {
    const existing = await findEditor(tx, email);
    if (existing) await deleteSessionsOfEditor(tx, existing.id);
    else if (password === null) throw new Error(`No editor has the email "${email}".`);

    await upsertEditor(tx, { email, passwordHash, createdAt });
    await resetThrottle(tx, EDITOR_SIGN_IN_POLICY, email);
    await logEditorAction(tx, {
      editorId: COMMAND_LINE_EDITOR_ID,
      action: password === null ? 'revoked' : 'granted',
      subject: email,
      createdAt,
    });
  });
}
