import type { ServerContext } from '@droplight/server/context';

// PLACEHOLDER
export async function seedEditor(
  _context: ServerContext,
  _login: { email: string; password: string },
): Promise<void> {}
