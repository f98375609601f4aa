import type { AppleSignInRequest, GoogleSignInRequest } from '@droplight/core/contract/identity';
import type { ComponentType } from 'react';

export interface SystemButtonProps {
  onPress: () => void;
}

export interface AppleProvider {
  /** Apple's own button, on the platform that has one. */
  SystemButton?: ComponentType<SystemButtonProps>;
  /** Resolves to null if the learner cancels. */
  authorize(nonce: string): Promise<AppleSignInRequest | null>;
}

export interface GoogleProvider {
  /** Resolves to null if the learner cancels. */
  authorize(): Promise<GoogleSignInRequest | null>;
}

/** A provider is null if this build lacks its settings. */
export interface IdentityProviders {
  apple: AppleProvider | null;
  google: GoogleProvider | null;
}
