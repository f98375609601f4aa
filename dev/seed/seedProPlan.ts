import type { ServerContext } from '@droplight/server/context';

// PLACEHOLDER
export async function seedProPlan(_context: ServerContext, _profileId: string): Promise<void> {}
