import { expect, test } from 'vitest';
import { getDisplayNameError, getEmailError, getPasswordError } from './inputs.ts';
import { normalizeText } from './text.ts';

test.each([' Name+tag@Example.COM ', "o'brien@shop.example.org"])(
  'accepts the address %j',
  (email) => {
    expect(getEmailError(email)).toBeNull();
  },
);

test.each(['name', 'name@shop', 'a@b.com, c@d.com', 'a@b.com\nBcc: c@d.com'])(
  'rejects the address %j',
  (email) => {
    expect(getEmailError(email)).toMatch(/email address/);
  },
);

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('a password of %i code points is valid: %s', (length, expected) => {
  expect(getPasswordError('🔧'.repeat(length)) === null).toBe(expected);
});

test.each([' A ', 'x'.repeat(25), 'two\nlines', '\u200B\u200B'])(
  'rejects the display name %j',
  (displayName) => {
    expect(getDisplayNameError(displayName)).toMatch(/Use a name/);
  },
);

test('normalizeText removes NUL and lone surrogates but keeps pairs', () => {
  expect(normalizeText(' a\0b\uD800c🔧 ')).toBe('abc🔧');
});
