import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';
import { mergeConfig, type InlineConfig, type ProxyOptions } from 'vite';
import { createReactNativeWebConfig } from '../../admin/reactNativeWebConfig.ts';

export interface PreviewTargets {
  serverUrl: string;
  controlsUrl: string;
}

export function createPreviewProxy({
  serverUrl,
  controlsUrl,
}: PreviewTargets): Record<string, ProxyOptions> {
  return {
    '/api/': { target: serverUrl, ws: true, rewrite: (path) => path.slice('/api'.length) },
    '/controls/': { target: controlsUrl, rewrite: (path) => path.slice('/controls'.length) },
  };
}

export function createPreviewConfig(isDevelopment: boolean, overrides: InlineConfig): InlineConfig {
  const root = join(REPOSITORY_DIRECTORY, 'dev/preview');
  return mergeConfig(createReactNativeWebConfig(isDevelopment), {
    root,
    configFile: false,
    logLevel: 'error',
    ...overrides,
  });
}
