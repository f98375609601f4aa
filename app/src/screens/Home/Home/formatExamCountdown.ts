import { countDaysBetween } from '@droplight/core/rules/time';

export function formatExamCountdown(examDate: string | null, today: string): string {
  if (examDate === null) return 'Add your exam date for a countdown.';
  const dayCount = countDaysBetween(today, examDate);
  if (dayCount < 0) return 'Exam done? Set your next date.';
  if (dayCount === 0) return 'Your exam is today. Good luck.';
  if (dayCount === 1) return 'Your exam is tomorrow.';
  return `${dayCount} days to your exam`;
}
