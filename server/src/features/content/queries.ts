import type { Area } from '@droplight/core/contract/areas';
import type { AreaCode } from '@droplight/core/rules/areas';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { acquireKeyLock } from '../../database/acquireKeyLock.ts';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { areas, contentItems, contentRevisions } from './tables.ts';
import type { Revision } from './types.ts';

const selectAreas = defineStatement<object, Area>(
  'select_areas',
  `select area.code, area.name, area.full_test_length as "fullTestLength",
     area.time_limit_min as "timeLimitMin", area.content_version as "contentVersion",
     json_agg(
       json_build_object('id', focus.id, 'areaCode', focus.area_code, 'code', focus.code,
         'name', focus.name, 'questionCount', focus.question_count)
       order by focus.code
     ) as "focusAreas"
   from areas area join focus_areas focus on focus.area_code = area.code
   group by area.code order by area.code`,
);

export function listAreas(db: Database): Promise<Area[]> {
  return selectAreas(db, {});
}

export const selectContentVersions = defineStatement<
  object,
  { code: AreaCode; contentVersion: number }
>(
  'select_content_versions',
  'select code, content_version as "contentVersion" from areas order by code',
);

function listRevisions(db: Database, condition: SQL | undefined): Promise<Revision[]> {
  return db
    .select({
      kind: contentItems.kind,
      itemId: contentItems.id,
      revisionId: contentRevisions.id,
      areaCode: contentRevisions.areaCode,
      focusAreaId: contentRevisions.focusAreaId,
      content: contentRevisions.content,
    })
    .from(contentRevisions)
    .innerJoin(contentItems, eq(contentItems.id, contentRevisions.itemId))
    .where(condition)
    .orderBy(contentItems.key);
}

export function listRevisionsById(db: Database, revisionIds: string[]): Promise<Revision[]> {
  return listRevisions(db, inArray(contentRevisions.id, revisionIds));
}

export function listActiveRevisions(db: Database, areaCode: AreaCode): Promise<Revision[]> {
  return listRevisions(
    db,
    and(
      eq(contentRevisions.areaCode, areaCode),
      eq(contentRevisions.id, contentItems.revisionId),
      eq(contentItems.active, true),
    ),
  );
}

/** Serializes content writes until the transaction ends. Take it before reading what you change. */
export async function lockContent(tx: Database): Promise<void> {
  await acquireKeyLock(tx, { key: 'content' });
}

export async function bumpContentVersions(tx: Database, areaCodes: AreaCode[]): Promise<void> {
  await tx
    .update(areas)
    .set({ contentVersion: sql`${areas.contentVersion} + 1` })
    .where(inArray(areas.code, [...new Set(areaCodes)]));
}
