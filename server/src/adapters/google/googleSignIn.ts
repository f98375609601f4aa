import { emailSchema } from '@droplight/core/contract/auth';
import { z } from 'zod';
import type { GoogleSignIn } from '../../features/identity/providers.ts';
import { createJwtVerifier } from '../jwtVerifier.ts';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema.nullable().catch(null),
  email_verified: z.boolean().catch(false),
  hd: z.string().optional(),
});

/** Google hosts only Gmail and Workspace addresses. Any other may have a new owner by now. */
function isEmailAuthoritative({
  email,
  email_verified,
  hd,
}: z.infer<typeof claimsSchema>): boolean {
  return email_verified && Boolean(hd || email?.endsWith('@gmail.com'));
}

/** Checks no nonce, because the phone's sign-in library cannot send one. */
export function createGoogleSignIn(keysUrl: string, clientIds: string[]): GoogleSignIn {
  const verifyToken = createJwtVerifier({
    keysUrl,
    issuers: GOOGLE_ISSUERS,
    audiences: clientIds,
    claimsSchema,
  });
  return {
    async verifyIdentityToken(identityToken, now) {
      const claims = await verifyToken(identityToken, now);
      return { subject: claims.sub, email: isEmailAuthoritative(claims) ? claims.email : null };
    },
  };
}
