import type { IconName } from '@droplight/app/src/components/atoms';
import type { ItemKind } from '@droplight/core/authoring/drafts';
import type { ItemReference } from '@droplight/core/contract/admin/items';

export interface Section {
  path: string;
  title: string;
  icon: IconName;
}

export const ITEM_SECTIONS: Record<ItemKind, Section & { noun: string; description: string }> = {
  question: {
    path: '/questions',
    title: 'Questions',
    icon: 'clipboard',
    noun: 'question',
    description: 'Practice questions fill warm-ups. Exam questions fill full tests and matches.',
  },
  flashcard: {
    path: '/flashcards',
    title: 'Flashcards',
    icon: 'cards',
    noun: 'flashcard',
    description: 'One concept each, with a quiz that makes the learner apply it.',
  },
  scenario: {
    path: '/cases',
    title: 'Cases',
    icon: 'wrench',
    noun: 'case',
    description: 'Repair orders that learners diagnose one test at a time.',
  },
};

export function getItemPath({ kind, key }: ItemReference): string {
  return `${ITEM_SECTIONS[kind].path}/${key}/edit`;
}
