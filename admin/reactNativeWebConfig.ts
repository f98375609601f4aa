import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

// The `.web` extensions select the libraries' own web implementations.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Returns the Vite options that render the app's React Native components in a browser. */
export function createReactNativeWebConfig(isDevelopment: boolean): UserConfig {
  return {
    plugins: [react()],
    define: { __DEV__: isDevelopment, global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
  };
}
