// The worker's entry when the server runs from source, because on Node 20 a worker does not inherit
// the tsx loader. The production build emits dist/judgeWorker.js from judgeWorker.ts instead.
import { register } from 'tsx/esm/api';

register();
await import('./judgeWorker.ts');
