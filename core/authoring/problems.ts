export interface ContentProblem {
  /** Dotted path of the field at fault, such as "options" or "steps.3.rulesOut". */
  field: string;
  message: string;
  /** Editors may save an item with warnings. `content:check` fails on both severities. */
  severity: 'error' | 'warning';
}

export function createError(field: string, message: string): ContentProblem {
  return { field, message, severity: 'error' };
}

export function createWarning(field: string, message: string): ContentProblem {
  return { field, message, severity: 'warning' };
}

export function hasDuplicates(values: readonly string[]): boolean {
  return new Set(values.map((value) => value.toLowerCase())).size < values.length;
}
