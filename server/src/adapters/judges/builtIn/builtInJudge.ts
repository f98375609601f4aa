import { setImmediate } from 'node:timers/promises';
import type {
  JudgedReason,
  ReasoningJudge,
  WrittenReason,
} from '../../../features/grading/reasoningJudge.ts';
import { alignAnswer, type Alignment } from './alignment.ts';
import { createClassifier, CREDIT_THRESHOLD } from './classifier.ts';
import { extractFeatures, type ReasonFeatures } from './extractFeatures.ts';
import { createLexicon } from './lexicon.ts';
import { createReasonParser, type ParsedReason, type ReasonParser } from './parseReason.ts';
import { readLexicon, readModel } from './weightFiles.ts';

/** Stored with every grade. Increment the number when the weights change. */
const MODEL_NAME = 'droplight-reasons-1';

/** An answer that resembles no misconception at least this much is shown none. */
const MIN_MISCONCEPTION_F1 = 0.25;

interface LoadedModel extends ReasonParser {
  classifyReason: (features: ReasonFeatures) => number;
}

async function loadModel(weightsDirectory: string): Promise<LoadedModel> {
  const storedLexicon = await readLexicon(weightsDirectory);
  await setImmediate();
  const parser = createReasonParser(createLexicon(storedLexicon));
  return { ...parser, classifyReason: createClassifier(await readModel(weightsDirectory)) };
}

/** Runs `task` in its own event loop turn, so that requests are served between tasks. */
async function runInNextTurn<Result>(task: () => Result, signal: AbortSignal): Promise<Result> {
  await setImmediate();
  signal.throwIfAborted();
  return task();
}

function findNearestMisconception(
  reason: WrittenReason,
  { answer, misconceptions }: ParsedReason,
): string | null {
  const [nearest] = alignAnswer(answer, misconceptions).matches;
  if (!nearest || nearest.f1 < MIN_MISCONCEPTION_F1) return null;
  return reason.misconceptions[misconceptions.indexOf(nearest.sentence)] ?? null;
}

async function judgeReason(
  model: LoadedModel,
  reason: WrittenReason,
  signal: AbortSignal,
): Promise<JudgedReason> {
  if (reason.answer.trim() === '') return { isSound: false, commonMistake: null };

  // Fills the parser's cache one test at a time, which keeps the turn of `parseReason` short.
  for (const target of [reason, ...reason.otherTests])
    await runInNextTurn(() => model.parseTarget(target), signal);
  const parsed = await runInNextTurn(() => model.parseReason(reason), signal);

  if (parsed.answer.terms.length > 0 && parsed.references.length > 0) {
    const otherTests: Alignment[] = [];
    for (const sentences of parsed.otherTests) {
      otherTests.push(await runInNextTurn(() => alignAnswer(parsed.answer, sentences), signal));
    }
    const features = await runInNextTurn(() => extractFeatures(parsed, otherTests), signal);
    const probability = await runInNextTurn(() => model.classifyReason(features), signal);
    if (probability >= CREDIT_THRESHOLD) return { isSound: true, commonMistake: null };
  }
  return { isSound: false, commonMistake: findNearestMisconception(reason, parsed) };
}

/** Loads the weights on first use. If loading fails, that call rejects and the next one retries. */
export function createBuiltInJudge(weightsDirectory: string): ReasoningJudge {
  let modelPromise: Promise<LoadedModel> | null = null;

  return {
    identity: { kind: 'built_in', model: MODEL_NAME },
    async judgeReasons(request, signal) {
      modelPromise ??= loadModel(weightsDirectory).catch((error: unknown) => {
        modelPromise = null;
        throw new Error(`Cannot load the judge's weights from ${weightsDirectory}.`, {
          cause: error,
        });
      });
      const model = await modelPromise;
      signal.throwIfAborted();

      const reasons: JudgedReason[] = [];
      for (const reason of request.reasons) reasons.push(await judgeReason(model, reason, signal));
      return { reasons, feedback: null };
    },
  };
}
