import type { GradeReportRequest } from '@droplight/core/contract/reports';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/apiError.ts';
import { fileReport } from '../reports/fileReport.ts';
import { loadRun } from './loadRun.ts';
import type { RunKey } from './readQueries.ts';

export async function reportGrade(
  context: ServerContext,
  key: RunKey,
  request: GradeReportRequest,
): Promise<void> {
  const { id, profileId, revisionId, status } = (await loadRun(context, key)).run;
  if (status !== 'graded') throw new ApiError(409, 'not_graded', 'This run has no grade yet.');
  await fileReport(context, { ...request, profileId, revisionId, kind: 'grade', subjectId: id });
}
