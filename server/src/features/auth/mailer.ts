export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the message was not accepted. The error must not contain the address. */
  send(message: MailMessage): Promise<void>;
}
