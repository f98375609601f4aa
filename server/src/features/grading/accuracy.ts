import { countWhere, groupBy } from '@droplight/core/rules/collections';

export interface Outcome {
  kind: string;
  isGood: boolean;
  isCredited: boolean;
}

export interface Accuracy {
  macroF1: number;
  goodCredited: number;
  badCredited: number;
}

function getCreditedShare(outcomes: readonly Outcome[]): number {
  return countWhere(outcomes, ({ isCredited }) => isCredited) / (outcomes.length || 1);
}

function getClassF1(outcomes: readonly Outcome[], isGoodClass: boolean): number {
  const hitCount = countWhere(
    outcomes,
    ({ isGood, isCredited }) => isGood === isGoodClass && isCredited === isGood,
  );
  const errorCount = countWhere(outcomes, ({ isGood, isCredited }) => isGood !== isCredited);
  return (2 * hitCount) / (2 * hitCount + errorCount || 1);
}

function roundFraction(fraction: number): number {
  return Number(fraction.toFixed(4));
}

export function measureAccuracy(outcomes: readonly Outcome[]): Accuracy {
  return {
    macroF1: roundFraction((getClassF1(outcomes, true) + getClassF1(outcomes, false)) / 2),
    goodCredited: roundFraction(getCreditedShare(outcomes.filter(({ isGood }) => isGood))),
    badCredited: roundFraction(getCreditedShare(outcomes.filter(({ isGood }) => !isGood))),
  };
}

function formatRow(kind: string, label: string, count: string, credited: string): string {
  return `${kind.padEnd(30)}${label.padEnd(6)}${count.padStart(6)}${credited.padStart(10)}`;
}

/** Returns a table by kind, good kinds first, and last a JSON line with the overall accuracy. */
export function formatAccuracyReport(outcomes: readonly Outcome[]): string {
  const rows = [true, false].flatMap((isGood) => {
    const groups = groupBy(
      outcomes.filter((outcome) => outcome.isGood === isGood),
      ({ kind }) => kind,
    );
    return [...groups]
      .map(([kind, group]) =>
        formatRow(
          kind,
          isGood ? 'good' : 'bad',
          String(group.length),
          `${Math.round(100 * getCreditedShare(group))}%`,
        ),
      )
      .sort();
  });
  return [
    formatRow('Kind', 'Label', 'Lines', 'Credited'),
    ...rows,
    JSON.stringify(measureAccuracy(outcomes)),
  ].join('\n');
}
