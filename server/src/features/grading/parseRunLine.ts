import { stepRequestSchema } from '@droplight/core/contract/scenarios';
import type { CompletedRun } from '@droplight/core/rules/runReview';
import { z } from 'zod';
import { getScenario, getStep, type ScenariosById } from './scenarioFiles.ts';

const runLineSchema = z.object({
  scenarioId: z.string(),
  stepsTaken: z.array(stepRequestSchema),
  chosenCause: z.string(),
});

/**
 * Parses one input line of the `grade` command.
 * @throws if the line describes a run that the API would not have accepted.
 */
export function parseRunLine(value: unknown, scenarios: ScenariosById): CompletedRun {
  const { scenarioId, stepsTaken, chosenCause } = runLineSchema.parse(value);
  const scenario = getScenario(scenarios, scenarioId);
  const steps = stepsTaken.map(({ testId }) => getStep(scenario, testId));

  const repeatedStep = steps.find((step, index) => steps.indexOf(step) !== index);
  if (repeatedStep) throw new Error(`testId "${repeatedStep.testId}" is repeated.`);
  if (!scenario.causeOptions.includes(chosenCause)) {
    throw new Error(
      `chosenCause "${chosenCause}" is not one of: ${scenario.causeOptions.join('; ')}.`,
    );
  }
  return { scenario, stepsTaken, chosenCause };
}
