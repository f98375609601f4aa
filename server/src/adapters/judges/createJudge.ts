import { z } from 'zod';
import type { ReasoningJudge } from '../../features/grading/reasoningJudge.ts';

export const judgeSettingsSchema = z.object({
  GRADER_URL: z.url({ protocol: /^https?$/ }).optional(),
  GRADER_MODEL: z.string().min(1).optional(),
});

export type JudgeSettings = z.infer<typeof judgeSettingsSchema>;

export function createJudge(settings: JudgeSettings): ReasoningJudge {
  return {
    identity: { kind: 'built_in', model: settings.GRADER_MODEL ?? 'droplight-reasons' },
    judgeReasons: ({ reasons }) =>
      Promise.resolve({
        reasons: reasons.map(() => ({ isSound: false, commonMistake: null })),
        feedback: null,
      }),
  };
}
