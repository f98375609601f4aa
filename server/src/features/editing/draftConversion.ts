import { hash } from 'node:crypto';
import type { Draft, TestPool } from '@droplight/core/authoring/drafts';
import type { AuthoredFigure, Figure } from '@droplight/core/contract/figures';
import type { AuthoredItem, StoredContent } from '../content/types.ts';

/** Stored content as editors see it: a flashcard and its quiz question are one item. */
export type ItemContent =
  | { kind: 'question'; content: StoredContent['question'] & { pool: TestPool } }
  | { kind: 'flashcard'; content: StoredContent['flashcard']; quiz: StoredContent['question'] }
  | { kind: 'scenario'; content: StoredContent['scenario'] };

export interface KeyedDraft {
  key: string;
  /** The key of a stored flashcard's quiz question. A new flashcard gets a derived one. */
  quizKey: string | null;
  draft: Draft;
}

function toAuthoredFigure(figure: Figure | undefined): AuthoredFigure | undefined {
  if (figure?.kind !== 'drawing') return figure;
  const { svg: _svg, ...reference } = figure;
  return reference;
}

export function toDraft(item: ItemContent): Draft {
  switch (item.kind) {
    case 'question': {
      const { id: _id, figure, ...fields } = item.content;
      return { kind: item.kind, ...fields, figure: toAuthoredFigure(figure) };
    }
    case 'flashcard': {
      const { id: _id, pool: _pool, figure, ...fields } = item.quiz;
      const { concept, explanation: cardExplanation } = item.content;
      return {
        kind: item.kind,
        ...fields,
        figure: toAuthoredFigure(figure),
        concept,
        cardExplanation,
      };
    }
    case 'scenario': {
      const { id: _id, ...fields } = item.content;
      const steps = fields.steps.map((step) => ({
        ...step,
        figure: toAuthoredFigure(step.figure),
      }));
      return { kind: item.kind, ...fields, steps };
    }
  }
}

export function toAuthoredItems({ key, quizKey, draft }: KeyedDraft): AuthoredItem[] {
  switch (draft.kind) {
    case 'question': {
      const { kind, ...fields } = draft;
      return [{ kind, content: { id: key, ...fields } }];
    }
    case 'flashcard': {
      const { kind, concept, cardExplanation: explanation, ...quiz } = draft;
      const quizQuestionId = quizKey ?? `quiz-${hash('sha256', key).slice(0, 16)}`;
      return [
        {
          kind,
          content: { id: key, focusArea: quiz.focusArea, concept, explanation, quizQuestionId },
        },
        { kind: 'question', content: { id: quizQuestionId, pool: 'card', ...quiz } },
      ];
    }
    case 'scenario': {
      const { kind, ...fields } = draft;
      return [{ kind, content: { id: key, ...fields } }];
    }
  }
}
