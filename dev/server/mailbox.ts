import type { Mailer, MailMessage } from '@droplight/server/features/auth/mailer';

export interface Mailbox extends Mailer {
  /** Newest first. */
  messages: MailMessage[];
  findLatestCode(email: string): string | undefined;
}

export function createMailbox(onMessage?: (message: MailMessage) => void): Mailbox {
  const messages: MailMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
    findLatestCode: (email) => messages.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
  };
}
