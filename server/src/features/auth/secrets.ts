import { hash as hashDigest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Argon2id is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Hashes a high-entropy token or a lookup key. Use `hashSecret` for guessable values. */
export function hashToken(token: string): string {
  return hashDigest('sha256', token, 'base64url');
}

export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `storedHash` as with one, so timing does not reveal an account. */
export async function verifySecret(
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
