export const QUESTION_REPORT_REASONS = [
  'wrong_key',
  'unclear',
  'bad_figure',
  'typo',
  'other',
] as const;
export const GRADE_REPORT_REASONS = [
  'unfair_grade',
  'misread_reason',
  'case_error',
  'offensive',
  'other',
] as const;

export type ReportReason =
  (typeof QUESTION_REPORT_REASONS)[number] | (typeof GRADE_REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong_key: 'The answer is wrong',
  unclear: 'It is unclear',
  bad_figure: 'The figure is off',
  typo: 'Typo',
  unfair_grade: 'The grade is unfair',
  misread_reason: 'It misread my reason',
  case_error: 'The case has an error',
  offensive: 'The feedback is offensive',
  other: 'Something else',
};
