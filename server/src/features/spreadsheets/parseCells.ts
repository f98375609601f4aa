import { contentKeySchema, difficultySchema } from '@droplight/core/authoring/fields';
import type { AreaPlan } from '@droplight/core/contract/admin/planning';
import {
  OPTION_LETTERS,
  parseTechnicianStem,
  TECHNICIAN_OPTIONS,
  type QuestionFormat,
} from '@droplight/core/rules/questionFormat';
import { normalizeName, type Cells, type Column } from './columns.ts';
import { foldText } from './textFolding.ts';

/** Refuses one row. `message` is shown to the editor. */
export class RowError extends Error {}

const ANSWER_LETTER_PATTERN = /^(?:option\s*)?\(?([a-d])[.)]?$/i;
const LABELED_ANSWER_PATTERN = /^\(?([a-d]) ?[.):-] ?(.+)$/;

export function parseKey(text: string): string {
  const key = text.toLowerCase().replace(/\s+/g, '-');
  if (contentKeySchema.safeParse(key).success) return key;
  throw new RowError(`ID: "${text}" is not usable. Use up to 80 letters, digits and hyphens.`);
}

function matchesCodeOrName({ code, name }: { code: string; name: string }, text: string): boolean {
  return [code, name, code + name].map(normalizeName).includes(normalizeName(text));
}

/** Returns the code of the focus area that the Area and Focus area cells name. */
export function parseFocusArea(cells: Cells, areas: readonly AreaPlan[]): string {
  const { Area: areaText, 'Focus area': text } = cells;
  if (!text)
    throw new RowError('Focus area: This cannot be empty. Use a code such as A5.C, or its name.');

  const candidateAreas = areaText
    ? areas.filter((area) => matchesCodeOrName(area, areaText))
    : areas;
  if (candidateAreas.length === 0)
    throw new RowError(`Area: "${areaText}" is not one of A1 to A8.`);

  // ASE's task lists leave the area out of the code: "C" or "C. Disc Brakes" for A5.C.
  const [match, otherMatch] = candidateAreas.flatMap(({ code: areaCode, focusAreas }) =>
    focusAreas.filter(
      (focusArea) =>
        matchesCodeOrName(focusArea, text) || matchesCodeOrName(focusArea, areaCode + text),
    ),
  );
  if (otherMatch) throw new RowError(`Focus area: Several areas have a "${text}". Use its code.`);
  if (match) return match.code;
  const scope = areaText ? ` of ${areaText}` : '';
  throw new RowError(
    `Focus area: "${text}" is not a focus area${scope}. Use a code such as A5.C, or its name.`,
  );
}

/** Returns the index of the option that `text` repeats, alone or after its own letter, or -1. */
function findOptionByText(text: string, options: readonly string[]): number {
  const foldedOptions = options.map(foldText);
  const exactIndex = foldedOptions.indexOf(foldText(text));
  if (exactIndex !== -1) return exactIndex;
  const [, letter, optionText] = LABELED_ANSWER_PATTERN.exec(foldText(text)) ?? [];
  return foldedOptions.findIndex(
    (option, index) => option === optionText && OPTION_LETTERS[index] === letter?.toUpperCase(),
  );
}

/** Returns the index of the option that `text` names by letter or by repeating it. */
export function parseAnswer(text: string, options: readonly string[]): number {
  if (text === '') throw new RowError('Answer: This cannot be empty. Use A, B, C or D.');
  const letter = ANSWER_LETTER_PATTERN.exec(text)?.[1]?.toUpperCase();
  const letterIndex = OPTION_LETTERS.findIndex((candidate) => candidate === letter);
  const textIndex = findOptionByText(text, options);

  if (letterIndex === -1 && textIndex === -1) {
    throw new RowError(`Answer: "${text}" is neither A, B, C or D nor the text of an option.`);
  }
  if (letterIndex !== -1 && textIndex !== -1 && letterIndex !== textIndex) {
    const otherLetter = OPTION_LETTERS[textIndex];
    throw new RowError(
      `Answer: "${text}" is also the text of option ${otherLetter}. Write "Option ${letter}" or "Option ${otherLetter}".`,
    );
  }
  return letterIndex === -1 ? textIndex : letterIndex;
}

/** Returns undefined for a blank cell. */
export function parseDifficulty(text: string | undefined): number | undefined {
  if (!text) return undefined;
  const difficulty = Number(text.normalize('NFKC').replace(',', '.'));
  if (difficultySchema.safeParse(difficulty).success) return difficulty;
  throw new RowError(`Difficulty: "${text}" is not a whole number from 1 to 5.`);
}

/** Returns undefined for a blank cell. */
export function parseChoice<Choice extends string>(
  cells: Cells,
  column: Column,
  choices: readonly Choice[],
): Choice | undefined {
  const text = cells[column];
  if (!text) return undefined;
  const choice = choices.find((candidate) => candidate === normalizeName(text));
  if (choice) return choice;
  throw new RowError(`${column}: "${text}" is not one of ${choices.join(', ')}.`);
}

export function inferFormat(stem: string, options: readonly string[]): QuestionFormat {
  const hasTechnicianOptions = TECHNICIAN_OPTIONS.every(
    (option, index) => option === options[index],
  );
  if (hasTechnicianOptions && parseTechnicianStem(stem)) return 'technicians';
  if (/\bEXCEPT\b/.test(stem)) return 'except';
  if (/\bLEAST\b/.test(stem)) return 'least';
  return stem.endsWith(':') ? 'completion' : 'direct';
}
