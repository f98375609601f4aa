import { checkDraft, listErrors } from '@droplight/core/authoring/checkDraft';
import type { Draft } from '@droplight/core/authoring/drafts';
import { describeProblem } from '@droplight/core/authoring/fieldLabels';
import { QuestionSupply } from '@droplight/core/authoring/questionSupply';
import type { Database } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { listAreaPlans } from '../planning/areaQueries.ts';
import type { StoredItem } from './queries.ts';

export function assertDraftIsValid(draft: Draft): void {
  const errors = listErrors(checkDraft(draft).problems);
  if (errors.length > 0) {
    throw new ApiError(400, 'invalid_content', errors.map(describeProblem).join(' '));
  }
}

/** Refuses a change that leaves too few questions for a test. A null `draft` means retirement. */
export async function assertTestsStayFull(
  tx: Database,
  item: StoredItem,
  draft: Draft | null,
): Promise<void> {
  if (item.kind !== 'question' || !item.isActive) return;
  const supply = new QuestionSupply(await listAreaPlans(tx));
  const shortage = supply.moveQuestion(item.content, draft?.kind === 'question' ? draft : null);
  if (shortage) throw new ApiError(409, 'bank_too_short', shortage);
}
