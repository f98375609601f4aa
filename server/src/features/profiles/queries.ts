import { randomInt } from 'node:crypto';
import type { Profile, ProfileUpdate } from '@droplight/core/contract/profile';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../database/client.ts';
import { entitlements } from '../entitlements/tables.ts';
import { profiles } from './tables.ts';

function toProfile({ passwordHash, createdAt, ...fields }: typeof profiles.$inferSelect): Profile {
  return { ...fields, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}

export async function getProfile(db: Database, profileId: string): Promise<Profile> {
  return toProfile(getFirstRow(await db.select().from(profiles).where(eq(profiles.id, profileId))));
}

export async function updateProfile(
  db: Database,
  profileId: string,
  update: ProfileUpdate,
): Promise<Profile> {
  if (Object.keys(update).length === 0) return getProfile(db, profileId);
  const rows = await db.update(profiles).set(update).where(eq(profiles.id, profileId)).returning();
  return toProfile(getFirstRow(rows));
}

/**
 * Returns the id of the profile that owns the verified address `email`, creating the profile if
 * there is none. A null `email` always creates one.
 */
export async function findOrCreateProfile(
  tx: Database,
  email: string | null,
  now: Date,
): Promise<string> {
  const { id } = getFirstRow(
    await tx
      .insert(profiles)
      // Display names are public, so the default is never derived from the address.
      .values({ email, displayName: `Tech ${randomInt(1000, 10_000)}`, createdAt: now })
      .onConflictDoUpdate({ target: profiles.email, set: { email } })
      .returning({ id: profiles.id }),
  );
  await tx.insert(entitlements).values({ profileId: id }).onConflictDoNothing();
  return id;
}

export async function findCredentials(
  db: Database,
  email: string,
): Promise<{ id: string; passwordHash: string | null } | undefined> {
  const [credentials] = await db
    .select({ id: profiles.id, passwordHash: profiles.passwordHash })
    .from(profiles)
    .where(eq(profiles.email, email));
  return credentials;
}

export async function updatePasswordHash(
  db: Database,
  profileId: string,
  passwordHash: string,
): Promise<void> {
  await db.update(profiles).set({ passwordHash }).where(eq(profiles.id, profileId));
}
