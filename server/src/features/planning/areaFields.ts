import { hash } from 'node:crypto';
import type { SaveAreaRequest } from '@droplight/core/contract/admin/planning';

type AreaFields = Omit<SaveAreaRequest, 'version'>;

function describeFields(area: AreaFields): string[] {
  return [
    `Name: ${area.name}`,
    `Edition: ${area.blueprintEdition}`,
    `Length: ${area.fullTestLength} questions`,
    `Time limit: ${area.timeLimitMin} minutes`,
    ...area.focusAreas.map(({ code, name, questionCount }) => `${code} ${name}: ${questionCount}`),
  ];
}

/** `contentVersion` cannot serve here: every edit of a question in the area increases it. */
export function calculateAreaVersion(area: AreaFields): string {
  return hash('sha256', JSON.stringify(describeFields(area)), 'base64url');
}

export function describeAreaChanges(before: AreaFields, after: AreaFields): string {
  const previousFields = describeFields(before);
  return describeFields(after)
    .filter((field) => !previousFields.includes(field))
    .join('; ');
}
