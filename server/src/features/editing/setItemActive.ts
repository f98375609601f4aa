import type { ItemReference } from '@droplight/core/contract/admin/items';
import { getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { bumpContentVersions, lockContent } from '../content/queries.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { deleteIneligibleDays } from '../planning/calendarQueries.ts';
import { loadStoredItem } from './getItemDetail.ts';
import { assertTestsStayFull } from './guards.ts';
import { updateItemActive } from './queries.ts';

/** Retires or restores an item. A flashcard's quiz follows it. */
export async function setItemActive(
  { pool, clock }: ServerContext,
  editorId: string,
  reference: ItemReference,
  isActive: boolean,
): Promise<void> {
  await runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const item = await loadStoredItem(tx, reference);
    if (item.isActive === isActive) return;
    if (!isActive) await assertTestsStayFull(tx, item, null);

    await updateItemActive(tx, item, isActive);
    await bumpContentVersions(tx, [item.areaCode]);
    if (item.kind === 'scenario')
      await deleteIneligibleDays(tx, { today: getUtcDate(clock.now()) });
    await logEditorAction(tx, {
      editorId,
      action: isActive ? 'restored' : 'retired',
      itemKind: item.kind,
      subject: item.key,
      createdAt: clock.now(),
    });
  });
}
