import { countWhere } from '@droplight/core/rules/collections';
import {
  ENTAILMENT_MEASURES,
  findRelation,
  isNovelTerm,
  measureEntailment,
  type Entailment,
} from './entailment.ts';
import type { ParsedReason } from './parseReason.ts';

export type ComparedText = Pick<ParsedReason, 'answer' | 'references' | 'question'>;

/** Returns one entailment per reference, best first. */
function listEntailments({ answer, references, question }: ComparedText): Entailment[] {
  return references
    .map((reference) => measureEntailment(answer, reference, question))
    .sort((a, b) => b.score - a.score);
}

/** Returns the answer's share of the references' novel terms, each counted once per reference. */
export function getConsensusRecall({ answer, references, question }: ComparedText): number {
  const novelTerms = references
    .flatMap(({ terms }) => terms)
    .filter((term) => isNovelTerm(term, question));
  return (
    countWhere(novelTerms, (term) => findRelation(term, answer) !== 0) / (novelTerms.length || 1)
  );
}

export function getEntailmentFeatures(text: ComparedText): number[] {
  const entailments = listEntailments(text);
  const agreements = entailments.filter(({ contradiction }) => !contradiction);
  return [
    ...ENTAILMENT_MEASURES.map((measure) => entailments[0]?.[measure] ?? 0),
    agreements[0]?.score ?? 0,
    entailments.find(({ contradiction }) => contradiction)?.score ?? 0,
    Math.max(0, ...agreements.map(({ recall }) => recall)),
    Math.max(0, ...agreements.map(({ novelRecall }) => novelRecall)),
    getConsensusRecall(text),
  ];
}

/** Returns the score against the nearest reference that the answer does not contradict, 0-1. */
export function getAgreementScore(text: ComparedText): number {
  return listEntailments(text).find(({ contradiction }) => !contradiction)?.score ?? 0;
}
