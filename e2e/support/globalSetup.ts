import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemplateDatabase, dropDatabase } from '../../dev/database/temporaryDatabases.ts';
import { buildPreview } from '../../dev/vite/builtPreview.ts';

export default async function setUpRun() {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'droplight-e2e-'));
  await buildPreview(join(buildDirectory, 'preview'));
  const templateUrl = await createTemplateDatabase();
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  process.env.E2E_TEMPLATE_URL = templateUrl;

  return async () => {
    await dropDatabase(templateUrl);
    await rm(buildDirectory, { recursive: true });
  };
}
