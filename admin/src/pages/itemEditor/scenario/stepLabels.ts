import type { StepValues } from './scenarioValues';

export const ROLE_LABELS: Record<StepValues['role'], string> = {
  diagnostic: 'Diagnostic',
  basic: 'Basic check',
  precaution: 'Precaution',
  waste: 'Wastes time',
  part_swap: 'Part swap',
};

export function getStepTitle({ label, testId }: StepValues): string {
  return label || `Untitled ${testId}`;
}
