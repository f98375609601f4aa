import { checkArea } from '@droplight/core/authoring/checkArea';
import { checkScenario } from '@droplight/core/authoring/checkScenario';
import { isWithinRange, measureArea } from '@droplight/core/authoring/measureArea';
import { expect, test } from 'vitest';
import { readAreaContent, readBlueprint } from './readContentFiles.ts';

const content = readAreaContent(readBlueprint().areas[0]);
const [scenario] = content.scenarios;

const listScenarioMessages = (change) =>
  checkScenario({ ...scenario, ...change }).map(({ message }) => message);

test('an expert path that stops short of proof is reported', () => {
  const expertPaths = [scenario.expertPaths[0].slice(0, -1)];
  expect(listScenarioMessages({ expertPaths })).toContain(
    'Expert path 1: It does not prove the root cause.',
  );
});

test('a rival cause that no test rules out is reported', () => {
  expect(listScenarioMessages({ causeOptions: [...scenario.causeOptions, 'Bad fuel'] })).toContain(
    'No test rules out "Bad fuel".',
  );
});

test('a bank whose key is always A is out of range', () => {
  const questions = content.questions.map((question) => ({ ...question, correctIndex: 0 }));
  const failedMetrics = measureArea({ ...content, questions }).filter(
    (metric) => !isWithinRange(metric),
  );
  expect(failedMetrics.map(({ name }) => name)).toContain('Key is A');
});

test('an uncovered topic is reported', () => {
  const { topic, focusArea } = content.questions[0];
  const questions = content.questions.filter((question) => question.topic !== topic);
  expect(checkArea({ ...content, questions })).toContain(
    `${focusArea}: No question covers "${topic}".`,
  );
});
