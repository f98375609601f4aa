import type pg from 'pg';
import type { ServerContext } from '../../../context.ts';
import { createDatabase, type Database } from '../../../database/client.ts';
import { getChannelName, sendNotifications, type Notification } from './notifications.ts';

/**
 * Exchanges notifications with other processes on one dedicated connection. NOTIFY takes a
 * database-wide lock until its commit, so it is sent after a match's write, not inside it.
 */
export class NotificationChannel {
  readonly #context: ServerContext;
  readonly #outbox: Notification[] = [];
  #connection: { client: pg.PoolClient; db: Database } | null = null;
  #isSending = false;

  constructor(context: ServerContext) {
    this.#context = context;
  }

  get isListening(): boolean {
    return this.#connection !== null;
  }

  async listen(
    processId: string,
    onNotification: (notification: Notification) => void,
  ): Promise<void> {
    const client = await this.#context.pool.connect();
    this.#connection = { client, db: createDatabase(client) };
    client.on('error', () => this.#discardClient(client));
    client.on('notification', ({ channel, payload = '' }) => {
      if (channel === getChannelName(processId))
        onNotification(JSON.parse(payload) as Notification);
    });
    try {
      await client.query(`listen ${client.escapeIdentifier(getChannelName(processId))}`);
    } catch (error) {
      this.#discardClient(client);
      throw error;
    }
    void this.#flushOutbox();
  }

  send(notification: Notification): void {
    this.#outbox.push(notification);
    void this.#flushOutbox();
  }

  close(): void {
    if (this.#connection) this.#discardClient(this.#connection.client);
  }

  #discardClient(client: pg.PoolClient): void {
    if (this.#connection?.client !== client) return;
    this.#connection = null;
    client.release(true);
  }

  /** Notifications that arrive during one query form the next batch. A failed batch is kept. */
  async #flushOutbox(): Promise<void> {
    if (this.#isSending) return;
    this.#isSending = true;
    while (this.#connection && this.#outbox.length > 0) {
      const { client, db } = this.#connection;
      const batch = [...this.#outbox];
      try {
        await sendNotifications(db, batch);
        this.#outbox.splice(0, batch.length);
      } catch (error) {
        this.#context.log.warn({ err: error }, 'Sending match notifications failed');
        this.#discardClient(client);
      }
    }
    this.#isSending = false;
  }
}
