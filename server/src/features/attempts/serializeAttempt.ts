import type { Attempt } from '@droplight/core/contract/attempts';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_QUESTIONS = 10_000;

const questionJsonCache = new LRUCache<string, string, object>({
  max: MAX_CACHED_QUESTIONS,
  memoMethod: (_key, _staleValue, { context: question }): string => JSON.stringify(question),
});

/** Equivalent to `JSON.stringify`, but reuses the JSON of each question, which is most of a reply. */
export function serializeAttempt(attempt: Attempt): string {
  if (attempt.status === 'abandoned') return JSON.stringify(attempt);

  const { questions, ...fields } = attempt;
  const questionsJson = questions.map((question) =>
    // The status is part of the cache key, because only a submitted question includes its answer.
    questionJsonCache.memo(`${attempt.status}:${question.revisionId}`, { context: question }),
  );
  return `${JSON.stringify(fields).slice(0, -1)},"questions":[${questionsJson.join()}]}`;
}
