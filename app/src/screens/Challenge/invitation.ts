import { MATCH_CODE_LENGTH, normalizeMatchCode } from '@droplight/core/rules/matchCodes';

const INVITATION_PREFIX = 'Take me on in Droplight. Open Challenge, tap Enter Code and type:';

export function formatInvitation(code: string): string {
  return `${INVITATION_PREFIX} ${code}`;
}

/** Returns the code in typed text, or in a pasted invitation. */
export function extractMatchCode(text: string): string {
  return normalizeMatchCode(text)
    .replace(normalizeMatchCode(INVITATION_PREFIX), '')
    .slice(0, MATCH_CODE_LENGTH);
}
