import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export const REJECTED_ADDRESS = 'rejected@example.com';

const USERNAME = 'droplight';
const PASSWORD = 'p@ss/word';

/** Starts a real SMTP server on loopback, for one test file. It requires a login. */
export async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid login'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_ADDRESS ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => server.close(resolve)));

  return {
    url: `smtp://${USERNAME}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${listener.address().port}`,
    messages,
    findLatestCode: (email) =>
      messages.findLast(({ to }) => to.includes(email))?.source.match(/code is (\d{6})/)[1],
  };
}
