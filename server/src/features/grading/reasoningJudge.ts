import type { GradeResult, LedgerLine } from '@droplight/core/contract/grading';

/** A test and the text that a reason for it is compared with. */
export interface ReasonTarget {
  /** The test's label. */
  question: string;
  /** Sound reasons to run the test. Empty if there is none. */
  references: readonly string[];
  misconceptions: readonly string[];
  finding: string;
}

export interface WrittenReason extends ReasonTarget {
  /** The learner's text. Untrusted, and possibly empty. */
  answer: string;
  /** The sentences of the repair order. */
  context: readonly string[];
  /** The causes that the test rules out or confirms. */
  testedCauses: readonly string[];
  untestedCauses: readonly string[];
  otherTests: readonly ReasonTarget[];
  rubricNotes: string;
}

/** The facts of a run that a judge needs in order to write feedback. */
export interface RunSummary {
  chosenCause: string;
  rootCause: string;
  /** The ledger lines that do not depend on the written reasons. */
  ledger: readonly LedgerLine[];
}

export interface JudgeRequest {
  reasons: readonly WrittenReason[];
  /** Null when the reasons are not part of a run, as in an evaluation. */
  run: RunSummary | null;
}

export interface JudgedReason {
  isSound: boolean;
  /** One of the reason's `misconceptions` that is worth showing, or null. */
  commonMistake: string | null;
}

export interface Judgement {
  /** One per entry of `JudgeRequest.reasons`, in order. */
  reasons: JudgedReason[];
  /** Null if the judge writes no feedback, in which case `gradeRun` composes it. */
  feedback: string | null;
}

export interface ReasoningJudge {
  identity: GradeResult['judge'];
  /** Rejects if the judge fails or `signal` aborts. */
  judgeReasons: (request: JudgeRequest, signal: AbortSignal) => Promise<Judgement>;
}
