import type { AuthoredFlashcard } from '@droplight/core/authoring/flashcardSchema';
import type { AuthoredQuestion } from '@droplight/core/authoring/questionSchema';
import type { AuthoredScenario, AuthoredStep } from '@droplight/core/authoring/scenarioSchema';
import type { Figure } from '@droplight/core/contract/figures';
import type { AreaCode } from '@droplight/core/rules/areas';

type WithEmbeddedFigure<Item> = Omit<Item, 'figure'> & { figure?: Figure };

/** The content of a revision: the authored item with its drawings embedded. */
export interface StoredContent {
  question: WithEmbeddedFigure<AuthoredQuestion>;
  flashcard: AuthoredFlashcard;
  scenario: Omit<AuthoredScenario, 'steps'> & { steps: WithEmbeddedFigure<AuthoredStep>[] };
}

export type ContentKind = keyof StoredContent;

export type AuthoredItem =
  | { kind: 'question'; content: AuthoredQuestion }
  | { kind: 'flashcard'; content: AuthoredFlashcard }
  | { kind: 'scenario'; content: AuthoredScenario };

export interface Revision<Kind extends ContentKind = ContentKind> {
  kind: Kind;
  itemId: string;
  revisionId: string;
  areaCode: AreaCode;
  focusAreaId: string;
  content: StoredContent[Kind];
}
