import { compareDrafts, formatChangedFields } from '@droplight/core/authoring/compareDrafts';
import type {
  ItemDetail,
  ItemReference,
  SaveItemRequest,
} from '@droplight/core/contract/admin/items';
import { getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { lockContent } from '../content/queries.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { deleteIneligibleDays } from '../planning/calendarQueries.ts';
import { toDraft } from './draftConversion.ts';
import { getItemDetail, loadHistory } from './getItemDetail.ts';
import { assertDraftIsValid, assertTestsStayFull } from './guards.ts';
import { findStoredItem } from './queries.ts';
import { writeDrafts } from './writeDrafts.ts';

/** Creates or revises an item. Repeating a save returns the stored item. */
export async function saveItem(
  { pool, clock }: ServerContext,
  editorId: string,
  reference: ItemReference,
  { baseVersion, draft }: SaveItemRequest,
): Promise<ItemDetail> {
  const { kind, key } = reference;
  if (draft.kind !== kind) {
    throw new ApiError(400, 'invalid_request', `draft.kind: Expected "${kind}".`);
  }
  assertDraftIsValid(draft);

  return runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const item = await findStoredItem(tx, reference);
    const changes = item ? compareDrafts(toDraft(item), draft) : [];
    if (item && changes.length === 0) return getItemDetail(tx, reference);

    const currentVersion = item ? (await loadHistory(tx, item)).length : 0;
    if (baseVersion !== currentVersion) {
      throw new ApiError(409, 'stale_version', 'Someone else saved this while you were editing.');
    }
    if (item) await assertTestsStayFull(tx, item, draft);

    await writeDrafts(tx, [{ key, quizKey: item?.quizKey ?? null, draft }], editorId);
    if (kind === 'scenario') await deleteIneligibleDays(tx, { today: getUtcDate(clock.now()) });
    await logEditorAction(tx, {
      editorId,
      action: item ? 'edited' : 'created',
      itemKind: kind,
      subject: key,
      detail: formatChangedFields(changes),
      createdAt: clock.now(),
    });
    return getItemDetail(tx, reference);
  });
}
