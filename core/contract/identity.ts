import { z } from 'zod';

const identityTokenSchema = z.string().min(1).max(8192);

export const appleNonceSchema = z.object({
  nonce: z.string().min(1).max(200).describe('Single use. The identity token holds its SHA-256.'),
});

export const appleSignInRequestSchema = appleNonceSchema.extend({
  identityToken: identityTokenSchema,
  authorizationCode: z.string().min(1).max(1024),
});

export const googleSignInRequestSchema = z.object({ identityToken: identityTokenSchema });

export type ProviderName = 'apple' | 'google';
export type AppleNonce = z.infer<typeof appleNonceSchema>;
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;
