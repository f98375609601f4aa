import { countWhere, sumBy } from '@droplight/core/rules/collections';
import { stemmer } from 'stemmer';
import type { Alignment } from './alignment.ts';
import type { Sentence, Token } from './parseSentence.ts';
import { ANTONYM_PAIRS } from './wordClasses.ts';

const MAX_MODIFIER_DISTANCE = 3;
const ANTONYM_STEM_PAIRS = ANTONYM_PAIRS.flatMap((pair) => [
  pair.map(stemmer),
  pair.map(stemmer).reverse(),
]);

type SignedAttribute = 'polarity' | 'direction';

/** Maps each content stem to the sign of the nearest modifier in its clause: "low pressure" gives -1. */
function mapSigns({ tokens }: Sentence, attribute: SignedAttribute): Map<string, number> {
  const signs = new Map<string, number>();
  tokens.forEach((token, index) => {
    for (let offset = 0; token.isContent && offset <= MAX_MODIFIER_DISTANCE; offset += 1) {
      const modifier = [tokens[index - offset], tokens[index + offset]].find(
        (other) => other?.clauseIndex === token.clauseIndex && other[attribute] !== 0,
      );
      if (modifier && !signs.has(token.stem)) signs.set(token.stem, modifier[attribute]);
    }
  });
  return signs;
}

function mapNegations({ terms }: Sentence): Map<string, number> {
  return new Map(terms.map(({ stem, isNegated }) => [stem, isNegated ? -1 : 1]));
}

/** A claim keeps its parity when both its condition and its conclusion are inverted. */
function getParity({ tokens }: Sentence): number {
  const isInverted = ({ polarity, direction, isNegated }: Token): boolean =>
    (polarity || direction) === (isNegated ? 1 : -1);
  const negationCount = tokens.filter(
    ({ isNegated }, index) => isNegated && !tokens[index - 1]?.isNegated,
  ).length;
  return (countWhere(tokens, isInverted) + negationCount) % 2 === 0 ? 1 : -1;
}

function countAntonyms(answer: Sentence, sentence: Sentence): number {
  const answerStems = new Set(answer.terms.map(({ stem }) => stem));
  const stems = new Set(sentence.terms.map(({ stem }) => stem));
  return countWhere(
    ANTONYM_STEM_PAIRS,
    ([stem = '', antonym = '']) =>
      answerStems.has(stem) && !answerStems.has(antonym) && stems.has(antonym) && !stems.has(stem),
  );
}

/** Measures where the answer agrees or disagrees with the sentences that it resembles. */
export function getConflictFeatures(
  answer: Sentence,
  { matches }: Alignment,
): Record<string, number> {
  const features: Record<string, number> = {};
  const addFeature = (name: string, values: readonly number[]): void => {
    const weightedValues = matches.map(({ f1 }, index) => f1 ** 2 * (values[index] ?? 0));
    features[`${name}Nearest`] = weightedValues[0] ?? 0;
    features[`${name}Total`] = sumBy(weightedValues, (value) => value);
  };
  const compareSigns = (
    name: string,
    getSigns: (sentence: Sentence) => Map<string, number>,
  ): void => {
    const answerSigns = getSigns(answer);
    const products = matches.map(({ sentence }) =>
      [...getSigns(sentence)].map(([stem, sign]) => sign * (answerSigns.get(stem) ?? 0)),
    );
    addFeature(
      `${name}Agreement`,
      products.map((row) => Math.sqrt(countWhere(row, (product) => product > 0))),
    );
    addFeature(
      `${name}Conflict`,
      products.map((row) => Math.sqrt(countWhere(row, (product) => product < 0))),
    );
  };

  compareSigns('negation', mapNegations);
  compareSigns('polarity', (sentence) => mapSigns(sentence, 'polarity'));
  compareSigns('direction', (sentence) => mapSigns(sentence, 'direction'));
  const answerParity = getParity(answer);
  addFeature(
    'parity',
    matches.map(({ sentence }) => answerParity * getParity(sentence)),
  );
  addFeature(
    'antonyms',
    matches.map(({ sentence }) => countAntonyms(answer, sentence)),
  );
  return features;
}
