import { z } from 'zod';
import { WEIGHTS_DIRECTORY } from '../../features/grading/graderData.ts';
import type { ReasoningJudge } from '../../features/grading/reasoningJudge.ts';
import { createBuiltInJudge } from './builtIn/builtInJudge.ts';
import { createModelServerJudge } from './modelServer/modelServerJudge.ts';

export const judgeSettingsSchema = z.object({
  GRADER_URL: z
    .url({ protocol: /^https?$/, error: 'Expected a URL like http://127.0.0.1:8080' })
    .optional(),
  GRADER_MODEL: z.string().min(1).optional(),
});

export type JudgeSettings = z.infer<typeof judgeSettingsSchema>;

/**
 * Returns the model-server judge if both settings are given, and the built-in judge if neither is.
 * @throws if only one is given.
 */
export function createJudge({
  GRADER_URL: url,
  GRADER_MODEL: model,
}: JudgeSettings): ReasoningJudge {
  if (url && model) return createModelServerJudge({ url, model });
  if (url || model) throw new Error('Set both GRADER_URL and GRADER_MODEL, or neither.');
  return createBuiltInJudge(WEIGHTS_DIRECTORY);
}
