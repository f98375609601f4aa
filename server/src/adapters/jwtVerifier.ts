import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { z } from 'zod';
import { VerificationError } from '../http/verification.ts';
import { VENDOR_TIMEOUT_MS } from './vendorHttp.ts';

const CLOCK_TOLERANCE_SECONDS = 60;

// jose's other errors mean that the key set could not be loaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

interface JwtVerifierOptions<Claims> {
  keysUrl: string;
  issuers: string[];
  audiences: string[];
  claimsSchema: z.ZodType<Claims>;
}

function rethrowJoseError(cause: unknown): never {
  const isInvalidToken = INVALID_TOKEN_ERRORS.some((errorClass) => cause instanceof errorClass);
  throw isInvalidToken ? new VerificationError('JWT verification failed', { cause }) : cause;
}

/** Verifies RS256 tokens. The key set is cached, and fetched again for an unknown key id. */
export function createJwtVerifier<Claims>({
  keysUrl,
  issuers,
  audiences,
  claimsSchema,
}: JwtVerifierOptions<Claims>): (token: string, now: Date) => Promise<Claims> {
  const keySet = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: VENDOR_TIMEOUT_MS });

  return async (token, now) => {
    const { payload } = await jwtVerify(token, keySet, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['exp'],
      currentDate: now,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch(rethrowJoseError);

    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) throw new VerificationError('Invalid JWT claims', { cause: claims.error });
    return claims.data;
  };
}
