import type { Attempt, AttemptTarget } from '@droplight/core/contract/attempts';

const TARGET_LABELS: Record<AttemptTarget['type'], string> = {
  focus_area: 'focus test',
  missed: 'missed questions',
  saved: 'saved questions',
};

/** Returns a title such as "A5 warm-up". */
export function formatAttemptTitle({
  areaCode,
  kind,
  target,
}: Pick<Attempt, 'areaCode' | 'kind' | 'target'>): string {
  if (target) return `${areaCode} ${TARGET_LABELS[target.type]}`;
  return `${areaCode} ${kind === 'full' ? 'full test' : 'warm-up'}`;
}
