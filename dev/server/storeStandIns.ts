import type { Clock } from '@droplight/server/context';
import type { StoreDependencies } from '@droplight/server/storeDependencies';

// PLACEHOLDER
export function createStoreStandIns(_clock: Clock): StoreDependencies {
  return {};
}
