import type { ServerContext } from '@droplight/server/context';
import type { SeedLearners } from './seedLogins.ts';

// PLACEHOLDER
export async function seedCardHistory(
  _context: ServerContext,
  _learners: SeedLearners,
  _timeZone: string,
): Promise<void> {}
