import type { KeyObject } from 'node:crypto';
import { emailSchema } from '@droplight/core/contract/auth';
import { APPLICATION_ID } from '@droplight/core/rules/subscriptions';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleSignIn } from '../../features/identity/providers.ts';
import { VerificationError } from '../../http/verification.ts';
import { createJwtVerifier } from '../jwtVerifier.ts';
import { assertSuccess, postForm, type VendorResponse } from '../vendorHttp.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string(),
  // School-managed accounts have an empty address.
  email: emailSchema.nullable().catch(null),
  email_verified: z.union([z.boolean(), z.string()]).optional(),
});

const tokenReplySchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorReplySchema = z.object({ error: z.string() });

interface AppleSignInOptions {
  baseUrl: string;
  /** Android signs in through Apple's web flow, under a Services ID. */
  webClient: { serviceId: string; redirectUri: string } | null;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

function isInvalidGrant({ status, text }: VendorResponse): boolean {
  return status === 400 && errorReplySchema.parse(JSON.parse(text)).error === 'invalid_grant';
}

export function createAppleSignIn({
  baseUrl,
  webClient,
  teamId,
  keyId,
  privateKey,
}: AppleSignInOptions): AppleSignIn {
  const verifyToken = createJwtVerifier({
    keysUrl: `${baseUrl}/auth/keys`,
    issuers: [APPLE_ISSUER],
    audiences: webClient ? [APPLICATION_ID, webClient.serviceId] : [APPLICATION_ID],
    claimsSchema,
  });

  async function postAsClient(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<VendorResponse> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return postForm(baseUrl + path, {
      ...fields,
      client_id: clientId,
      client_secret: clientSecret,
    });
  }

  return {
    async verifyIdentityToken(identityToken, now) {
      const claims = await verifyToken(identityToken, now);
      const isEmailVerified = claims.email_verified === true || claims.email_verified === 'true';
      return {
        subject: claims.sub,
        email: isEmailVerified ? claims.email : null,
        clientId: claims.aud,
        nonceHash: claims.nonce,
      };
    },

    async exchangeCode(authorizationCode, { clientId, subject }) {
      const response = await postAsClient('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code: authorizationCode,
        ...(clientId === webClient?.serviceId && { redirect_uri: webClient.redirectUri }),
      });
      if (isInvalidGrant(response)) throw new VerificationError('Invalid authorizationCode');
      assertSuccess(response, 'Apple code exchange');

      const reply = tokenReplySchema.parse(JSON.parse(response.text));
      if (decodeJwt(reply.id_token).sub !== subject) {
        throw new VerificationError('authorizationCode belongs to another subject');
      }
      return { clientId, refreshToken: reply.refresh_token };
    },

    async revokeGrant({ clientId, refreshToken }) {
      const response = await postAsClient('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      assertSuccess(response, 'Apple token revocation');
    },
  };
}
