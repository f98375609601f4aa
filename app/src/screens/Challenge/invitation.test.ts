import { extractMatchCode, formatInvitation } from './invitation';

test('a pasted invitation yields its code', () => {
  expect(extractMatchCode(formatInvitation('ABC234'))).toBe('ABC234');
});

test('typed text is normalized and limited to six characters', () => {
  expect(extractMatchCode('abc 2345')).toBe('ABC234');
});
