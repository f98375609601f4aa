import { countCharacters } from './text.ts';

// Forms and the API contract share these validators. Each returns a user-facing message or null.

export const EMAIL_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_REPORT_COMMENT_LENGTH = 500;

const MAX_EMAIL_LENGTH = 254;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 24;
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
// Control characters, zero-width spaces and bidirectional overrides.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\u200B\u200E\u200F\u2028-\u202E\u2060-\u2069]/u;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function getEmailError(email: string): string | null {
  const normalized = normalizeEmail(email);
  const isValid = normalized.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalized);
  return isValid ? null : 'Enter an email address like name@example.com.';
}

export function getPasswordError(password: string): string | null {
  const length = Array.from(password).length;
  if (length < MIN_PASSWORD_LENGTH) return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  if (length > MAX_PASSWORD_LENGTH) return `Use at most ${MAX_PASSWORD_LENGTH} characters.`;
  return null;
}

export function getDisplayNameError(displayName: string): string | null {
  const length = countCharacters(displayName);
  if (length < MIN_DISPLAY_NAME_LENGTH || length > MAX_DISPLAY_NAME_LENGTH) {
    return `Use a name of ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  if (INVISIBLE_CHARACTER_PATTERN.test(displayName.trim())) {
    return 'Use a name without line breaks or hidden characters.';
  }
  return null;
}

export function getTargetAreasError(targetAreas: readonly string[]): string | null {
  return targetAreas.length > 0 ? null : 'Pick at least one test.';
}
