import { join } from 'node:path';
import { createJudge } from './adapters/judges/createJudge.ts';
import { readSettingGroup } from './adapters/settingGroups.ts';
import { createSmtpMailer } from './adapters/smtp/smtpMailer.ts';
import { createStoreAdapters } from './adapters/storeAdapters.ts';
import type { ServerDependencies } from './context.ts';
import { createPool } from './database/client.ts';
import { REPOSITORY_DIRECTORY } from './paths.ts';
import type { Settings } from './settings.ts';

/** Opens no connection. Throws if a group of related settings is only partly set. */
export function createProductionDependencies(settings: Settings): ServerDependencies {
  const mail = readSettingGroup(settings, ['SMTP_URL', 'MAIL_FROM']);
  const operator = readSettingGroup(settings, ['OPERATOR_NAME', 'OPERATOR_EMAIL']);
  return {
    ...createStoreAdapters(settings),
    pool: createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    clock: { now: () => new Date() },
    mailer: mail && createSmtpMailer({ url: mail.SMTP_URL, from: mail.MAIL_FROM }),
    judge: createJudge(settings),
    adminDirectory: join(REPOSITORY_DIRECTORY, 'admin/dist'),
    operator: operator && { name: operator.OPERATOR_NAME, contactEmail: operator.OPERATOR_EMAIL },
    logLevel: settings.LOG_LEVEL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  };
}
