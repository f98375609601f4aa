import { SECOND_MS } from '@droplight/core/rules/time';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../../features/auth/mailer.ts';

/** Shorter than the app's 15-second request timeout, so that the user sees the mail error. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpOptions {
  /** An `smtp://` or `smtps://` URL, with credentials if the server needs them. */
  url: string;
  from: string;
}

/** Omits the message and the cause, both of which can quote the recipient's address. */
function redactSmtpError(error: unknown): Error {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  return new Error(`SMTP delivery failed: code ${code}, response code ${responseCode ?? 'none'}`);
}

export function createSmtpMailer({ url, from }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (error) {
        throw redactSmtpError(error);
      }
    },
  };
}
