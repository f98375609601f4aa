import type { ServerContext, ServerDependencies } from '@droplight/server/context';
import { createServer, type Server } from '@droplight/server/createServer';
import { createPool } from '@droplight/server/database/client';
import type { MailMessage } from '@droplight/server/features/auth/mailer';
import { DEV_ADMIN_DIRECTORY } from '../paths.ts';
import { createMailbox, type Mailbox } from './mailbox.ts';
import { createMovableClock, type MovableClock } from './movableClock.ts';
import { createStallableJudge, type StallableJudge } from './stallableJudge.ts';
import { createStoreStandIns } from './storeStandIns.ts';

export interface DevServer extends Server {
  url: string;
  databaseUrl: string;
  clock: MovableClock;
  mailbox: Mailbox;
  judge: StallableJudge;
  stop(): Promise<void>;
}

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  onMail?: (message: MailMessage) => void;
  beforeListen?: (context: ServerContext) => Promise<void>;
  overrides?: Partial<ServerDependencies>;
}

/** Starts the real server on loopback with the development stand-ins. */
export async function startDevServer({
  databaseUrl,
  port,
  onMail,
  beforeListen,
  overrides,
}: DevServerOptions): Promise<DevServer> {
  const pool = createPool(databaseUrl);
  const clock = createMovableClock();
  const mailbox = createMailbox(onMail);
  const judge = createStallableJudge();
  const server = await createServer({
    pool,
    clock,
    judge,
    mailer: mailbox,
    ...createStoreStandIns(clock),
    adminDirectory: DEV_ADMIN_DIRECTORY,
    operator: { name: 'Droplight', contactEmail: 'support@example.com' },
    logLevel: 'warn',
    trustedProxyCount: 0,
    requestsPerMinute: Number.MAX_SAFE_INTEGER,
    ...overrides,
  });

  async function stop(): Promise<void> {
    await server.app.close();
    await pool.end();
  }

  try {
    await beforeListen?.(server.context);
    const url = await server.app.listen({ host: '127.0.0.1', port });
    return { ...server, url, databaseUrl, clock, mailbox, judge, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
