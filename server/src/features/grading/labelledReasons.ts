import { z } from 'zod';
import { readJsonLines } from './jsonLines.ts';
import type { WrittenReason } from './reasoningJudge.ts';
import { getScenario, getStep, type ScenariosById } from './scenarioFiles.ts';
import { buildWrittenReason } from './writtenReason.ts';

const labelSchema = z.object({
  answer: z.string(),
  label: z.string().min(1),
  kind: z.string().nullish(),
});

const caseLineSchema = labelSchema.extend({ scenarioId: z.string(), testId: z.string() });

const standaloneLineSchema = labelSchema.extend({
  question: z.string(),
  references: z.array(z.string()),
  misconceptions: z.array(z.string()).nullish(),
  context: z.string().nullish(),
});

export type CaseLine = z.infer<typeof caseLineSchema>;

export interface LabelledReason {
  reason: WrittenReason;
  isGood: boolean;
  kind: string;
}

/** The fields of a `WrittenReason` that belongs to no case. */
export const NO_CASE_TEXT = {
  finding: '',
  testedCauses: [],
  untestedCauses: [],
  otherTests: [],
  rubricNotes: '',
} satisfies Partial<WrittenReason>;

function attachLabel(
  reason: WrittenReason,
  { label, kind }: z.infer<typeof labelSchema>,
): LabelledReason {
  return { reason, isGood: label === 'correct', kind: kind ?? label };
}

export function resolveCaseLine(line: CaseLine, scenarios: ScenariosById): LabelledReason {
  const scenario = getScenario(scenarios, line.scenarioId);
  return attachLabel(
    buildWrittenReason(scenario, getStep(scenario, line.testId), line.answer),
    line,
  );
}

function parseStandaloneLine(value: unknown): LabelledReason {
  const line = standaloneLineSchema.parse(value);
  const { question, references, answer } = line;
  const context = line.context ? [line.context] : [];
  const misconceptions = line.misconceptions ?? [];
  return attachLabel(
    { ...NO_CASE_TEXT, question, references, misconceptions, context, answer },
    line,
  );
}

export function readCaseLines(path: string): CaseLine[] {
  return readJsonLines(path, (value) => caseLineSchema.parse(value));
}

/** Reads lines that either name a test in `scenarios` or carry their own question and references. */
export function readLabelledReasons(path: string, scenarios: ScenariosById): LabelledReason[] {
  return readJsonLines(path, (value) =>
    typeof value === 'object' && value !== null && 'scenarioId' in value
      ? resolveCaseLine(caseLineSchema.parse(value), scenarios)
      : parseStandaloneLine(value),
  );
}
