import type { AreaContent } from '@droplight/core/authoring/areaContent';
import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';

function listScenarioPassages(scenario: AuthoredScenario): string[][] {
  return [
    [scenario.title, scenario.complaint, ...scenario.symptoms, scenario.recentWork],
    [scenario.rootCause, scenario.rubricNotes, scenario.repair, scenario.verification],
    ...scenario.steps.flatMap((step) => [
      [step.label, ...step.ideas, step.expertReason, ...step.misconceptions],
      [step.finding, step.interpretation],
    ]),
  ];
}

/** Returns the text of all questions and flashcards, and of the cases in `scenarioIds`. */
export function listPassages(
  content: readonly AreaContent[],
  scenarioIds: ReadonlySet<string>,
): string[] {
  return content
    .flatMap(({ questions, flashcards, scenarios }) => [
      ...questions.flatMap(({ stem, options, correctIndex, explanation, optionNotes }) => [
        [stem, options[correctIndex] ?? '', explanation],
        options.flatMap((option, index) => [option, optionNotes[index] ?? '']),
      ]),
      ...flashcards.map(({ concept, explanation }) => [concept, explanation]),
      ...scenarios.filter(({ id }) => scenarioIds.has(id)).flatMap(listScenarioPassages),
    ])
    .map((sentences) => sentences.join(' '));
}
