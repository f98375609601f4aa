import { traceEvidence } from '../rules/scenarioEvidence.ts';
import { createError, createWarning, hasDuplicates, type ContentProblem } from './problems.ts';
import type { AuthoredScenario, AuthoredStep } from './scenarioSchema.ts';

type ScenarioText = Omit<AuthoredScenario, 'id'>;

function checkCauses({ causeOptions, rootCause, steps }: ScenarioText): ContentProblem[] {
  if (hasDuplicates(causeOptions)) return [createError('causeOptions', 'Two causes are the same.')];
  if (!causeOptions.includes(rootCause)) {
    return [createError('rootCause', 'The root cause must be one of the causes.')];
  }
  const excludedCauses = steps
    .filter((step) => step.role !== 'part_swap')
    .flatMap((step) => step.rulesOut);
  return causeOptions
    .filter((cause) => cause !== rootCause && !excludedCauses.includes(cause))
    .map((cause) => createError('causeOptions', `No test rules out "${cause}".`));
}

function checkStepList({ steps }: ScenarioText): ContentProblem[] {
  const problems: ContentProblem[] = [];
  if (hasDuplicates(steps.map((step) => step.testId))) {
    problems.push(createError('steps', 'Two tests have the same ID.'));
  }
  if (!steps.some((step) => step.role === 'waste')) {
    problems.push(createWarning('steps', 'Add a test that wastes time.'));
  }
  if (!steps.some((step) => step.role === 'part_swap')) {
    problems.push(createWarning('steps', 'Add a step that swaps a part on a guess.'));
  }
  return problems;
}

function listStepErrors(step: AuthoredStep, scenario: ScenarioText): string[] {
  const messages: string[] = [];
  for (const cause of step.rulesOut) {
    if (cause === scenario.rootCause) messages.push('It rules out the root cause.');
    else if (!scenario.causeOptions.includes(cause)) messages.push(`"${cause}" is not a cause.`);
  }
  if (step.confirms.some((cause) => cause !== scenario.rootCause)) {
    messages.push('It confirms something other than the root cause.');
  }
  for (const testId of step.precautions) {
    if (!scenario.steps.some((other) => other !== step && other.testId === testId)) {
      messages.push(`Its precaution "${testId}" is not another test of this case.`);
    }
  }
  if (step.precautions.length > 0 && !step.hazard) {
    messages.push('It has precautions, so describe the hazard of skipping them.');
  }
  if (step.role === 'diagnostic' && step.rulesOut.length + step.confirms.length === 0) {
    messages.push('A diagnostic test must rule out or confirm a cause.');
  }
  const isAlwaysUnsafe = step.hazard !== undefined && step.precautions.length === 0;
  const isWorthRunning = step.role !== 'waste' && step.role !== 'part_swap' && !isAlwaysUnsafe;
  if (isWorthRunning && step.ideas.length === 0) messages.push('Give a sound reason to run it.');
  return messages;
}

function listPathErrors(path: string[], scenario: ScenarioText): string[] {
  const unknownId = path.find((testId) => !scenario.steps.some((step) => step.testId === testId));
  if (unknownId) return [`"${unknownId}" is not a test of this case.`];
  if (hasDuplicates(path)) return ['It repeats a test.'];

  const trace = traceEvidence(scenario, path);
  const requiredPrecautions = trace.flatMap(({ step }) => step.precautions);
  const messages = trace.flatMap(({ step, eliminatedCauses, wasProvedBefore, hazard }) => {
    if (hazard) return [`"${step.label}" is unsafe at that point.`];
    if (wasProvedBefore) return [`The cause is already proved before "${step.label}".`];
    const isUseful =
      step.role === 'basic' ||
      requiredPrecautions.includes(step.testId) ||
      (step.role === 'diagnostic' && eliminatedCauses.length > 0);
    return isUseful ? [] : [`"${step.label}" separates no open cause at that point.`];
  });
  if (!trace.at(-1)?.isProvedAfter) messages.push('It does not prove the root cause.');
  return messages;
}

export function checkScenario(scenario: ScenarioText): ContentProblem[] {
  return [
    ...checkCauses(scenario),
    ...checkStepList(scenario),
    ...scenario.steps.flatMap((step, index) =>
      listStepErrors(step, scenario).map((message) =>
        createError(`steps.${index}`, `Test "${step.testId}": ${message}`),
      ),
    ),
    ...scenario.expertPaths.flatMap((path, index) =>
      listPathErrors(path, scenario).map((message) =>
        createError(`expertPaths.${index}`, `Expert path ${index + 1}: ${message}`),
      ),
    ),
  ];
}
