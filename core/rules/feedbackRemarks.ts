import { countWords } from './text.ts';

const MAX_FEEDBACK_WORDS = 160;
const PRIORITIES = ['required', 'high', 'medium', 'low'] as const;

/** One or more sentences that still read correctly when any optional remark is omitted. */
export interface Remark {
  priority: (typeof PRIORITIES)[number];
  text: string;
}

export function createRemark(priority: Remark['priority'], ...sentences: string[]): Remark {
  return { priority, text: sentences.join(' ') };
}

/** Selects every required remark, then by priority each one that fits `MAX_FEEDBACK_WORDS`. */
export function selectRemarks(remarks: readonly Remark[]): Set<Remark> {
  const rankedRemarks = PRIORITIES.flatMap((priority) =>
    remarks.filter((remark) => remark.priority === priority),
  );
  const selectedRemarks = new Set<Remark>();
  let wordCount = 0;
  for (const remark of rankedRemarks) {
    const nextWordCount = wordCount + countWords(remark.text);
    if (remark.priority === 'required' || nextWordCount <= MAX_FEEDBACK_WORDS) {
      selectedRemarks.add(remark);
      wordCount = nextWordCount;
    }
  }
  return selectedRemarks;
}
