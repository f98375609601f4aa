import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
const learner = await server.signUpLearner();

test('the exam date comes back as the same string', async () => {
  await learner.patch('/profile', { examDate: '2027-03-14' });
  expect((await learner.get('/profile')).body.examDate).toBe('2027-03-14');
});

test.each([
  ['displayName', 'x'],
  ['targetAreas', []],
  ['examDate', '2027-02-30'],
  ['reminderTime', '24:00'],
  ['role', 'editor'],
])('an invalid %s is refused by name', async (field, value) => {
  const reply = await learner.patch('/profile', { [field]: value });
  expect(reply).toMatchObject({ status: 400, body: { message: expect.stringContaining(field) } });
});

test('the address cannot be changed through the profile', async () => {
  expect((await learner.patch('/profile', { email: 'other@example.com' })).body.email).toBe(
    learner.email,
  );
});
