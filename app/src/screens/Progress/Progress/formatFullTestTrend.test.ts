import { formatFullTestTrend } from './formatFullTestTrend';

const WARMUP = { kind: 'warmup', scorePct: 100 };

test.each([
  [[], 'No full test yet'],
  [[28], 'Latest full test: 28%'],
  [[28, 28], 'Latest full test: 28%'],
  [[90, 28, 40], 'Latest full test: 40%, up from 28%'],
  [[28, 0], 'Latest full test: 0%, down from 28%'],
])('full test scores %j followed by a warm-up read "%s"', (percents, expected) => {
  const fullTests = percents.map((scorePct) => ({ kind: 'full', scorePct }));
  expect(formatFullTestTrend([...fullTests, WARMUP])).toBe(expected);
});
