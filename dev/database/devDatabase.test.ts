import { expect, test } from 'vitest';
import { describeSetupError } from './devDatabase.ts';

test.each([
  ['ECONNREFUSED', /not answering at 127.0.0.1:5432: start it/],
  ['28P01', /refused the login: set DATABASE_URL=/],
  ['42501', /may not create a database.*CREATEDB/],
])('setup error %s names its cure', (code, expected) => {
  expect(
    describeSetupError({ code, message: '' }, 'postgres://user:secret@127.0.0.1:5432/db'),
  ).toMatch(expected);
});
