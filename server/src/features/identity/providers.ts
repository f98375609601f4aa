export interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider vouches that the address belongs to this person. */
  email: string | null;
}

export interface AppleIdentity extends VerifiedIdentity {
  /** The token's audience: the bundle id on iOS and the Services ID on Android. */
  clientId: string;
  nonceHash: string;
}

/** What Apple needs to revoke a sign-in. It is unusable without the operator's private key. */
export type AppleGrant = { clientId: string; refreshToken: string };

export interface AppleSignIn {
  verifyIdentityToken(identityToken: string, now: Date): Promise<AppleIdentity>;
  exchangeCode(authorizationCode: string, identity: AppleIdentity): Promise<AppleGrant>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

export interface GoogleSignIn {
  verifyIdentityToken(identityToken: string, now: Date): Promise<VerifiedIdentity>;
}
