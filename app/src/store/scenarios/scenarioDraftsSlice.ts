import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { scenariosApi } from '../api/scenariosApi';

/** The part of an open run that exists only on this phone. */
export interface ScenarioDraft {
  selectedTestId: string | null;
  justificationsByTestId: Record<string, string>;
  crossedOffCauses: string[];
}

type DraftsByRunId = Record<string, ScenarioDraft>;
type DraftAction<Fields> = PayloadAction<{ runId: string } & Fields>;

function createDraft(): ScenarioDraft {
  return { selectedTestId: null, justificationsByTestId: {}, crossedOffCauses: [] };
}

function ensureDraft(drafts: DraftsByRunId, runId: string): ScenarioDraft {
  return (drafts[runId] ??= createDraft());
}

const EMPTY_DRAFT = createDraft();
const initialState: DraftsByRunId = {};
const { getRun, requestGrade } = scenariosApi.endpoints;

export const scenarioDraftsSlice = createSlice({
  name: 'scenarioDrafts',
  initialState,
  reducers: {
    testSelected(drafts, { payload }: DraftAction<{ testId: string | null }>) {
      ensureDraft(drafts, payload.runId).selectedTestId = payload.testId;
    },
    justificationChanged(drafts, { payload }: DraftAction<{ testId: string; text: string }>) {
      ensureDraft(drafts, payload.runId).justificationsByTestId[payload.testId] = payload.text;
    },
    suspectToggled(drafts, { payload: { runId, cause } }: DraftAction<{ cause: string }>) {
      const draft = ensureDraft(drafts, runId);
      draft.crossedOffCauses = draft.crossedOffCauses.includes(cause)
        ? draft.crossedOffCauses.filter((other) => other !== cause)
        : [...draft.crossedOffCauses, cause];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(getRun.matchFulfilled, requestGrade.matchFulfilled),
      (drafts, { payload: run }) => {
        if (run.status !== 'in_progress') delete drafts[run.id];
      },
    );
  },
  selectors: { selectScenarioDraft: (drafts, runId: string) => drafts[runId] ?? EMPTY_DRAFT },
});

export const { testSelected, justificationChanged, suspectToggled } = scenarioDraftsSlice.actions;
export const { selectScenarioDraft } = scenarioDraftsSlice.selectors;
