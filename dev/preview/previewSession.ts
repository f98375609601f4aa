import type { SessionInfo, TokenPair } from '@droplight/core/contract/auth';

/** Stored in `sessionStorage`, so that two tabs can be signed in as two learners. */
export const CREDENTIALS_KEY = 'droplight.credentials';

export async function fetchCredentials(
  previewUrl: string,
  tokens: TokenPair,
): Promise<TokenPair & SessionInfo> {
  const response = await fetch(`${previewUrl}/api/auth/session`, {
    headers: { authorization: `Bearer ${tokens.sessionToken}` },
  });
  return { ...tokens, ...((await response.json()) as SessionInfo) };
}
