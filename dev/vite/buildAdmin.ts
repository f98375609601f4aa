import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';
import { build } from 'vite';

export async function buildAdmin(outputDirectory: string): Promise<void> {
  await build({
    root: join(REPOSITORY_DIRECTORY, 'admin'),
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}
