import type { AreaPlan, SaveAreaRequest } from '@droplight/core/contract/admin/planning';
import type { AreaCode } from '@droplight/core/rules/areas';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { areas, focusAreas } from '../content/tables.ts';
import { calculateAreaVersion } from './areaFields.ts';

const selectAreaPlans = defineStatement<object, Omit<AreaPlan, 'version'>>(
  'select_area_plans',
  `with live as (
     select revision.focus_area_id, item.kind, revision.content->>'pool' as pool
     from content_items item join content_revisions revision on revision.id = item.revision_id
     where item.active
   ), coverage as (
     select focus.area_code, focus.code, focus.name, focus.question_count,
       json_build_object(
         'exam', count(*) filter (where live.pool = 'exam'),
         'practice', count(*) filter (where live.pool = 'practice'),
         'card', count(*) filter (where live.kind = 'flashcard'),
         'scenario', count(*) filter (where live.kind = 'scenario')
       ) as counts
     from focus_areas focus left join live on live.focus_area_id = focus.id
     group by focus.id
   )
   select area.code, area.name, area.blueprint_edition as "blueprintEdition",
     area.full_test_length as "fullTestLength", area.time_limit_min as "timeLimitMin",
     json_agg(
       json_build_object('code', coverage.code, 'name', coverage.name,
         'questionCount', coverage.question_count, 'counts', coverage.counts)
       order by coverage.code
     ) as "focusAreas"
   from areas area join coverage on coverage.area_code = area.code
   group by area.code order by area.code`,
);

export async function listAreaPlans(db: Database): Promise<AreaPlan[]> {
  const plans = await selectAreaPlans(db, {});
  return plans.map((plan) => ({ ...plan, version: calculateAreaVersion(plan) }));
}

export async function updateArea(
  tx: Database,
  areaCode: AreaCode,
  area: SaveAreaRequest,
): Promise<void> {
  const { name, blueprintEdition, fullTestLength, timeLimitMin } = area;
  await tx
    .update(areas)
    .set({ name, blueprintEdition, fullTestLength, timeLimitMin, isEdited: true })
    .where(eq(areas.code, areaCode));
  await tx
    .insert(focusAreas)
    .values(area.focusAreas.map((focusArea) => ({ ...focusArea, areaCode, topics: [] })))
    .onConflictDoUpdate({
      target: focusAreas.code,
      set: { name: sql`excluded.name`, questionCount: sql`excluded.question_count` },
    });
}
