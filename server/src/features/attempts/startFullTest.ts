import { randomUUID } from 'node:crypto';
import type { Attempt } from '@droplight/core/contract/attempts';
import {
  canStartFullTest,
  FREE_FULL_TESTS_PER_AREA,
  getEffectivePlan,
} from '@droplight/core/rules/allowances';
import type { AreaCode } from '@droplight/core/rules/areas';
import { selectFullTest } from '@droplight/core/rules/questionSelection';
import { calculateDeadline } from '@droplight/core/rules/testTiming';
import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../database/client.ts';
import { retryOnConflict } from '../../database/retryOnConflict.ts';
import { ApiError } from '../../http/apiError.ts';
import type { Requester } from '../../http/requester.ts';
import { toOpenAttempt } from './attemptViews.ts';
import { createAttempt } from './createAttempt.ts';
import { closeIfExpired } from './expireAttempts.ts';
import { getAttempt } from './getAttempt.ts';
import { loadAttempt } from './loadAttempt.ts';
import { selectFullTestState } from './readQueries.ts';

/** Starts a full test, or resumes the learner's open one in that area. */
export function startFullTest(
  context: ServerContext,
  { profileId, timeZone }: Requester,
  { id = randomUUID(), areaCode }: { id?: string; areaCode: AreaCode },
): Promise<Attempt> {
  const { db, content, clock } = context;

  return retryOnConflict(async () => {
    const state = getFirstRow(await selectFullTestState(db, { id, profileId, areaCode }));
    if (state.isIdTaken) return getAttempt(context, profileId, id);
    if (state.openAttemptId) {
      const open = await loadAttempt(context, profileId, state.openAttemptId);
      const isClosed = open.status !== 'in_progress' || (await closeIfExpired(context, open));
      return isClosed ? null : toOpenAttempt(open);
    }

    const startedAt = clock.now();
    const plan = getEffectivePlan(state, startedAt);
    if (!canStartFullTest(plan, state.freeTestsUsed)) {
      const message = `You've used your ${FREE_FULL_TESTS_PER_AREA} free ${areaCode} full tests. Pro has no limit.`;
      throw new ApiError(402, 'pro_required', message);
    }

    const { area, examPool } = await content.getBankAtVersion(db, areaCode, state.contentVersion);
    const questions = selectFullTest(examPool, area.focusAreas, state, Math.random);
    if (!questions) {
      throw new ApiError(
        409,
        'bank_too_small',
        `${areaCode} doesn't have enough questions for a full test.`,
      );
    }

    const deadlineAt = calculateDeadline(startedAt, area.timeLimitMin);
    const freeTestNumber = plan === 'free' ? state.freeTestsUsed + 1 : null;
    return createAttempt(
      db,
      {
        id,
        profileId,
        areaCode,
        kind: 'full',
        target: null,
        startedAt,
        deadlineAt,
        timeZone,
        freeTestNumber,
      },
      questions,
    );
  });
}
