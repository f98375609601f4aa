import type { ServerContext } from '@droplight/server/context';
import { findEditor } from '@droplight/server/features/editors/queries';
import { setEditorPassword } from '@droplight/server/features/editors/setEditorPassword';

/** Leaves an existing account alone, so that a restart does not end its sessions. */
export async function seedEditor(
  context: ServerContext,
  { email, password }: { email: string; password: string },
): Promise<void> {
  if (!(await findEditor(context.db, email))) await setEditorPassword(context, email, password);
}
