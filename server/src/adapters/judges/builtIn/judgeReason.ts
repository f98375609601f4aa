import type { JudgedReason, WrittenReason } from '../../../features/grading/reasoningJudge.ts';
import { alignAnswer } from './alignment.ts';
import { makesClaim } from './claimGuards.ts';
import { createClassifier } from './classifier.ts';
import { extractFeatures, type ReasonFeatures } from './extractFeatures.ts';
import { createLexicon } from './lexicon.ts';
import { createReasonParser, type ParsedReason, type ReasonParser } from './parseReason.ts';
import { scoreReason } from './scoreReason.ts';
import { readLexicon, readModel } from './weightFiles.ts';

/** The minimum score for credit. Below 0.5, because refusing a sound reason is the worse error. */
const CREDIT_THRESHOLD = 0.32;

/** An answer that resembles no misconception at least this much is shown none. */
const MIN_MISCONCEPTION_F1 = 0.25;

interface LoadedModel {
  parseReason: ReasonParser;
  classifyReason: (features: ReasonFeatures) => number;
}

export async function loadModel(weightsDirectory: string): Promise<LoadedModel> {
  return {
    parseReason: createReasonParser(createLexicon(await readLexicon(weightsDirectory))),
    classifyReason: createClassifier(await readModel(weightsDirectory)),
  };
}

function findNearestMisconception(
  reason: WrittenReason,
  { answer, misconceptions }: ParsedReason,
): string | null {
  const [nearest] = alignAnswer(answer, misconceptions).matches;
  if (!nearest || nearest.f1 < MIN_MISCONCEPTION_F1) return null;
  return reason.misconceptions[misconceptions.indexOf(nearest.sentence)] ?? null;
}

export function judgeReason(model: LoadedModel, reason: WrittenReason): JudgedReason {
  const parsed = model.parseReason(reason);
  const isSound =
    makesClaim(parsed) &&
    parsed.references.length > 0 &&
    scoreReason(parsed, model.classifyReason(extractFeatures(parsed))) >= CREDIT_THRESHOLD;
  return { isSound, commonMistake: isSound ? null : findNearestMisconception(reason, parsed) };
}
