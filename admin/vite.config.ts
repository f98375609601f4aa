import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from './reactNativeWebConfig.ts';

export default defineConfig(
  mergeConfig(createReactNativeWebConfig(false), {
    base: '/admin/',
    // The content security policy allows no data: URLs.
    build: { assetsInlineLimit: 0 },
  }),
);
