import type { VerifyCodeRequest } from '@droplight/core/contract/auth';
import type { ServerContext } from '../../context.ts';
import { deleteAccount } from '../account/deleteAccount.ts';
import { redeemEmailCode } from '../auth/emailCodes.ts';
import { findCredentials } from '../profiles/queries.ts';

/** Returns false if no account has `request.email`, which only the address's owner can learn. */
export async function deleteAccountWithCode(
  context: ServerContext,
  request: VerifyCodeRequest,
): Promise<boolean> {
  await redeemEmailCode(context, request);
  const credentials = await findCredentials(context.db, request.email);
  if (!credentials) return false;
  await deleteAccount(context, credentials.id);
  return true;
}
