import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { REJECTED_ADDRESS, startSmtpServer } from '../../../test/smtpServer.ts';
import { createSmtpMailer } from './smtpMailer.ts';

const MESSAGE = { to: 'learner@example.com', subject: 'Your code', text: 'Your code is 123456.' };

const smtpServer = await startSmtpServer();

function createMailer(url = smtpServer.url) {
  return createSmtpMailer({ url, from: 'Droplight <codes@example.com>' });
}

test('a message arrives with its sender, recipient, subject and text', async () => {
  await createMailer().send(MESSAGE);
  const { from, to, source } = smtpServer.messages.at(-1);
  expect({ from, to }).toEqual({ from: 'codes@example.com', to: [MESSAGE.to] });
  expect(source).toContain(`Subject: ${MESSAGE.subject}`);
  expect(source).toContain(MESSAGE.text);
});

test('a rejected recipient fails with the response code and without the address', async () => {
  const error = await createMailer()
    .send({ ...MESSAGE, to: REJECTED_ADDRESS })
    .catch((reason) => reason);
  expect(error.message).toContain('550');
  expect(inspect(error)).not.toContain(REJECTED_ADDRESS);
});

test('a wrong password fails with EAUTH', async () => {
  const url = new URL(smtpServer.url);
  url.password = 'wrong';
  await expect(createMailer(url.href).send(MESSAGE)).rejects.toThrow('EAUTH');
});

test('requireTLS in the URL refuses a server without STARTTLS', async () => {
  const mailer = createMailer(`${smtpServer.url}?requireTLS=true`);
  await expect(mailer.send(MESSAGE)).rejects.toThrow('ETLS');
});
