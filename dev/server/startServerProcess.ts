import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export interface ServerProcess {
  url: string;
  readUsage(): Promise<{ cpuMs: number; residentMb: number }>;
  /** Ends the process with SIGKILL. Safe to repeat. */
  kill(): Promise<void>;
}

/** Starts the server with the development stand-ins in a separate process. */
export async function startServerProcess(databaseUrl: string, port = 0): Promise<ServerProcess> {
  const child = fork(
    join(import.meta.dirname, 'serverProcessEntry.ts'),
    [databaseUrl, String(port)],
    { execArgv: ['--import', 'tsx'] },
  );
  const exitController = new AbortController();
  const exited = once(child, 'exit').then(([code]) =>
    exitController.abort(`Server process exited with code ${code}`),
  );

  async function receiveMessage<Message>(): Promise<Message> {
    const [message] = await once(child, 'message', { signal: exitController.signal });
    return message as Message;
  }

  return {
    url: await receiveMessage<string>(),
    readUsage() {
      child.send('usage');
      return receiveMessage();
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
