import type { AreaContent, Drawing } from '@droplight/core/authoring/areaContent';
import type { Blueprint } from '@droplight/core/authoring/blueprintSchema';
import type { AreaCode } from '@droplight/core/rules/areas';
import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type pg from 'pg';
import { runInTransaction, type Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { bumpContentVersions, listAreas, lockContent } from './queries.ts';
import { readAreaContent, readBlueprint } from './readContentFiles.ts';
import { applyItemChanges, planItemChanges } from './saveItems.ts';
import { areas, drawings, focusAreas } from './tables.ts';
import type { AuthoredItem } from './types.ts';

const updateActiveFlags = defineStatement<{ itemIds: string[] }, { areaCode: AreaCode }>(
  'update_unedited_active_flags',
  `update content_items item set active = not item.active
   from content_revisions revision
   where revision.id = item.revision_id and not item.is_edited
     and item.active <> (item.id in (select unnest($itemIds::uuid[])))
   returning revision.area_code as "areaCode"`,
);

async function saveBlueprint(tx: Database, blueprint: Blueprint): Promise<void> {
  const areasBefore = await listAreas(tx);
  for (const { focusAreas: authoredFocusAreas, ...fields } of blueprint.areas) {
    const area = { ...fields, blueprintEdition: blueprint.edition };
    const { rowCount } = await tx
      .insert(areas)
      .values(area)
      .onConflictDoUpdate({ target: areas.code, set: area, setWhere: eq(areas.isEdited, false) });
    if (rowCount === 0) continue;

    for (const focusArea of authoredFocusAreas) {
      await tx
        .insert(focusAreas)
        .values({ ...focusArea, areaCode: area.code })
        .onConflictDoUpdate({ target: focusAreas.code, set: focusArea });
    }
  }
  const changedAreas = (await listAreas(tx)).filter(
    (area, index) => !isDeepStrictEqual(area, areasBefore[index]),
  );
  await bumpContentVersions(
    tx,
    changedAreas.map(({ code }) => code),
  );
}

async function saveDrawings(tx: Database, authoredDrawings: Drawing[]): Promise<void> {
  await tx
    .insert(drawings)
    .values(authoredDrawings)
    .onConflictDoUpdate({
      target: drawings.id,
      set: { svg: sql`excluded.svg` },
      setWhere: eq(drawings.isEdited, false),
    });
}

function listItems({ questions, flashcards, scenarios }: AreaContent): AuthoredItem[] {
  return [
    ...questions.map((content) => ({ kind: 'question' as const, content })),
    ...flashcards.map((content) => ({ kind: 'flashcard' as const, content })),
    ...scenarios.map((content) => ({ kind: 'scenario' as const, content })),
  ];
}

/**
 * Makes the database match the files in content/: adds, revises and retires items. Anything that
 * an editor has changed is left as it is.
 */
export async function loadContent(
  pool: pg.Pool,
  blueprint: Blueprint = readBlueprint(),
  contentByArea: AreaContent[] = blueprint.areas.map(readAreaContent),
): Promise<void> {
  await runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    await saveBlueprint(tx, blueprint);
    await saveDrawings(
      tx,
      contentByArea.flatMap((content) => content.drawings),
    );

    const changes = await planItemChanges(tx, contentByArea.flatMap(listItems));
    const uneditedChanges = changes.filter(({ previous }) => !previous?.isEdited);
    await applyItemChanges(tx, uneditedChanges, null);

    const toggledItems = await updateActiveFlags(tx, {
      itemIds: changes.map(({ next }) => next.itemId),
    });
    await bumpContentVersions(
      tx,
      toggledItems.map(({ areaCode }) => areaCode),
    );
  });
}
