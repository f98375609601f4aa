import type {
  RepairOrder,
  Scenario,
  ScenarioSummary,
  TestOption,
} from '@droplight/core/contract/scenarios';
import { getScenarioAccess, type ScenarioAllowance } from '@droplight/core/rules/scenarioAccess';
import type { Revision } from '../content/types.ts';
import type { LibraryEntry } from './loadLibrary.ts';
import type { ScenarioStats } from './readQueries.ts';

// Replies are not filtered by their schemas, so these functions copy each public field by name.

export function toRepairOrder(revision: Revision<'scenario'>): RepairOrder {
  const { itemId: id, areaCode, focusAreaId } = revision;
  const { title, difficulty, vehicle, complaint, symptoms, recentWork } = revision.content;
  return { id, areaCode, focusAreaId, title, difficulty, vehicle, complaint, symptoms, recentWork };
}

export function toTestOption({ testId, label, tool, minutes }: TestOption): TestOption {
  return { testId, label, tool, minutes };
}

export function toScenario(
  entry: LibraryEntry,
  allowance: ScenarioAllowance,
  allStats: ScenarioStats[],
): Scenario {
  const stats = allStats.find(({ scenarioId }) => scenarioId === entry.revision.itemId);
  return {
    ...toRepairOrder(entry.revision),
    isDaily: entry.isDaily,
    access: getScenarioAccess(allowance, entry),
    bestGrade: stats?.bestGrade ?? null,
    openRunId: stats?.openRunId ?? null,
    lastSubmittedRunId: stats?.lastSubmittedRunId ?? null,
  };
}

export function toScenarioSummary({ symptoms, recentWork, ...summary }: Scenario): ScenarioSummary {
  return summary;
}
