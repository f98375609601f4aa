import { countWhere } from '../rules/collections.ts';
import { isMatchEligible, OPTION_LETTERS, TECHNICIAN_OPTIONS } from '../rules/questionFormat.ts';
import type { AreaContent } from './areaContent.ts';
import { getPoolTargets } from './poolTargets.ts';
import type { AuthoredQuestion } from './questionSchema.ts';

export interface Metric {
  name: string;
  value: number;
  unit: '%' | '';
  min: number;
  max: number;
}

function createCount(name: string, value: number, min: number, max = Infinity): Metric {
  return { name, value, unit: '', min, max };
}

function createShare(
  name: string,
  questions: AuthoredQuestion[],
  predicate: (question: AuthoredQuestion) => boolean,
  [min, max]: [number, number],
): Metric {
  const value = (100 * countWhere(questions, predicate)) / Math.max(1, questions.length);
  return { name, value, unit: '%', min, max };
}

/** Returns the key's length minus the length of each other option. */
function listLengthDifferences(options: string[], keyIndex: number): number[] {
  const keyLength = options[keyIndex]?.length ?? 0;
  return options
    .filter((_, index) => index !== keyIndex)
    .map((option) => keyLength - option.length);
}

function isKeyLongest({
  options,
  correctIndex,
}: Pick<AuthoredQuestion, 'options' | 'correctIndex'>): boolean {
  return listLengthDifferences(options, correctIndex).every((difference) => difference > 0);
}

function isKeyShortest({ options, correctIndex }: AuthoredQuestion): boolean {
  return listLengthDifferences(options, correctIndex).every((difference) => difference < 0);
}

function measureQuestionMix({ area, questions }: AreaContent): Metric[] {
  const scored = questions.filter(({ pool }) => pool !== 'card');
  const technicians = scored.filter(({ format }) => format === 'technicians');
  const others = scored.filter(({ format }) => format !== 'technicians');
  const exam = scored.filter(({ pool }) => pool === 'exam');
  const minFigurePct = area.code === 'A6' ? 25 : 12;
  return [
    createShare('Key is the longest option', others, isKeyLongest, [12, 30]),
    createShare('Key is the shortest option', others, isKeyShortest, [12, 30]),
    ...OPTION_LETTERS.map((letter, index) =>
      createShare(
        `Key is ${letter}`,
        scored,
        ({ correctIndex }) => correctIndex === index,
        [20, 30],
      ),
    ),
    createShare('Technician A/B', scored, ({ format }) => format === 'technicians', [22, 34]),
    ...TECHNICIAN_OPTIONS.map((option, index) =>
      createShare(
        `Key is "${option}"`,
        technicians,
        ({ correctIndex }) => correctIndex === index,
        [15, 35],
      ),
    ),
    createShare(
      'EXCEPT and LEAST',
      scored,
      ({ format }) => format === 'except' || format === 'least',
      [8, 15],
    ),
    createShare('With a figure', scored, ({ figure }) => figure !== undefined, [minFigurePct, 100]),
    createCount('Difficulties in use', new Set(scored.map(({ difficulty }) => difficulty)).size, 5),
    createCount('Short enough for a match', countWhere(exam, isMatchEligible), 50),
  ];
}

function measurePoolSizes({ area, questions, flashcards }: AreaContent): Metric[] {
  return area.focusAreas.flatMap(({ code, questionCount }) => {
    const inFocusArea = questions.filter(({ focusArea }) => focusArea === code);
    const examCount = countWhere(inFocusArea, ({ pool }) => pool === 'exam');
    const practiceCount = countWhere(inFocusArea, ({ pool }) => pool === 'practice');
    const cardCount = countWhere(flashcards, ({ focusArea }) => focusArea === code);
    const targets = getPoolTargets(questionCount);
    return [
      createCount(`${code} exam questions`, examCount, targets.exam),
      createCount(`${code} practice questions`, practiceCount, targets.practice),
      createCount(`${code} flashcards`, cardCount, targets.card),
    ];
  });
}

function measureScenarios({ scenarios }: AreaContent): Metric[] {
  const causeLists = scenarios.map(({ causeOptions, rootCause }) => ({
    options: causeOptions,
    correctIndex: causeOptions.indexOf(rootCause),
  }));
  const dailyCount = countWhere(scenarios, ({ isDaily }) => isDaily);
  const positionCount = new Set(causeLists.map(({ correctIndex }) => correctIndex)).size;
  return [
    createCount('Library cases', scenarios.length - dailyCount, 6),
    createCount('Daily cases', dailyCount, 4),
    createCount('Root cause positions in use', positionCount, 4),
    createCount(
      'Root cause is the longest',
      countWhere(causeLists, isKeyLongest),
      0,
      Math.ceil(scenarios.length * 0.3),
    ),
  ];
}

/** Returns an area's counts and shares, each with the range that it must fall in. */
export function measureArea(content: AreaContent): Metric[] {
  return [
    ...measurePoolSizes(content),
    ...measureQuestionMix(content),
    ...measureScenarios(content),
  ];
}

export function isWithinRange({ value, min, max }: Metric): boolean {
  return value >= min && value <= max;
}
