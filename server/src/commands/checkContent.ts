import { checkArea } from '@droplight/core/authoring/checkArea';
import { isWithinRange, measureArea, type Metric } from '@droplight/core/authoring/measureArea';
import { formatCount } from '@droplight/core/rules/text';
import { readAreaContent, readBlueprint } from '../features/content/readContentFiles.ts';
import { runCommand } from './runCommand.ts';

function formatMetric(metric: Metric): string {
  const { name, value, unit, min, max } = metric;
  const range = max === Infinity ? `${min} or more` : `${min}-${max}${unit}`;
  const formattedValue = `${unit === '%' ? value.toFixed(1) : value}${unit}`;
  const verdict = isWithinRange(metric) ? '' : '  OUT OF RANGE';
  return `  ${name.padEnd(30)}${formattedValue.padStart(7)}  (${range})${verdict}`;
}

await runCommand(() => {
  const requestedCode = process.argv[2]?.toUpperCase();
  const areas = readBlueprint().areas.filter(
    ({ code }) => !requestedCode || code === requestedCode,
  );
  if (areas.length === 0) throw new Error(`Unknown area "${requestedCode}": expected A1 to A8.`);

  let problemCount = 0;
  for (const area of areas) {
    const content = readAreaContent(area);
    const metrics = measureArea(content);
    const problems = checkArea(content);
    console.log(
      `${area.code} ${area.name}: ${content.questions.length} questions, ${content.flashcards.length} flashcards, ` +
        `${content.scenarios.length} cases, ${content.drawings.length} drawings`,
    );
    for (const metric of metrics) console.log(formatMetric(metric));
    for (const problem of problems) console.log(`  PROBLEM ${problem}`);
    problemCount += problems.length + metrics.filter((metric) => !isWithinRange(metric)).length;
  }

  if (problemCount > 0)
    throw new Error(`Content check failed: ${formatCount(problemCount, 'problem')}.`);
  console.log('Content check passed.');
});
