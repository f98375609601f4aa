import { z } from 'zod';
import { countSchema, timestampSchema } from './common.ts';

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'pro']),
  freeCasesUsed: countSchema,
  expiresAt: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
