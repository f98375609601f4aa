import type { AreaTestSummary, TestSummary } from '@droplight/core/contract/attempts';
import { countWhere } from '@droplight/core/rules/collections';
import type { ServerContext } from '../../context.ts';
import { selectAreaSummaries } from './readQueries.ts';

export async function getTestSummary(
  { db, content }: ServerContext,
  profileId: string,
): Promise<TestSummary> {
  const areas: AreaTestSummary[] = [];
  for (const row of await selectAreaSummaries(db, { profileId })) {
    const { contentVersion, seenIds, openAttemptId, openDeadlineAt, ...totals } = row;
    const { examPool, practicePool } = await content.getBankAtVersion(
      db,
      row.areaCode,
      contentVersion,
    );
    const seenIdSet = new Set(seenIds);
    areas.push({
      ...totals,
      unseenCount: countWhere([...examPool, ...practicePool], ({ id }) => !seenIdSet.has(id)),
      openFullTest:
        openAttemptId && openDeadlineAt
          ? { id: openAttemptId, deadlineAt: openDeadlineAt.toISOString() }
          : null,
    });
  }
  return { areas };
}
