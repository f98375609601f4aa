import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { judgeSettingsSchema } from './adapters/judges/createJudge.ts';
import { storeSettingsSchema } from './adapters/storeAdapters.ts';
import { REPOSITORY_DIRECTORY } from './paths.ts';

const ENV_FILE_PATH = join(REPOSITORY_DIRECTORY, '.env');

/** Migrations and the LISTEN connections each hold a connection while they use others. */
const MIN_POOL_SIZE = 5;

const integerSchema = z.coerce.number().int();

export const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL like postgres://user:password@host:5432/database',
  }),
  DATABASE_POOL_SIZE: integerSchema.min(MIN_POOL_SIZE).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  REQUESTS_PER_MINUTE: integerSchema.min(1).default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'fatal']).default('info'),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Expected a URL like smtps://user:password@host:465',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@').optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  ...judgeSettingsSchema.shape,
  ...storeSettingsSchema.shape,
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates `environment` merged over the optional file at `envFilePath`. Empty means unset. */
export function readSettings(
  environment: NodeJS.ProcessEnv,
  envFilePath = ENV_FILE_PATH,
): Settings {
  const fileValues = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  const entries = Object.entries({ ...fileValues, ...environment }).filter(([, value]) => value);

  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
