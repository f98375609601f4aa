import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import type { WrittenReason } from '../../../features/grading/reasoningJudge.ts';
import { judgeReason, loadModel } from './judgeReason.ts';

export interface WorkerRequest {
  reasons: readonly WrittenReason[];
  /** Receives one `JudgedReason[]`. */
  replyPort: MessagePort;
}

const model = await loadModel(workerData as string);

parentPort?.on('message', ({ reasons, replyPort }: WorkerRequest) => {
  replyPort.postMessage(reasons.map((reason) => judgeReason(model, reason)));
});
