const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });
const TARGET_INTERVAL_COUNT = 5;
const ROUND_STEP_FACTORS = [1, 2, 2.5, 5];

export function formatReading(value: number): string {
  // Adding 0 turns -0 into 0.
  return NUMBER_FORMAT.format(value + 0);
}

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

/** Returns an axis with round tick values that covers `values`. */
export function createAxis(values: readonly number[]): Axis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = lowest === highest ? 1 : 0;
  const roughStep = (highest - lowest + 2 * padding) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * (ROUND_STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 10);

  const firstIndex = Math.floor((lowest - padding) / step);
  const lastIndex = Math.ceil((highest + padding) / step);
  const ticks = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { min: firstIndex * step, max: lastIndex * step, ticks };
}

/** Returns where `value` lies in a range, from 0 at `min` to 1 at `max`. */
export function getRangeFraction(
  { min, max }: { min: number; max: number },
  value: number,
): number {
  return (value - min) / (max - min);
}
