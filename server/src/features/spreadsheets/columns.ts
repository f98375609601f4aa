import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';

/** In the order of an export. */
export const COLUMNS = [
  'ID',
  'Area',
  'Focus area',
  'Question',
  ...OPTION_LETTERS,
  'Answer',
  'Explanation',
  'Difficulty',
  'Pool',
  'Format',
  'Topic',
  'Note A',
  'Note B',
  'Note C',
  'Note D',
  'Takeaway',
  'Concept',
  'Card explanation',
] as const;

export type Column = (typeof COLUMNS)[number];

/** One row's text by column. A column that the file lacks is undefined; a blank cell is ''. */
export type Cells = Partial<Record<Column, string>>;

export const REQUIRED_COLUMNS: readonly Column[] = [
  'Focus area',
  'Question',
  ...OPTION_LETTERS,
  'Answer',
  'Explanation',
];

/** Reduces a heading or name to its letters and digits, for comparison. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const HEADINGS: [string, Column][] = [
  ...COLUMNS.map((column): [string, Column] => [column, column]),
  ...OPTION_LETTERS.flatMap((letter): [string, Column][] => [
    [`Option ${letter}`, letter],
    [`Choice ${letter}`, letter],
    [`Answer ${letter}`, letter],
    [`Notes ${letter}`, `Note ${letter}`],
    [`${letter} note`, `Note ${letter}`],
  ]),
  ['Question ID', 'ID'],
  ['Stem', 'Question'],
  ['Correct answer', 'Answer'],
];

const COLUMNS_BY_HEADING = new Map(
  HEADINGS.map(([heading, column]) => [normalizeName(heading), column]),
);

export function findColumn(heading: string): Column | undefined {
  return COLUMNS_BY_HEADING.get(normalizeName(heading));
}
