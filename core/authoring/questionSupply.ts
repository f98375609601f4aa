import type { AreaPlan } from '../contract/admin/planning.ts';
import { getAreaCode } from '../rules/areas.ts';
import { indexBy, sumBy } from '../rules/collections.ts';
import { WARMUP_LENGTH } from '../rules/questionSelection.ts';
import { formatCount } from '../rules/text.ts';
import type { QuestionDraft } from './drafts.ts';

type Placement = Pick<QuestionDraft, 'focusArea' | 'pool'>;
type FocusAreaPlan = AreaPlan['focusAreas'][number];

/** Counts live questions through a series of edits, so that none leaves a test short. */
export class QuestionSupply {
  readonly #focusAreas: Map<string, FocusAreaPlan>;

  constructor(areas: readonly AreaPlan[]) {
    const focusAreas = areas.flatMap((area) =>
      area.focusAreas.map((focusArea) => ({ ...focusArea, counts: { ...focusArea.counts } })),
    );
    this.#focusAreas = indexBy(focusAreas, ({ code }) => code);
  }

  addQuestion(placement: Placement): void {
    this.#adjustCount(placement, 1);
  }

  /**
   * Records that a question leaves `source` for `target`, or is retired if `target` is null.
   * If a test would run short, records nothing and returns a message for the editor.
   */
  moveQuestion(source: Placement, target: Placement | null): string | null {
    if (source.focusArea === target?.focusArea && source.pool === target.pool) return null;
    this.#adjustCount(source, -1);
    this.#adjustCount(target, 1);
    const shortage = this.#describeShortage(source);
    if (shortage) {
      this.#adjustCount(source, 1);
      this.#adjustCount(target, -1);
    }
    return shortage;
  }

  #adjustCount(placement: Placement | null, delta: number): void {
    const focusArea = placement && this.#focusAreas.get(placement.focusArea);
    if (focusArea) focusArea.counts[placement.pool] += delta;
  }

  #describeShortage({ focusArea: focusAreaCode, pool }: Placement): string | null {
    if (pool === 'exam') {
      const focusArea = this.#focusAreas.get(focusAreaCode);
      if (!focusArea || focusArea.counts.exam >= focusArea.questionCount) return null;
      const required = formatCount(focusArea.questionCount, 'exam question');
      return `A full test needs ${required} in ${focusAreaCode}. Add another one first.`;
    }
    const areaCode = getAreaCode(focusAreaCode);
    const practiceCount = sumBy([...this.#focusAreas.values()], ({ code, counts }) =>
      getAreaCode(code) === areaCode ? counts.practice : 0,
    );
    if (practiceCount >= WARMUP_LENGTH) return null;
    return `A warm-up needs ${WARMUP_LENGTH} practice questions in ${areaCode}. Add another one first.`;
  }
}
