import { sumBy } from '@droplight/core/rules/collections';
import type { Sentence, Token } from './parseSentence.ts';
import { INFERENCE_STEMS, NEGATION_WORDS } from './wordClasses.ts';

/** A claim of the form "this result means that", split at its connective. */
interface Inference {
  condition: Token[];
  conclusion: Token[];
}

/** Returns the index of the token that starts the conclusion, or -1 if there is no inference. */
export function findConclusionIndex({ tokens }: Sentence): number {
  const ifIndex = tokens.findIndex(({ word }) => word === 'if');
  return tokens.findIndex(({ word, stem }, index) => {
    const endsCondition = ifIndex >= 0 && index > ifIndex + 1 && (word === ',' || word === 'then');
    return (
      endsCondition || (INFERENCE_STEMS.has(stem) && index > 0 && tokens[index - 1]?.word !== 'to')
    );
  });
}

function splitInference(sentence: Sentence): Inference | null {
  const index = findConclusionIndex(sentence);
  if (index < 0) return null;
  const [before, after] = [sentence.tokens.slice(0, index), sentence.tokens.slice(index)];
  const endIndex = after.findIndex(
    ({ word }, position) => position > 1 && ['.', ',', 'and', 'so', 'if'].includes(word),
  );
  return {
    condition: before.slice(before.findLastIndex(({ word }) => word === '.') + 1),
    conclusion: endIndex < 0 ? after : after.slice(0, endIndex),
  };
}

/** Returns 1 if the clause reports health and -1 if it reports a fault, which is the default. */
function getClauseSign(tokens: readonly Token[]): number {
  const polarity = tokens.find((token) => token.polarity !== 0)?.polarity;
  return polarity ?? (tokens.some(({ word }) => NEGATION_WORDS.has(word)) ? 1 : -1);
}

function getDirection(tokens: readonly Token[]): number {
  return tokens.find(({ direction }) => direction !== 0)?.direction ?? 0;
}

function measureOverlap(first: readonly Token[], second: readonly Token[]): number {
  const sumWeights = (tokens: readonly Token[]): number =>
    sumBy(tokens, ({ isContent, weight }) => (isContent ? weight : 0));
  const shared = first.filter(({ stem }) => second.some((token) => token.stem === stem));
  return sumWeights(shared) / (Math.sqrt(sumWeights(first) * sumWeights(second)) || 1);
}

/** Positive if the two draw the same conclusion from the same result, or opposite from opposite. */
function measureAgreement(first: Inference, second: Inference): number {
  const clauses = [first.condition, first.conclusion, second.condition, second.conclusion];
  const sign = clauses.reduce((product, clause) => product * getClauseSign(clause), 1);
  const directionSign = getDirection(first.condition) * getDirection(second.condition) || 1;
  return sign * directionSign * measureOverlap(first.condition, second.condition);
}

function sumAgreement(inference: Inference | null, sentences: readonly Sentence[]): number {
  if (!inference) return 0;
  return sumBy(
    sentences.flatMap((sentence) => splitInference(sentence) ?? []),
    (other) => measureAgreement(inference, other),
  );
}

/** Measures whether the answer's conclusion follows from its condition. */
export function getInferenceFeatures(
  answer: Sentence,
  references: readonly Sentence[],
  misconceptions: readonly Sentence[],
): Record<string, number> {
  const inference = splitInference(answer);
  const conditionSign = inference ? getClauseSign(inference.condition) : 0;
  const conclusionSign = inference ? getClauseSign(inference.conclusion) : 0;
  const isExplicit = inference?.condition.some(({ polarity }) => polarity !== 0);
  return {
    conditionSign,
    conclusionSign,
    consistency: conditionSign * conclusionSign,
    explicitConsistency: isExplicit ? conditionSign * conclusionSign : 0,
    referenceAgreement: sumAgreement(inference, references),
    misconceptionAgreement: sumAgreement(inference, misconceptions),
  };
}
