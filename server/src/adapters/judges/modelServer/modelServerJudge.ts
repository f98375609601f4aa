import { countWords } from '@droplight/core/rules/text';
import type {
  Judgement,
  JudgeRequest,
  ReasoningJudge,
} from '../../../features/grading/reasoningJudge.ts';
import {
  buildCompletionRequest,
  getReplyFields,
  serializeRequest,
  type JudgementReply,
} from './prompt.ts';
import { requestCompletion, type ModelServerOptions } from './requestCompletion.ts';

const MIN_FEEDBACK_WORDS = 5;
const NUMBER_PATTERN = /\d+(?:[.,]\d+)*/g;

function normalizeQuotation(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function isQuotedFrom(quotation: string, answer: string): boolean {
  const normalized = normalizeQuotation(quotation);
  return normalized !== '' && normalizeQuotation(answer).includes(normalized);
}

/** Usable feedback is more than a fragment and cites no number that the request lacks. */
function isUsableFeedback(feedback: string, request: JudgeRequest): boolean {
  const knownNumbers = new Set(serializeRequest(request).match(NUMBER_PATTERN));
  const citedNumbers = [...(feedback.match(NUMBER_PATTERN) ?? [])];
  return (
    countWords(feedback) >= MIN_FEEDBACK_WORDS &&
    citedNumbers.every((number) => knownNumbers.has(number))
  );
}

/**
 * A "sound" verdict counts only if its quotation is in the learner's text. The model's feedback is
 * discarded if a verdict was overruled, because it would contradict the ledger.
 */
function verifyReply(reply: JudgementReply, request: JudgeRequest): Judgement {
  const claims = request.reasons.map(({ answer }, stepIndex) => {
    const fields = getReplyFields(stepIndex);
    return {
      isClaimedSound: reply[fields.verdict] === 'sound',
      isQuoted: isQuotedFrom(reply[fields.quotation] ?? '', answer),
    };
  });
  const wasOverruled = claims.some(({ isClaimedSound, isQuoted }) => isClaimedSound && !isQuoted);
  const { feedback } = reply;
  return {
    reasons: claims.map(({ isClaimedSound, isQuoted }) => ({
      isSound: isClaimedSound && isQuoted,
      commonMistake: null,
    })),
    feedback: feedback && !wasOverruled && isUsableFeedback(feedback, request) ? feedback : null,
  };
}

/** Creates a judge that calls an OpenAI-compatible server such as llama.cpp, Ollama or vLLM. */
export function createModelServerJudge(options: ModelServerOptions): ReasoningJudge {
  return {
    identity: { kind: 'model_server', model: options.model },
    async judgeReasons(request, signal) {
      const reply = await requestCompletion(options, buildCompletionRequest(request), signal);
      return verifyReply(reply, request);
    },
  };
}
