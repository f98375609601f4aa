import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { Cells } from '@droplight/server/features/spreadsheets/columns';

/** Returns valid spreadsheet rows with distinct text, whose IDs start with `idPrefix`. */
export function createQuestionRows(idPrefix: string, rowCount: number): Cells[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    ID: `${idPrefix}-${index + 1}`,
    Area: 'A5',
    'Focus area': 'A5.C',
    Question: `Fleet van ${idPrefix} ${index + 1} pulls to one side, but only under braking. Which of these is the MOST likely cause?`,
    A: 'A seized caliper slide',
    B: 'A restricted brake hose',
    C: 'Grease on one set of pads',
    D: 'A worn control arm bushing',
    Answer: OPTION_LETTERS[index % OPTION_LETTERS.length],
    Explanation: 'A pull that appears only under braking means that the two sides do unequal work.',
  }));
}
