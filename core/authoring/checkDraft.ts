import type { z } from 'zod';
import { checkCardExplanation } from './checkFlashcard.ts';
import { checkQuestion } from './checkQuestion.ts';
import { checkScenario } from './checkScenario.ts';
import { draftSchema, type Draft } from './drafts.ts';
import { createError, type ContentProblem } from './problems.ts';

export interface DraftCheck {
  /** Null if any problem is an error. */
  draft: Draft | null;
  problems: ContentProblem[];
}

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'array'
        ? `Add at least ${issue.minimum}.`
        : `Use ${issue.minimum} or more.`;
    case 'too_big':
      return `Use at most ${issue.maximum}.`;
    case 'invalid_type':
      return issue.expected === 'int' ? 'Use a whole number.' : 'This cannot be empty.';
    default:
      return undefined;
  }
}

/** Parses `input`, and words each schema violation for an editor. */
export function parseWithProblems<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): { value: Value | undefined; problems: ContentProblem[] } {
  const { data, error } = schema.safeParse(input, { error: describeIssue });
  const problems = error?.issues.map(({ path, message }) => createError(path.join('.'), message));
  return { value: data, problems: problems ?? [] };
}

function checkContentRules(draft: Draft): ContentProblem[] {
  switch (draft.kind) {
    case 'question':
      return checkQuestion(draft);
    case 'flashcard':
      return [
        ...checkCardExplanation(draft.cardExplanation, 'cardExplanation'),
        ...checkQuestion(draft),
      ];
    case 'scenario':
      return checkScenario(draft);
  }
}

export function listErrors(problems: readonly ContentProblem[]): ContentProblem[] {
  return problems.filter(({ severity }) => severity === 'error');
}

/** Runs the schema and then the content rules. Forms, saves and imports all use it. */
export function checkDraft(input: unknown): DraftCheck {
  const parsed = parseWithProblems(draftSchema, input);
  if (!parsed.value) return { draft: null, problems: parsed.problems };
  const problems = checkContentRules(parsed.value);
  return { draft: listErrors(problems).length === 0 ? parsed.value : null, problems };
}
