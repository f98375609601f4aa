import type { AreaPlan, SaveAreaRequest } from '@droplight/core/contract/admin/planning';
import { getAreaCode, type AreaCode } from '@droplight/core/rules/areas';
import { formatCount } from '@droplight/core/rules/text';
import type { ServerContext } from '../../context.ts';
import { getFirstRow, runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { bumpContentVersions, lockContent } from '../content/queries.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { calculateAreaVersion, describeAreaChanges } from './areaFields.ts';
import { listAreaPlans, updateArea } from './areaQueries.ts';

function assertFocusAreasBelong(plan: AreaPlan, request: SaveAreaRequest): void {
  const codes = request.focusAreas.map(({ code }) => code);
  const isValid =
    codes.every((code) => getAreaCode(code) === plan.code) &&
    plan.focusAreas.every(({ code }) => codes.includes(code));
  if (!isValid) {
    const message = `List every focus area of ${plan.code} and no other. To drop one, set its count to 0.`;
    throw new ApiError(400, 'invalid_focus_areas', message);
  }
}

function assertBankCoversCounts(plan: AreaPlan, request: SaveAreaRequest): void {
  for (const { code, questionCount } of request.focusAreas) {
    const examCount = plan.focusAreas.find((stored) => stored.code === code)?.counts.exam ?? 0;
    if (questionCount > examCount) {
      const message = `${code} has ${formatCount(examCount, 'exam question')}, too few for a count of ${questionCount}. Add more first.`;
      throw new ApiError(409, 'bank_too_short', message);
    }
  }
}

export async function saveArea(
  { pool, clock }: ServerContext,
  editorId: string,
  areaCode: AreaCode,
  request: SaveAreaRequest,
): Promise<void> {
  await runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const plan = getFirstRow((await listAreaPlans(tx)).filter(({ code }) => code === areaCode));
    if (calculateAreaVersion(request) === plan.version) return;
    if (request.version !== plan.version) {
      const message =
        'Someone else changed this area. Close the form and open it again to see their version.';
      throw new ApiError(409, 'stale_version', message);
    }
    assertFocusAreasBelong(plan, request);
    assertBankCoversCounts(plan, request);

    await updateArea(tx, areaCode, request);
    await bumpContentVersions(tx, [areaCode]);
    await logEditorAction(tx, {
      editorId,
      action: 'edited',
      subject: `Area ${areaCode}`,
      detail: describeAreaChanges(plan, request),
      createdAt: clock.now(),
    });
  });
}
