import { formatExamCountdown } from './formatExamCountdown';

test.each([
  [null, 'Add your exam date for a countdown.'],
  ['2027-03-09', 'Exam done? Set your next date.'],
  ['2027-03-10', 'Your exam is today. Good luck.'],
  ['2027-03-11', 'Your exam is tomorrow.'],
  ['2027-03-31', '21 days to your exam'],
])('on 2027-03-10, exam date %s reads "%s"', (examDate, expected) => {
  expect(formatExamCountdown(examDate, '2027-03-10')).toBe(expected);
});
