import { OPTION_LETTERS } from '../rules/questionFormat.ts';
import type { ContentProblem } from './problems.ts';

const FIELD_LABELS: Partial<Record<string, string>> = {
  focusArea: 'Focus area',
  topic: 'Topic',
  pool: 'Pool',
  format: 'Format',
  difficulty: 'Difficulty',
  stem: 'Question',
  figure: 'Figure',
  options: 'Options',
  correctIndex: 'Answer',
  explanation: 'Explanation',
  takeaway: 'Takeaway',
  concept: 'Concept',
  cardExplanation: 'Card explanation',
  title: 'Title',
  isDaily: 'Daily Diagnosis pool',
  vehicle: 'Vehicle',
  complaint: 'Complaint',
  symptoms: 'Symptoms',
  recentWork: 'Recent work',
  causeOptions: 'Causes',
  rootCause: 'Root cause',
  steps: 'Tests',
  expertPaths: 'Expert paths',
  rubricNotes: 'Rubric notes',
  repair: 'Repair',
  verification: 'Verification',
  lesson: 'Lesson',
  testId: 'ID',
  label: 'Label',
  tool: 'Tool',
  minutes: 'Minutes',
  role: 'Role',
  finding: 'Finding',
  rulesOut: 'Rules out',
  confirms: 'Confirms',
  precautions: 'Must come first',
  hazard: 'Hazard',
  expertReason: "Expert's reason",
  interpretation: 'Interpretation',
  ideas: 'Sound reasons',
  misconceptions: 'Common mistakes',
};

/** Returns an editor's name for a dotted draft path: "Option B" for "options.1". */
export function getFieldLabel(path: string): string {
  const [name = '', index, ...rest] = path.split('.');
  const label = FIELD_LABELS[name] ?? name;
  if (index === undefined) return label;
  const ordinal = Number(index) + 1;
  switch (name) {
    case 'options':
      return `Option ${OPTION_LETTERS[Number(index)]}`;
    case 'optionNotes':
      return `Note ${OPTION_LETTERS[Number(index)]}`;
    case 'causeOptions':
      return `Cause ${ordinal}`;
    case 'steps':
      return rest.length > 0
        ? `Test ${ordinal}, ${getFieldLabel(rest.join('.'))}`
        : `Test ${ordinal}`;
    default:
      return label;
  }
}

export function describeProblem({ field, message }: ContentProblem): string {
  return `${getFieldLabel(field)}: ${message}`;
}
