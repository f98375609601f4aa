import { createPrivateKey, type KeyObject } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@droplight/core/rules/time';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { assertSuccess, postForm } from '../vendorHttp.ts';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const keyFileSchema = z.object({ client_email: z.string(), private_key: z.string() });
const tokenReplySchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

export function parseServiceAccount(keyFile: Buffer): ServiceAccount {
  const fields = keyFileSchema.parse(JSON.parse(keyFile.toString()));
  return { email: fields.client_email, privateKey: createPrivateKey(fields.private_key) };
}

/** Returns a function that resolves to a cached access token for the Play Developer API. */
export function createAccessTokenSource(
  tokenUrl: string,
  { email, privateKey }: ServiceAccount,
): () => Promise<string> {
  let cached: { accessToken: string; expiresAtMs: number } | undefined;

  return async () => {
    if (cached && Date.now() < cached.expiresAtMs - EXPIRY_MARGIN_MS) return cached.accessToken;

    const assertion = await new SignJWT({ iss: email, aud: tokenUrl, scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('1 hour')
      .sign(privateKey);
    const response = await postForm(tokenUrl, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    assertSuccess(response, 'Google access token request');

    const reply = tokenReplySchema.parse(JSON.parse(response.text));
    cached = {
      accessToken: reply.access_token,
      expiresAtMs: Date.now() + reply.expires_in * SECOND_MS,
    };
    return cached.accessToken;
  };
}
