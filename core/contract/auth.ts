import { z } from 'zod';
import {
  EMAIL_CODE_LENGTH,
  getEmailError,
  getPasswordError,
  MAX_PASSWORD_LENGTH,
  normalizeEmail,
} from '../rules/inputs.ts';
import { createRefinement, uuidSchema } from './common.ts';

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .superRefine(createRefinement(getEmailError));

export const newPasswordSchema = z.string().superRefine(createRefinement(getPasswordError));

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Enter the ${EMAIL_CODE_LENGTH}-digit code.`);

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const verifyCodeRequestSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export const setPasswordRequestSchema = verifyCodeRequestSchema.extend({
  password: newPasswordSchema,
});

export const passwordSignInRequestSchema = z.object({
  email: emailSchema,
  // `max` counts UTF-16 units, and a code point takes up to two.
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH * 2),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokenPairSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });

export const sessionInfoSchema = z.object({
  profileId: uuidSchema,
  idPrefix: z.string().describe('The first 24 characters of the UUIDs that this device creates.'),
});

export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;
export type PasswordSignInRequest = z.infer<typeof passwordSignInRequestSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type SessionInfo = z.infer<typeof sessionInfoSchema>;
