import type { Area } from '@droplight/core/contract/areas';
import type { Question } from '@droplight/core/contract/questions';
import type { AreaCode } from '@droplight/core/rules/areas';
import { indexBy } from '@droplight/core/rules/collections';
import { LRUCache } from 'lru-cache';
import { getFirstRow, type Database } from '../../database/client.ts';
import {
  listActiveRevisions,
  listAreas,
  listRevisionsById,
  selectContentVersions,
} from './queries.ts';
import { toQuestion } from './questionViews.ts';
import type { ContentKind, Revision } from './types.ts';

const MAX_CACHED_REVISIONS = 20_000;

/** The active content of one area at `area.contentVersion`. Shared between requests: read only. */
export interface AreaBank {
  area: Area;
  examPool: Question[];
  practicePool: Question[];
  questionsById: Map<string, Question>;
  /** By authored id, which is how a flashcard references its quiz. */
  questionsByKey: Map<string, Question>;
  flashcards: Revision<'flashcard'>[];
  scenarios: Revision<'scenario'>[];
}

function filterByKind<Kind extends ContentKind>(
  revisions: (Revision | undefined)[],
  kind: Kind,
): Revision<Kind>[] {
  return revisions.filter((revision): revision is Revision<Kind> => revision?.kind === kind);
}

/**
 * A per-process read cache. It cannot serve stale data: revisions are immutable, and a bank is
 * compared with the stored content version on every read.
 */
export class ContentCache {
  readonly #banks = new Map<AreaCode, AreaBank>();
  readonly #revisions = new LRUCache<string, Revision>({ max: MAX_CACHED_REVISIONS });

  async getBank(db: Database, areaCode: AreaCode): Promise<AreaBank> {
    const versions = await selectContentVersions(db, {});
    const { contentVersion } = getFirstRow(versions.filter(({ code }) => code === areaCode));
    return this.getBankAtVersion(db, areaCode, contentVersion);
  }

  async getAllBanks(db: Database): Promise<AreaBank[]> {
    const banks: AreaBank[] = [];
    for (const { code, contentVersion } of await selectContentVersions(db, {})) {
      banks.push(await this.getBankAtVersion(db, code, contentVersion));
    }
    return banks;
  }

  /** For callers that already read `contentVersion` as part of another statement. */
  async getBankAtVersion(
    db: Database,
    areaCode: AreaCode,
    contentVersion: number,
  ): Promise<AreaBank> {
    const cached = this.#banks.get(areaCode);
    if (cached?.area.contentVersion === contentVersion) return cached;
    const bank = await this.#loadBank(db, areaCode);
    this.#banks.set(areaCode, bank);
    return bank;
  }

  /** Returns revisions in the order of `revisionIds`, omitting unknown ids and other kinds. */
  async getRevisions<Kind extends ContentKind>(
    db: Database,
    kind: Kind,
    revisionIds: string[],
  ): Promise<Revision<Kind>[]> {
    const missingIds = revisionIds.filter((id) => !this.#revisions.get(id));
    if (missingIds.length > 0) this.#storeRevisions(await listRevisionsById(db, missingIds));
    const revisions = revisionIds.map((id) => this.#revisions.get(id));
    return filterByKind(revisions, kind);
  }

  async getQuestions(db: Database, revisionIds: string[]): Promise<Question[]> {
    return (await this.getRevisions(db, 'question', revisionIds)).map(toQuestion);
  }

  #storeRevisions(revisions: Revision[]): void {
    for (const revision of revisions) this.#revisions.set(revision.revisionId, revision);
  }

  async #loadBank(db: Database, areaCode: AreaCode): Promise<AreaBank> {
    // The version is read first: an edit between the two reads only causes one more reload.
    const area = getFirstRow((await listAreas(db)).filter(({ code }) => code === areaCode));
    const revisions = await listActiveRevisions(db, areaCode);
    this.#storeRevisions(revisions);

    const questionsByKey = new Map(
      filterByKind(revisions, 'question').map((revision) => [
        revision.content.id,
        toQuestion(revision),
      ]),
    );
    const questions = [...questionsByKey.values()];
    return {
      area,
      examPool: questions.filter(({ pool }) => pool === 'exam'),
      practicePool: questions.filter(({ pool }) => pool === 'practice'),
      questionsById: indexBy(questions, ({ id }) => id),
      questionsByKey,
      flashcards: filterByKind(revisions, 'flashcard'),
      scenarios: filterByKind(revisions, 'scenario'),
    };
  }
}
