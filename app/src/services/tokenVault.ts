import type { SessionInfo, TokenPair } from '@droplight/core/contract/auth';

export type Credentials = TokenPair & SessionInfo;

/** Secure storage for the signed-in session. */
export interface TokenVault {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  erase(): Promise<void>;
}
