import { setTimeout as sleep } from 'node:timers/promises';
import type { AuthoredScenario } from '@droplight/core/authoring/scenarioSchema';
import type { StepRequest } from '@droplight/core/contract/scenarios';
import { traceEvidence } from '@droplight/core/rules/scenarioEvidence';
import type { ServerContext } from '@droplight/server/context';
import type { Requester } from '@droplight/server/http/requester';
import type { Revision } from '@droplight/server/features/content/types';
import { findRun, type RunKey } from '@droplight/server/features/scenarios/readQueries';
import { recordStep } from '@droplight/server/features/scenarios/recordStep';
import { requestGrade } from '@droplight/server/features/scenarios/requestGrade';
import { startRun } from '@droplight/server/features/scenarios/startRun';

const POLL_INTERVAL_MS = 20;

/** `wasteful` adds a useless test to the expert path; `unproved` omits the path's last test. */
export type RunStrategy = 'expert' | 'wasteful' | 'unproved';

function listTestIds({ steps, expertPaths }: AuthoredScenario, strategy: RunStrategy): string[] {
  const [expertPath = []] = expertPaths;
  if (strategy === 'unproved') return expertPath.slice(0, -1);
  const uselessTest = steps.find(({ role, hazard }) => role === 'waste' && !hazard);
  return strategy === 'wasteful' && uselessTest ? [uselessTest.testId, ...expertPath] : expertPath;
}

function planSteps(scenario: AuthoredScenario, strategy: RunStrategy): StepRequest[] {
  return traceEvidence(scenario, listTestIds(scenario, strategy)).map(({ step }) => ({
    testId: step.testId,
    justification: step.ideas[0] ?? '',
  }));
}

/** Starts a run, takes its steps and names the root cause. It does not wait for the grade. */
export async function completeScenario(
  context: ServerContext,
  requester: Requester,
  { itemId, content }: Revision<'scenario'>,
  strategy: RunStrategy,
): Promise<RunKey> {
  const { id: runId } = await startRun(context, requester, { scenarioId: itemId });
  const key = { profileId: requester.profileId, runId };
  for (const step of planSteps(content, strategy)) await recordStep(context, key, step);
  await requestGrade(context, requester, runId, { chosenCause: content.rootCause });
  return key;
}

/** Resolves once the run is `graded` or `grade_failed`, which its stored deadline guarantees. */
export async function waitForGrading({ db }: ServerContext, key: RunKey): Promise<void> {
  while ((await findRun(db, key))?.status === 'grading') await sleep(POLL_INTERVAL_MS);
}
