import { once } from 'node:events';
import { createJudge, judgeSettingsSchema } from '@droplight/server/adapters/judges/createJudge';
import type { ReasoningJudge } from '@droplight/server/features/grading/reasoningJudge';

export interface StallableJudge extends ReasoningJudge {
  /** While true, each new request hangs until its signal aborts. */
  isStalled: boolean;
}

/** Wraps the real judge that the environment selects. */
export function createStallableJudge(): StallableJudge {
  const realJudge = createJudge(judgeSettingsSchema.parse(process.env));
  const judge: StallableJudge = {
    ...realJudge,
    isStalled: false,
    async judgeReasons(request, signal) {
      if (judge.isStalled && !signal.aborted) await once(signal, 'abort');
      signal.throwIfAborted();
      return realJudge.judgeReasons(request, signal);
    },
  };
  return judge;
}
