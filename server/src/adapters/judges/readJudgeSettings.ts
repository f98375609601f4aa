import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { REPOSITORY_DIRECTORY } from '../../paths.ts';
import { judgeSettingsSchema, type JudgeSettings } from './createJudge.ts';

/** Reads the judge's settings as the server does, for commands that need no `DATABASE_URL`. */
export function readJudgeSettings(environment: NodeJS.ProcessEnv): JudgeSettings {
  const envFilePath = join(REPOSITORY_DIRECTORY, '.env');
  const fileValues = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const entries = Object.entries({ ...fileValues, ...environment }).filter(([, value]) => value);

  const result = judgeSettingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
