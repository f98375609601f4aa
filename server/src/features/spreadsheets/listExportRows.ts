import { getAreaCode, type AreaCode } from '@droplight/core/rules/areas';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { Database } from '../../database/client.ts';
import type { Cells } from './columns.ts';
import { loadBankItems, type BankItem } from './loadBankItems.ts';

function toCells({ key, draft }: BankItem): Cells {
  const answerLetter = OPTION_LETTERS[draft.correctIndex];
  const isLetterAmbiguous = draft.options.some((option) => /^[a-d]$/i.test(option));
  const cells: Cells = {
    ID: key,
    Area: getAreaCode(draft.focusArea),
    'Focus area': draft.focusArea,
    Question: draft.stem,
    Answer: isLetterAmbiguous ? `Option ${answerLetter}` : answerLetter,
    Explanation: draft.explanation,
    Difficulty: String(draft.difficulty),
    Format: draft.format,
    Topic: draft.topic,
    Takeaway: draft.takeaway,
    ...(draft.kind === 'question'
      ? { Pool: draft.pool }
      : { Pool: 'card', Concept: draft.concept, 'Card explanation': draft.cardExplanation }),
  };
  for (const [index, letter] of OPTION_LETTERS.entries()) {
    cells[letter] = draft.options[index];
    cells[`Note ${letter}`] = draft.optionNotes[index] ?? '';
  }
  return cells;
}

/** Returns a row for each live question and flashcard of `areaCode`, or of all areas. */
export async function listExportRows(db: Database, areaCode?: AreaCode): Promise<Cells[]> {
  return (await loadBankItems(db, areaCode)).filter(({ isActive }) => isActive).map(toCells);
}
