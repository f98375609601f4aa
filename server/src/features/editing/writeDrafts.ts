import type { Database } from '../../database/client.ts';
import { applyItemChanges, planItemChanges } from '../content/saveItems.ts';
import { toAuthoredItems, type KeyedDraft } from './draftConversion.ts';

/** Writes a revision for each of `drafts`. `tx` must hold `lockContent`. */
export async function writeDrafts(
  tx: Database,
  drafts: KeyedDraft[],
  editorId: string,
): Promise<void> {
  const changes = await planItemChanges(tx, drafts.flatMap(toAuthoredItems));
  await applyItemChanges(tx, changes, editorId);
}
