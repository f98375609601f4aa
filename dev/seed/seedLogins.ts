import type { ProfileUpdate } from '@droplight/core/contract/profile';
import { addDays, DAY_MS, getUtcDate } from '@droplight/core/rules/time';
import type { ServerContext } from '@droplight/server/context';
import { findCredentials } from '@droplight/server/features/profiles/queries';
import logins from '../logins.json' with { type: 'json' };
import { createLearner } from './createLearner.ts';
import { seedCardHistory } from './seedCardHistory.ts';
import { seedEditor } from './seedEditor.ts';
import { seedMatchHistory } from './seedMatchHistory.ts';
import { seedProPlan } from './seedProPlan.ts';
import { seedScenarioHistory } from './seedScenarioHistory.ts';
import { seedTestHistory } from './seedTestHistory.ts';
import { shiftClock } from './shiftClock.ts';

type LearnerName = 'new' | 'regular' | 'pro' | 'rival';

/** Profile ids by login name. The profiles were created 30 days ago. */
export type SeedLearners = Record<LearnerName, string>;

const ACCOUNT_AGE_MS = 30 * DAY_MS;

function getLogin(loginName: LearnerName | 'editor'): { email: string; password: string } {
  const login = logins.find(({ name }) => name === loginName);
  if (!login) throw new Error(`logins.json has no login named "${loginName}"`);
  return { email: login.email, password: login.password };
}

/** Creates any missing test login. Histories are seeded only when all learners were missing. */
export async function seedLogins(context: ServerContext): Promise<void> {
  const pastContext = shiftClock(context, -ACCOUNT_AGE_MS);
  let isFirstRun = true;

  async function ensureLearner(name: LearnerName, profile: ProfileUpdate): Promise<string> {
    const login = getLogin(name);
    const existing = await findCredentials(context.db, login.email);
    if (existing) {
      isFirstRun = false;
      return existing.id;
    }
    const { profileId } = await createLearner(pastContext, { ...login, ...profile });
    if (name === 'pro') await seedProPlan(pastContext, profileId);
    return profileId;
  }

  const examDate = addDays(getUtcDate(context.clock.now()), 21);
  const learners: SeedLearners = {
    new: await ensureLearner('new', {
      displayName: 'New Learner',
      role: 'student',
      targetAreas: ['A5', 'A6'],
    }),
    regular: await ensureLearner('regular', {
      displayName: 'Regular Learner',
      role: 'apprentice',
      targetAreas: ['A4', 'A5', 'A6'],
      examDate,
    }),
    pro: await ensureLearner('pro', {
      displayName: 'Pro Learner',
      role: 'technician',
      targetAreas: ['A1', 'A8'],
    }),
    rival: await ensureLearner('rival', {
      displayName: 'Rival Learner',
      role: 'technician',
      targetAreas: ['A5', 'A6'],
    }),
  };
  await seedEditor(context, getLogin('editor'));
  if (!isFirstRun) return;

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const seedHistory of [
    seedTestHistory,
    seedCardHistory,
    seedScenarioHistory,
    seedMatchHistory,
  ]) {
    await seedHistory(context, learners, timeZone);
  }
}
