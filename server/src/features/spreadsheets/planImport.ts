import { compareDrafts } from '@droplight/core/authoring/compareDrafts';
import { QuestionSupply } from '@droplight/core/authoring/questionSupply';
import type { AreaPlan } from '@droplight/core/contract/admin/planning';
import type { ImportedRow } from '@droplight/core/contract/admin/spreadsheets';
import { OPTION_LETTERS } from '@droplight/core/rules/questionFormat';
import type { KeyedDraft } from '../editing/draftConversion.ts';
import { buildDraft, listOptions } from './buildDraft.ts';
import type { BankItem } from './loadBankItems.ts';
import { parseFocusArea, RowError } from './parseCells.ts';
import type { SourceRow } from './readRows.ts';
import { RowMatcher } from './rowMatcher.ts';
import { foldTypography } from './textFolding.ts';

const MAX_TITLE_LENGTH = 200;

export interface PlannedRow {
  outcome: ImportedRow;
  /** Set for a new or changed row. */
  write?: KeyedDraft;
  stored?: BankItem;
}

type RowIdentity = Pick<ImportedRow, 'location' | 'key' | 'title'>;

function identifyRow({ location, cells }: SourceRow): RowIdentity {
  const title = (cells.Concept || cells.Question || '').slice(0, MAX_TITLE_LENGTH);
  return { location, key: cells.ID || null, title };
}

function refuseRow({ location, key, title }: RowIdentity, errors: string[]): PlannedRow {
  return {
    outcome: {
      location,
      key,
      title,
      status: 'refused',
      answer: null,
      errors,
      warnings: [],
      changes: [],
    },
  };
}

function acceptRow(row: SourceRow, areas: readonly AreaPlan[], matcher: RowMatcher): PlannedRow {
  if (![row.cells.Question, ...listOptions(row.cells)].some(Boolean)) {
    throw new RowError('This row has no question or options.');
  }
  const focusArea = parseFocusArea(row.cells, areas);
  const { key, stored, warnings: matchWarnings } = matcher.matchRow(row, focusArea);
  const { draft, warnings: draftWarnings } = buildDraft(row.cells, focusArea, stored?.draft);

  const changes = (stored ? compareDrafts(stored.draft, draft) : []).filter(
    ({ before, after }) => foldTypography(before) !== foldTypography(after),
  );
  const warnings = [...matchWarnings, ...draftWarnings];
  const answer = `${OPTION_LETTERS[draft.correctIndex]}: ${draft.options[draft.correctIndex]}`;
  const outcome = { ...identifyRow(row), key, answer, errors: [], warnings, changes };
  if (stored && changes.length === 0) return { outcome: { ...outcome, status: 'unchanged' } };
  return {
    outcome: { ...outcome, status: stored ? 'changed' : 'new' },
    write: { key, quizKey: stored?.quizKey ?? null, draft },
    stored,
  };
}

/** Refuses the rows that would leave a test short. The file's new questions count as supply. */
function refuseShortages(rows: PlannedRow[], areas: readonly AreaPlan[]): PlannedRow[] {
  const supply = new QuestionSupply(areas);
  for (const { write, stored } of rows) {
    if (!stored && write?.draft.kind === 'question') supply.addQuestion(write.draft);
  }
  return rows.map((row) => {
    const { write, stored } = row;
    if (!stored?.isActive || stored.draft.kind !== 'question' || write?.draft.kind !== 'question') {
      return row;
    }
    const shortage = supply.moveQuestion(stored.draft, write.draft);
    return shortage ? refuseRow(row.outcome, [shortage]) : row;
  });
}

/** Decides what each row would do to the bank. */
export function planImport(
  rows: readonly SourceRow[],
  items: readonly BankItem[],
  areas: readonly AreaPlan[],
): PlannedRow[] {
  const matcher = new RowMatcher(items);
  const plannedRows = rows.map((row) => {
    if (row.errors.length > 0) return refuseRow(identifyRow(row), row.errors);
    try {
      return acceptRow(row, areas, matcher);
    } catch (error) {
      if (error instanceof RowError) return refuseRow(identifyRow(row), [error.message]);
      throw error;
    }
  });
  return refuseShortages(plannedRows, areas);
}
