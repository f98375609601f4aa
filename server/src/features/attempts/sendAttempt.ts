import type { Attempt } from '@droplight/core/contract/attempts';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_QUESTIONS = 10_000;
const SEPARATOR = Buffer.from(',');
const SUFFIX = Buffer.from(']}');

const encodedQuestions = new LRUCache<string, Buffer, object>({
  max: MAX_CACHED_QUESTIONS,
  memoMethod: (_key, _staleValue, { context: question }): Buffer =>
    Buffer.from(JSON.stringify(question)),
});

function encodeAttempt(attempt: Attempt): Buffer {
  if (attempt.status === 'abandoned') return Buffer.from(JSON.stringify(attempt));

  const { questions, ...fields } = attempt;
  const chunks: Buffer[] = [Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"questions":[`)];
  for (const [index, question] of questions.entries()) {
    if (index > 0) chunks.push(SEPARATOR);
    // The status is part of the cache key, because only a submitted question includes its answer.
    chunks.push(
      encodedQuestions.memo(`${attempt.status}:${question.revisionId}`, { context: question }),
    );
  }
  return Buffer.concat([...chunks, SUFFIX]);
}

/** Sends `attempt` as JSON. Encoding its questions dominates the cost, so their bytes are cached. */
export function sendAttempt(reply: FastifyReply, attempt: Attempt): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(encodeAttempt(attempt));
}
