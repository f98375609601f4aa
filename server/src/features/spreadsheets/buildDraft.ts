import { checkDraft, listErrors } from '@droplight/core/authoring/checkDraft';
import type { MultipleChoiceDraft } from '@droplight/core/authoring/drafts';
import { describeProblem } from '@droplight/core/authoring/fieldLabels';
import { DEFAULT_DIFFICULTY } from '@droplight/core/authoring/fields';
import {
  OPTION_LETTERS,
  QUESTION_FORMATS,
  QUESTION_POOLS,
} from '@droplight/core/rules/questionFormat';
import type { Cells } from './columns.ts';
import { inferFormat, parseAnswer, parseChoice, parseDifficulty, RowError } from './parseCells.ts';

// Most sheets have no notes or takeaways, and a warning on every row would hide the others.
const OPTIONAL_FIELD_PATTERN = /^(optionNotes|takeaway)/;

export function listOptions(cells: Cells): string[] {
  return OPTION_LETTERS.map((letter) => cells[letter] ?? '');
}

function parseKindFields(cells: Cells, stored: MultipleChoiceDraft | undefined): object {
  const pool = parseChoice(cells, 'Pool', QUESTION_POOLS);
  const isCardRow = Boolean(cells.Concept || cells['Card explanation']) || pool === 'card';

  if (stored?.kind === 'question') {
    if (isCardRow)
      throw new RowError(
        'ID: This row is a card, but it matches a question. Give the card its own ID.',
      );
    return { kind: 'question', pool: pool ?? stored.pool };
  }
  if (!stored && !isCardRow) return { kind: 'question', pool: pool ?? 'practice' };
  if (pool && pool !== 'card') {
    throw new RowError(
      `Pool: This row is a card, so it cannot be in the ${pool} pool. Leave Pool blank.`,
    );
  }
  return {
    kind: 'flashcard',
    concept: cells.Concept ?? stored?.concept,
    cardExplanation: cells['Card explanation'] ?? stored?.cardExplanation,
  };
}

function parseNotes(
  cells: Cells,
  correctIndex: number,
  stored: MultipleChoiceDraft | undefined,
): (string | null)[] {
  return OPTION_LETTERS.map((letter, index) => {
    if (index === correctIndex) return null;
    // A stored note follows its option's text, which the row may have moved or rewritten.
    const storedNote = stored?.optionNotes[stored.options.indexOf(cells[letter] ?? '')];
    return (cells[`Note ${letter}`] ?? storedNote) || null;
  });
}

/**
 * Builds the draft that a row describes. `stored` supplies the figure and every field whose column
 * the file lacks.
 * @throws {RowError} if a cell cannot be parsed or the draft fails a content check.
 */
export function buildDraft(
  cells: Cells,
  focusArea: string,
  stored: MultipleChoiceDraft | undefined,
): { draft: MultipleChoiceDraft; warnings: string[] } {
  const stem = cells.Question ?? '';
  const options = listOptions(cells);
  const correctIndex = parseAnswer(cells.Answer ?? '', options);
  const storedFormat = stored?.stem === stem ? stored.format : undefined;

  const { draft, problems } = checkDraft({
    ...parseKindFields(cells, stored),
    focusArea,
    topic: cells.Topic ?? stored?.topic ?? '',
    format:
      parseChoice(cells, 'Format', QUESTION_FORMATS) ?? storedFormat ?? inferFormat(stem, options),
    difficulty: parseDifficulty(cells.Difficulty) ?? stored?.difficulty ?? DEFAULT_DIFFICULTY,
    stem,
    figure: stored?.figure,
    options,
    correctIndex,
    explanation: cells.Explanation,
    optionNotes: parseNotes(cells, correctIndex, stored),
    takeaway: (cells.Takeaway ?? stored?.takeaway) || undefined,
  });
  if (!draft || draft.kind === 'scenario') {
    throw new RowError(listErrors(problems).map(describeProblem).join(' '));
  }

  const warnings = problems
    .filter(({ field }) => !OPTIONAL_FIELD_PATTERN.test(field))
    .map(describeProblem);
  const answerLetter = OPTION_LETTERS[correctIndex];
  if (answerLetter && cells[`Note ${answerLetter}`]) {
    warnings.push(`Note ${answerLetter} is left out, because ${answerLetter} is the answer.`);
  }
  return { draft, warnings };
}
