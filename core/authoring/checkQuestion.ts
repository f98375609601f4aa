import {
  OPTION_LETTERS,
  parseTechnicianStem,
  TECHNICIAN_OPTIONS,
} from '../rules/questionFormat.ts';
import { createError, createWarning, hasDuplicates, type ContentProblem } from './problems.ts';
import type { AuthoredQuestion } from './questionSchema.ts';

type QuestionText = Omit<AuthoredQuestion, 'id' | 'pool'>;

const QUANTITY_PATTERN = /^([-−+]?\d[\d,]*(?:\.\d+)?)(.*)$/;

function checkDistinctOptions({ options }: QuestionText): ContentProblem[] {
  return hasDuplicates(options) ? [createError('options', 'Two options are the same.')] : [];
}

function checkCatchAllOptions({ options }: QuestionText): ContentProblem[] {
  return options.some((option) => /\b(all|none) of (the above|these)\b/i.test(option))
    ? [
        createError(
          'options',
          'Replace "all of the above" or "none of the above" with a real option.',
        ),
      ]
    : [];
}

function checkNumericOrder({ options }: QuestionText): ContentProblem[] {
  const matches = options.map((option) => QUANTITY_PATTERN.exec(option));
  const units = new Set(matches.map((match) => match?.[2]));
  if (matches.includes(null) || units.size > 1) return [];

  const values = matches.map((match) => Number(match?.[1]?.replaceAll(',', '').replace('−', '-')));
  const ascending = [...values].sort((left, right) => left - right);
  const isOrdered = [ascending, [...ascending].reverse()].some(
    (order) => order.join() === values.join(),
  );
  return isOrdered ? [] : [createWarning('options', 'List the numbers in order.')];
}

function checkTechnicianFormat({ format, stem, options }: QuestionText): ContentProblem[] {
  if (format !== 'technicians') return [];
  const problems: ContentProblem[] = [];
  if (!parseTechnicianStem(stem)) {
    problems.push(
      createError('stem', 'Write "Technician A says … Technician B says … Who is right?"'),
    );
  }
  if (options.some((option, index) => option !== TECHNICIAN_OPTIONS[index])) {
    problems.push(createError('options', `The options must be: ${TECHNICIAN_OPTIONS.join(', ')}.`));
  }
  return problems;
}

function checkNegativeKeyword({ format, stem }: QuestionText): ContentProblem[] {
  if (format !== 'except' && format !== 'least') return [];
  const keyword = format.toUpperCase();
  return stem.includes(keyword)
    ? []
    : [createError('stem', `The question needs ${keyword} in capitals.`)];
}

function checkOptionNotes({ optionNotes, correctIndex }: QuestionText): ContentProblem[] {
  return optionNotes.flatMap((note, index) => {
    const field = `optionNotes.${index}`;
    const letter = OPTION_LETTERS[index];
    if (index === correctIndex) {
      return note
        ? [createError(field, `Option ${letter} is the answer, so it takes no note.`)]
        : [];
    }
    return note ? [] : [createWarning(field, `Say why option ${letter} is wrong.`)];
  });
}

function checkTakeaway({ takeaway }: QuestionText): ContentProblem[] {
  return takeaway ? [] : [createWarning('takeaway', 'Add a one-line takeaway.')];
}

const QUESTION_CHECKS = [
  checkDistinctOptions,
  checkCatchAllOptions,
  checkNumericOrder,
  checkTechnicianFormat,
  checkNegativeKeyword,
  checkOptionNotes,
  checkTakeaway,
];

export function checkQuestion(question: QuestionText): ContentProblem[] {
  return QUESTION_CHECKS.flatMap((check) => check(question));
}
