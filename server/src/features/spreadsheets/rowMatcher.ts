import { hash } from 'node:crypto';
import { getKeyPrefix } from '@droplight/core/authoring/fields';
import { getAreaCode } from '@droplight/core/rules/areas';
import { indexBy } from '@droplight/core/rules/collections';
import { listOptions } from './buildDraft.ts';
import type { BankItem } from './loadBankItems.ts';
import { parseKey, RowError } from './parseCells.ts';
import type { SourceRow } from './readRows.ts';
import { foldText } from './textFolding.ts';

const FINGERPRINT_LENGTH = 12;

interface RowMatch {
  key: string;
  stored: BankItem | undefined;
  warnings: string[];
}

function calculateFingerprint(question: {
  focusArea: string;
  stem: string;
  options: string[];
}): string {
  const { focusArea, stem, options } = question;
  const sortedOptions = options.map(foldText).sort();
  const identity = [getAreaCode(focusArea), foldText(stem), sortedOptions];
  return hash('sha256', JSON.stringify(identity)).slice(0, FINGERPRINT_LENGTH);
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

  /** @throws {RowError} if the ID is unusable or an earlier row describes the same item. */
  matchRow({ cells, location }: SourceRow, focusArea: string): RowMatch {
    const stem = cells.Question ?? '';
    const key = cells.ID
      ? parseKey(cells.ID)
      : this.#deriveKey(focusArea, stem, listOptions(cells));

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
    return { key, stored, warnings: this.#listWarnings(stored, stem) };
  }

  #deriveKey(focusArea: string, stem: string, options: string[]): string {
    const fingerprint = calculateFingerprint({ focusArea, stem, options });
    return this.#itemsByFingerprint.get(fingerprint)?.key ?? getKeyPrefix(focusArea) + fingerprint;
  }

  #listWarnings(stored: BankItem | undefined, stem: string): string[] {
    if (stored) return stored.isActive ? [] : [`${stored.key} is retired, and stays retired.`];
    const similar = this.#itemsByStem.get(foldText(stem));
    return similar
      ? [`${similar.key} asks the same question. To replace it, give this row that ID.`]
      : [];
  }
}
