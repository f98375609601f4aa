import type { AddressInfo } from 'node:net';
import { build, preview } from 'vite';
import { createPreviewConfig, createPreviewProxy, type PreviewTargets } from './previewConfig.ts';

/** Builds the preview with production React, as browser tests and benchmarks use it. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await build(
    createPreviewConfig(false, { build: { outDir: outputDirectory, emptyOutDir: true } }),
  );
}

export async function serveBuiltPreview(
  outputDirectory: string,
  targets: PreviewTargets,
): Promise<{ url: string; stop(): Promise<void> }> {
  const server = await preview(
    createPreviewConfig(false, {
      build: { outDir: outputDirectory },
      preview: { host: '127.0.0.1', port: 0, proxy: createPreviewProxy(targets) },
      logLevel: 'silent',
    }),
  );
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
