import type { MultipleChoiceDraft } from '@droplight/core/authoring/drafts';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { Database } from '../../database/client.ts';
import { toDraft, type KeyedDraft } from '../editing/draftConversion.ts';
import { selectQuestionsAndCards } from '../editing/queries.ts';

export interface BankItem extends KeyedDraft {
  draft: MultipleChoiceDraft;
  isActive: boolean;
}

/** Returns every question and flashcard of `areaCode`, or of all areas, live or retired. */
export async function loadBankItems(db: Database, areaCode?: AreaCode): Promise<BankItem[]> {
  const items = await selectQuestionsAndCards(db, { areaCode });
  return items.flatMap((item) => {
    const { key, quizKey, isActive } = item;
    const draft = toDraft(item);
    return draft.kind === 'scenario' ? [] : { key, quizKey, isActive, draft };
  });
}
