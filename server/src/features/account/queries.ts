import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { emailCodes } from '../auth/tables.ts';
import { profiles } from '../profiles/tables.ts';

/** Deletes the profile and, by cascade, every row that it owns. Returns its address, if any. */
export async function deleteProfile(db: Database, profileId: string): Promise<string | null> {
  const [deleted] = await db
    .delete(profiles)
    .where(eq(profiles.id, profileId))
    .returning({ email: profiles.email });
  return deleted?.email ?? null;
}

export async function deleteEmailCodes(db: Database, email: string): Promise<void> {
  await db.delete(emailCodes).where(eq(emailCodes.email, email));
}
