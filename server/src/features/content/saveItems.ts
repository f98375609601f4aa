import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { indexBy } from '@droplight/core/rules/collections';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { ApiError } from '../../http/apiError.ts';
import { embedDrawings } from './embedDrawings.ts';
import { bumpContentVersions } from './queries.ts';
import { drawings, focusAreas } from './tables.ts';
import type { AuthoredItem, Revision } from './types.ts';

interface NumberedRevision extends Revision {
  revisionNumber: number;
}

interface CurrentRevision extends NumberedRevision {
  isEdited: boolean;
}

export interface ItemChange {
  status: 'new' | 'changed' | 'unchanged';
  previous: CurrentRevision | undefined;
  /** The item's current revision once the change is applied. */
  next: NumberedRevision;
}

const selectCurrentRevisions = defineStatement<{ keys: string[] }, CurrentRevision>(
  'select_current_revisions',
  `select item.kind, item.id as "itemId", item.is_edited as "isEdited", revision.id as "revisionId",
     revision.revision_number as "revisionNumber", revision.area_code as "areaCode",
     revision.focus_area_id as "focusAreaId", revision.content
   from content_items item join content_revisions revision on revision.id = item.revision_id
   where item.key in (select unnest($keys::text[]))`,
);

const insertRevisions = defineStatement<{ revisionsJson: string; editorId: string | null }>(
  'insert_revisions',
  `with incoming as (
     select * from jsonb_to_recordset($revisionsJson::jsonb) as revision(kind text, "itemId" uuid,
       "revisionId" uuid, "revisionNumber" int, "areaCode" text, "focusAreaId" uuid, content jsonb)
   ), saved_items as (
     insert into content_items (id, kind, key, revision_id, is_edited)
     select "itemId", kind, content->>'id', "revisionId", $editorId::uuid is not null from incoming
     on conflict (id) do update set revision_id = excluded.revision_id, is_edited = excluded.is_edited
   )
   insert into content_revisions (id, item_id, revision_number, area_code, focus_area_id, content, editor_id)
   select "revisionId", "itemId", "revisionNumber", "areaCode", "focusAreaId", content, $editorId
   from incoming`,
);

/** Compares `items`, whose keys must be distinct per kind, with what is stored. Writes nothing. */
export async function planItemChanges(db: Database, items: AuthoredItem[]): Promise<ItemChange[]> {
  const focusAreasByCode = indexBy(await db.select().from(focusAreas), ({ code }) => code);
  const svgById = new Map((await db.select().from(drawings)).map(({ id, svg }) => [id, svg]));
  const stored = await selectCurrentRevisions(db, { keys: items.map(({ content }) => content.id) });
  const storedByKey = indexBy(stored, ({ kind, content }) => `${kind}:${content.id}`);

  return items.map((item) => {
    const focusArea = focusAreasByCode.get(item.content.focusArea);
    if (!focusArea) {
      throw new ApiError(
        400,
        'unknown_focus_area',
        `There is no focus area ${item.content.focusArea}.`,
      );
    }
    const previous = storedByKey.get(`${item.kind}:${item.content.id}`);
    const content = embedDrawings(item, svgById);
    // The JSON round trip drops undefined properties, as storing does.
    if (previous && isDeepStrictEqual(previous.content, JSON.parse(JSON.stringify(content)))) {
      return { status: 'unchanged', previous, next: previous };
    }
    const next = {
      kind: item.kind,
      itemId: previous?.itemId ?? randomUUID(),
      revisionId: randomUUID(),
      revisionNumber: (previous?.revisionNumber ?? 0) + 1,
      areaCode: focusArea.areaCode,
      focusAreaId: focusArea.id,
      content,
    };
    return { status: previous ? 'changed' : 'new', previous, next };
  });
}

/**
 * Writes a revision for each new or changed item. `tx` must have held `lockContent` since before
 * `changes` were planned. `editorId` is null when loading files.
 */
export async function applyItemChanges(
  tx: Database,
  changes: ItemChange[],
  editorId: string | null,
): Promise<void> {
  const writes = changes.filter(({ status }) => status !== 'unchanged');
  if (writes.length === 0) return;
  await insertRevisions(tx, {
    revisionsJson: JSON.stringify(writes.map(({ next }) => next)),
    editorId,
  });
  const areaCodes = writes.flatMap(({ previous, next }) => [
    (previous ?? next).areaCode,
    next.areaCode,
  ]);
  await bumpContentVersions(tx, areaCodes);
}
