import { expect, test } from 'vitest';
import { getYearlySavingsPct } from './subscriptions.ts';

const monthly = { id: 'monthly', priceMicros: 9_990_000 };

test('the yearly saving is rounded down, so it is never overstated', () => {
  expect(getYearlySavingsPct([monthly, { id: 'yearly', priceMicros: 59_990_000 }])).toBe(49);
});

test('a yearly plan that costs more than 12 months saves nothing', () => {
  expect(getYearlySavingsPct([monthly, { id: 'yearly', priceMicros: 130_000_000 }])).toBe(0);
});

test('no saving is claimed without both prices', () => {
  expect(getYearlySavingsPct([monthly, { id: 'yearly', priceMicros: 0 }])).toBe(0);
});
