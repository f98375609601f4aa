import type { LedgerLine } from '../contract/grading.ts';

/** A ledger line before it is assigned to a rubric part. */
export type LedgerEntry = Omit<LedgerLine, 'part'>;

/** Returns share number `index` of `total` split into `count` whole numbers, largest first. */
export function getPointShare(total: number, count: number, index: number): number {
  return Math.floor(total / count) + (index < total % count ? 1 : 0);
}

/** Reduces deductions, in order, so that the running total never goes below zero. */
export function clampDeductions(entries: readonly LedgerEntry[]): LedgerEntry[] {
  let balance = 0;
  return entries.map((entry) => {
    const nextBalance = Math.max(0, balance + entry.points);
    const points = nextBalance - balance;
    balance = nextBalance;
    const note = points === 0 && entry.points < 0 ? ' This part had no points left to lose.' : '';
    return { ...entry, points, reason: entry.reason + note };
  });
}
