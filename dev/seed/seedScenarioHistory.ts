import type { AreaCode } from '@droplight/core/rules/areas';
import { DAY_MS } from '@droplight/core/rules/time';
import type { ServerContext } from '@droplight/server/context';
import type { Requester } from '@droplight/server/http/requester';
import { loadLibrary } from '@droplight/server/features/scenarios/loadLibrary';
import { requestGrade } from '@droplight/server/features/scenarios/requestGrade';
import { failOverdueGradings } from '@droplight/server/features/scenarios/writeQueries';
import { completeScenario, waitForGrading, type RunStrategy } from './completeScenario.ts';
import type { SeedLearners } from './seedLogins.ts';
import { shiftClock } from './shiftClock.ts';

interface PastRun {
  learner: keyof SeedLearners;
  daysAgo: number;
  /** That day's Daily Diagnosis, or the first ordinary case of an area. */
  source: 'daily' | AreaCode;
  strategy: RunStrategy;
}

// Oldest first, so that the daily rotation advances in order. `regular` keeps one free case.
const PAST_RUNS: PastRun[] = [
  { learner: 'pro', daysAgo: 20, source: 'A8', strategy: 'unproved' },
  { learner: 'regular', daysAgo: 18, source: 'A5', strategy: 'unproved' },
  { learner: 'pro', daysAgo: 15, source: 'A1', strategy: 'wasteful' },
  { learner: 'regular', daysAgo: 11, source: 'daily', strategy: 'wasteful' },
  { learner: 'pro', daysAgo: 9, source: 'A8', strategy: 'expert' },
  { learner: 'regular', daysAgo: 4, source: 'A6', strategy: 'wasteful' },
  { learner: 'pro', daysAgo: 3, source: 'A7', strategy: 'wasteful' },
  { learner: 'regular', daysAgo: 2, source: 'daily', strategy: 'expert' },
  { learner: 'pro', daysAgo: 2, source: 'daily', strategy: 'expert' },
];

async function seedRun(
  context: ServerContext,
  requester: Requester,
  { daysAgo, source, strategy }: PastRun,
): Promise<void> {
  const pastContext = shiftClock(context, -daysAgo * DAY_MS);
  const library = await loadLibrary(context, pastContext.clock.now());
  const entry = library.find(({ revision, isDaily }) =>
    source === 'daily' ? isDaily : revision.areaCode === source && !revision.content.isDaily,
  );
  if (!entry) throw new Error(`No scenario matches source "${source}"`);
  const key = await completeScenario(pastContext, requester, entry.revision, strategy);

  // Jobs use the unshifted clock, on which the first deadline has passed, so the run needs a retry.
  await failOverdueGradings(context.db, context.clock.now());
  await requestGrade(context, requester, key.runId, {});
  await waitForGrading(context, key);
}

export async function seedScenarioHistory(
  context: ServerContext,
  learners: SeedLearners,
  timeZone: string,
): Promise<void> {
  for (const run of PAST_RUNS) {
    await seedRun(context, { profileId: learners[run.learner], timeZone }, run);
  }
}
