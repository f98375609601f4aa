import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { QueuedReport, ReportListQuery } from '@droplight/core/contract/admin/reports';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { defineStatement } from '../../database/statement.ts';
import { reports } from '../reports/tables.ts';

// A report on a quiz question belongs to the flashcard that uses it.
const REPORT_SOURCE_SQL = `reports report
   join content_revisions seen on seen.id = report.revision_id
   join content_items reported on reported.id = seen.item_id
   left join (
     content_items card
     join content_revisions card_revision on card_revision.id = card.revision_id
   ) on card.kind = 'flashcard' and reported.kind = 'question'
     and card_revision.content->>'quizQuestionId' = reported.key
   join content_items item on item.id = coalesce(card.id, reported.id)`;

const REPORT_FILTER_SQL = `(report.resolved_at is null) = ($status::text = 'open')
   and ($kind::text is null or item.kind = $kind) and ($key::text is null or item.key = $key)`;

export const selectReportCount = defineStatement<ReportListQuery, { count: number }>(
  'select_report_count',
  `select count(*)::int from ${REPORT_SOURCE_SQL} where ${REPORT_FILTER_SQL}`,
);

export const selectReports = defineStatement<
  ReportListQuery & { limit: number; offset: number },
  Omit<QueuedReport, 'createdAt'> & { createdAt: Date }
>(
  'select_reports',
  `select report.id, report.reason, report.comment, report.created_at as "createdAt",
     report.resolved_at is not null as "isResolved", seen.id <> reported.revision_id as "isOutdated",
     json_build_object('kind', item.kind, 'key', item.key, 'focusArea', seen.content->'focusArea',
       'title', coalesce(seen.content->'stem', seen.content->'title')) as item,
     (select json_build_object('chosenCause', run.chosen_cause, 'result', run.result, 'steps', array(
          select json_build_object('label', step->'label', 'justification', taken.value->'justification')
          from jsonb_array_elements(run.steps_taken) with ordinality taken
          join jsonb_array_elements(seen.content->'steps') step on step->'testId' = taken.value->'testId'
          order by taken.ordinality
        ))
      from scenario_runs run where run.id = report.subject_id and run.result is not null) as run
   from ${REPORT_SOURCE_SQL} where ${REPORT_FILTER_SQL}
   order by report.resolved_at desc, report.created_at, report.id limit $limit offset $offset`,
);

export const selectReportForUpdate = defineStatement<
  { id: string },
  Pick<QueuedReport, 'reason' | 'isResolved'> & { kind: ItemKind; key: string }
>(
  'select_report_for_update',
  `select item.kind, item.key, report.reason, report.resolved_at is not null as "isResolved"
   from ${REPORT_SOURCE_SQL} where report.id = $id for update of report`,
);

export async function markReportResolved(
  tx: Database,
  id: string,
  resolvedAt: Date,
): Promise<void> {
  await tx.update(reports).set({ resolvedAt }).where(eq(reports.id, id));
}
