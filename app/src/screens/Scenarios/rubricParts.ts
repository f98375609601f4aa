import type { RubricPart } from '@droplight/core/contract/grading';
import type { IconName } from '../../components/atoms';

export interface RubricPartInfo {
  part: RubricPart;
  label: string;
  icon: IconName;
  description: string;
}

export const RUBRIC_PARTS: RubricPartInfo[] = [
  {
    part: 'diagnosis',
    label: 'Diagnosis',
    icon: 'target',
    description: 'Name the right cause and prove it: confirm it, or rule out every other suspect.',
  },
  {
    part: 'reasoning',
    label: 'Reasoning',
    icon: 'bulb',
    description: 'Half for tests that narrow the suspects. Half for the reasons you write.',
  },
  {
    part: 'efficiency',
    label: 'Efficiency',
    icon: 'clock',
    description:
      "Your shop minutes against an expert's. Basic checks, precautions and thinking time are free.",
  },
  {
    part: 'safety',
    label: 'Safety',
    icon: 'shield',
    description: 'Make the job safe first, and take no risky shortcuts.',
  },
];
