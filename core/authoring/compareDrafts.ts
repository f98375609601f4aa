import { OPTION_LETTERS } from '../rules/questionFormat.ts';
import { getFieldLabel } from './fieldLabels.ts';

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

// The paths whose children are compared one by one.
const CONTAINER_PATH_PATTERN = /^(options|optionNotes|steps|steps\.\d+)$/;

function formatValue(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map(formatValue).join(' | ');
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .filter(([, child]) => child !== undefined)
    .map(([name, child]) => `${name}: ${formatValue(child)}`)
    .sort()
    .join(', ');
}

function listFieldTexts(container: object, pathPrefix = ''): [string, string][] {
  return Object.entries(container).flatMap(([name, value]): [string, string][] => {
    const path = pathPrefix + name;
    if (CONTAINER_PATH_PATTERN.test(path)) return listFieldTexts(value, `${path}.`);
    return [[path, formatValue(path === 'correctIndex' ? OPTION_LETTERS[value] : value)]];
  });
}

/** Lists the fields that differ between two drafts, valid or not, with both values as text. */
export function compareDrafts(before: object, after: object): FieldChange[] {
  const beforeTexts = new Map(listFieldTexts(before));
  const afterTexts = new Map(listFieldTexts(after));
  return [...new Set([...afterTexts.keys(), ...beforeTexts.keys()])]
    .map((path) => ({
      label: getFieldLabel(path),
      before: beforeTexts.get(path) ?? '',
      after: afterTexts.get(path) ?? '',
    }))
    .filter((change) => change.before !== change.after);
}

export function formatChangedFields(changes: readonly FieldChange[]): string {
  return changes.map(({ label }) => label).join('; ');
}
