import { groupBy, indexBy, sumBy } from '../rules/collections.ts';
import type { AreaContent } from './areaContent.ts';
import { checkDrawing } from './checkDrawing.ts';
import { checkFlashcard } from './checkFlashcard.ts';
import { checkQuestion } from './checkQuestion.ts';
import { checkScenario } from './checkScenario.ts';
import { findNearDuplicateStems, findReusedExplanations } from './findRepeats.ts';
import type { ContentProblem } from './problems.ts';

function describeProblems(id: string, problems: ContentProblem[]): string[] {
  return problems.map(({ field, message }) => `${id}, ${field}: ${message}`);
}

function checkItems({ questions, flashcards, scenarios, drawings }: AreaContent): string[] {
  const questionsById = indexBy(questions, ({ id }) => id);
  return [
    ...questions.flatMap((question) => describeProblems(question.id, checkQuestion(question))),
    ...flashcards.flatMap((card) =>
      describeProblems(card.id, checkFlashcard(card, questionsById.get(card.quizQuestionId))),
    ),
    ...scenarios.flatMap((scenario) => describeProblems(scenario.id, checkScenario(scenario))),
    ...drawings.flatMap(({ id, svg }) => describeProblems(id, checkDrawing(svg))),
  ];
}

function checkIdentifiers({ area, questions, flashcards, scenarios }: AreaContent): string[] {
  const items = [...questions, ...flashcards, ...scenarios];
  const idPrefix = `${area.code.toLowerCase()}-`;
  return [
    ...[...groupBy(items, ({ id }) => id)]
      .filter(([, group]) => group.length > 1)
      .map(([id]) => `${id}: The id is used more than once.`),
    ...items
      .filter(({ id }) => !id.startsWith(idPrefix))
      .map(({ id }) => `${id}: The id must start with "${idPrefix}".`),
    ...items
      .filter(({ focusArea }) => !area.focusAreas.some(({ code }) => code === focusArea))
      .map(({ id, focusArea }) => `${id}: ${focusArea} is not a focus area of ${area.code}.`),
  ];
}

function checkBlueprint({ area, questions }: AreaContent): string[] {
  const messages = area.focusAreas.flatMap(({ code, topics }) =>
    topics
      .filter(
        (topic) =>
          !questions.some((question) => question.focusArea === code && question.topic === topic),
      )
      .map((topic) => `${code}: No question covers "${topic}".`),
  );
  if (sumBy(area.focusAreas, ({ questionCount }) => questionCount) !== area.fullTestLength) {
    messages.push(`${area.code}: The focus area counts do not add up to fullTestLength.`);
  }
  return messages;
}

function checkDrawingUsage({ questions, scenarios, drawings }: AreaContent): string[] {
  const usedIds = [...questions, ...scenarios.flatMap(({ steps }) => steps)].flatMap(
    ({ figure }) => (figure?.kind === 'drawing' ? [figure.drawingId] : []),
  );
  const existingIds = drawings.map(({ id }) => id);
  return [
    ...usedIds
      .filter((id) => !existingIds.includes(id))
      .map((id) => `${id}: The drawing does not exist.`),
    ...existingIds
      .filter((id) => !usedIds.includes(id))
      .map((id) => `${id}: The drawing is not used.`),
  ];
}

function checkRepeats({ questions }: AreaContent): string[] {
  return [
    ...findNearDuplicateStems(questions).map(
      (ids) => `${ids.join(', ')}: The stems are nearly the same.`,
    ),
    ...findReusedExplanations(questions).map(
      (ids) => `${ids.join(', ')}: A note or explanation is reused.`,
    ),
  ];
}

const AREA_CHECKS = [checkItems, checkIdentifiers, checkBlueprint, checkDrawingUsage, checkRepeats];

/** Returns one message per problem. Counts and shares are checked by `measureArea`. */
export function checkArea(content: AreaContent): string[] {
  return AREA_CHECKS.flatMap((check) => check(content));
}
