import type { SubmittedAttempt } from '@droplight/core/contract/attempts';
import { testsApi } from '../api/testsApi';
import type { AppThunk } from '../types';

const { updateQueryData, upsertQueryEntries } = testsApi.util;

/** Applies `result` to the cached queries, so that no screen has to wait for them to reload. */
export function cacheResult(result: SubmittedAttempt): AppThunk {
  return (dispatch) => {
    dispatch(upsertQueryEntries([{ endpointName: 'getAttempt', arg: result.id, value: result }]));
    dispatch(
      updateQueryData('getQuestionHistory', result.areaCode, (history) => {
        history.missedIds = history.missedIds.filter((id) => !result.questionIds.includes(id));
        for (const { questionId, correct } of result.answers) {
          history.lastSeenAtById[questionId] = Date.parse(result.submittedAt);
          if (!correct) history.missedIds.push(questionId);
        }
        if (result.kind === 'full') history.unlockedQuestions.push(...result.questions);
      }),
    );
    if (result.kind === 'targeted') return;
    const scoreField = result.kind === 'full' ? 'bestFullScorePct' : 'bestWarmupScorePct';
    dispatch(
      updateQueryData('getTestSummary', undefined, ({ areas }) => {
        const area = areas.find(({ areaCode }) => areaCode === result.areaCode);
        if (area) area[scoreField] = Math.max(area[scoreField] ?? 0, result.scorePct);
      }),
    );
  };
}
