import { hash } from 'node:crypto';
import { getKeyPrefix } from '@droplight/core/authoring/fields';
import { getAreaCode } from '@droplight/core/rules/areas';
import { countWhere, indexBy } from '@droplight/core/rules/collections';
import { distance } from 'fastest-levenshtein';
import { listOptions } from './buildDraft.ts';
import type { BankItem } from './loadBankItems.ts';
import { parseKey, RowError } from './parseCells.ts';
import type { SourceRow } from './readRows.ts';
import { foldText } from './textFolding.ts';

const FINGERPRINT_LENGTH = 12;
const MIN_SHARED_OPTION_COUNT = 2;
const MAX_STEM_EDIT_RATIO = 0.5;

interface RowMatch {
  key: string;
  stored: BankItem | undefined;
  warnings: string[];
}

interface QuestionText {
  focusArea: string;
  stem: string;
  options: string[];
}

function calculateFingerprint({ focusArea, stem, options }: QuestionText): string {
  const sortedOptions = options.map(foldText).sort();
  const identity = [getAreaCode(focusArea), foldText(stem), sortedOptions];
  return hash('sha256', JSON.stringify(identity)).slice(0, FINGERPRINT_LENGTH);
}

/** Detects a reused ID, such as two sheets that both number their rows from 1. */
function isUnrelatedQuestion(stored: QuestionText, imported: QuestionText): boolean {
  const storedOptions = stored.options.map(foldText);
  const sharedOptionCount = countWhere(imported.options, (option) =>
    storedOptions.includes(foldText(option)),
  );
  const isSameArea = getAreaCode(stored.focusArea) === getAreaCode(imported.focusArea);
  if (isSameArea && sharedOptionCount >= MIN_SHARED_OPTION_COUNT) return false;

  const editDistance = distance(foldText(stored.stem), foldText(imported.stem));
  return editDistance > MAX_STEM_EDIT_RATIO * Math.max(stored.stem.length, imported.stem.length);
}

/** Decides which item each row of one file describes: by its ID, or else by its text. */
export class RowMatcher {
  readonly #itemsByKey: Map<string, BankItem>;
  readonly #itemsByQuizKey: Map<string | null, BankItem>;
  readonly #itemsByFingerprint: Map<string, BankItem>;
  readonly #itemsByStem: Map<string, BankItem>;
  readonly #locationsByKey = new Map<string, string>();

  constructor(items: readonly BankItem[]) {
    this.#itemsByKey = indexBy(items, ({ key }) => key);
    this.#itemsByQuizKey = indexBy(items, ({ quizKey }) => quizKey);
    this.#itemsByFingerprint = indexBy(items, ({ draft }) => calculateFingerprint(draft));
    this.#itemsByStem = indexBy(items, ({ draft }) => foldText(draft.stem));
  }

  /** @throws {RowError} if the ID is unusable or taken, or an earlier row describes the same item. */
  matchRow({ cells, location }: SourceRow, focusArea: string): RowMatch {
    const question = { focusArea, stem: cells.Question ?? '', options: listOptions(cells) };
    const key = cells.ID ? parseKey(cells.ID) : this.#deriveKey(question);

    const card = this.#itemsByQuizKey.get(key);
    if (card)
      throw new RowError(
        `ID: ${key} is the quiz of the card ${card.key}. Use the card's ID, or a new one.`,
      );
    const earlierLocation = this.#locationsByKey.get(key);
    if (earlierLocation) {
      const duplicate = cells.ID ? `ID: ${key}` : 'Question: This one';
      throw new RowError(`${duplicate} is already used in this file (${earlierLocation}).`);
    }
    this.#locationsByKey.set(key, location);

    const stored = this.#itemsByKey.get(key);
    if (stored && isUnrelatedQuestion(stored.draft, question)) {
      throw new RowError(
        `ID: ${key} belongs to a different question, in ${stored.draft.focusArea}. Give this row a new ID, or leave its ID blank.`,
      );
    }
    return { key, stored, warnings: this.#listWarnings(stored, question.stem) };
  }

  #deriveKey(question: QuestionText): string {
    const fingerprint = calculateFingerprint(question);
    return (
      this.#itemsByFingerprint.get(fingerprint)?.key ??
      getKeyPrefix(question.focusArea) + fingerprint
    );
  }

  #listWarnings(stored: BankItem | undefined, stem: string): string[] {
    if (stored) return stored.isActive ? [] : [`${stored.key} is retired, and stays retired.`];
    const similar = this.#itemsByStem.get(foldText(stem));
    return similar
      ? [`${similar.key} asks the same question. To replace it, give this row that ID.`]
      : [];
  }
}
