import { MessageChannel, Worker } from 'node:worker_threads';
import type {
  JudgedReason,
  ReasoningJudge,
  WrittenReason,
} from '../../../features/grading/reasoningJudge.ts';
import type { WorkerRequest } from './judgeWorker.ts';

/** Stored with every grade. Increment the number when the weights change. */
const MODEL_NAME = 'droplight-reasons-3';

const WORKER_URL = new URL('./judgeWorker.js', import.meta.url);

function requestVerdicts(
  worker: Worker,
  reasons: readonly WrittenReason[],
  signal: AbortSignal,
): Promise<JudgedReason[]> {
  return new Promise((resolve, reject) => {
    const { port1: resultPort, port2: replyPort } = new MessageChannel();

    function releaseRequest(): void {
      resultPort.close();
      worker.off('error', handleError);
      signal.removeEventListener('abort', handleAbort);
    }
    function handleError(error: Error): void {
      releaseRequest();
      reject(new Error(`The built-in judge failed: ${error.message}`, { cause: error }));
    }
    function handleAbort(): void {
      releaseRequest();
      reject(signal.reason);
    }

    worker.once('error', handleError);
    signal.addEventListener('abort', handleAbort);
    resultPort.once('message', (verdicts: JudgedReason[]) => {
      releaseRequest();
      resolve(verdicts);
    });
    worker.postMessage({ reasons, replyPort } satisfies WorkerRequest, [replyPort]);
  });
}

/**
 * Runs the model in a worker thread that starts on first use. If the worker fails, as when the
 * weights cannot be read, pending calls reject and the next call starts a new one.
 */
export function createBuiltInJudge(weightsDirectory: string): ReasoningJudge {
  let activeWorker: Worker | null = null;

  function startWorker(): Worker {
    const worker = new Worker(WORKER_URL, { workerData: weightsDirectory, execArgv: [] });
    worker.on('error', () => {
      activeWorker = null;
    });
    // Each pending request adds an error listener.
    worker.setMaxListeners(0);
    // Only a pending request's port keeps the process alive.
    worker.unref();
    return worker;
  }

  return {
    identity: { kind: 'built_in', model: MODEL_NAME },
    async judgeReasons({ reasons }, signal) {
      signal.throwIfAborted();
      activeWorker ??= startWorker();
      return { reasons: await requestVerdicts(activeWorker, reasons, signal), feedback: null };
    },
  };
}
