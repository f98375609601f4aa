import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import corePackage from '../core/package.json' with { type: 'json' };
import serverPackage from './package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = join(import.meta.dirname, 'dist');

// core is TypeScript source and must be bundled. Registry packages load from node_modules.
const registryPackages = Object.keys({
  ...corePackage.dependencies,
  ...serverPackage.dependencies,
}).filter((name) => name !== corePackage.name);

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    'src/main.ts',
    'src/adapters/judges/builtIn/judgeWorker.ts',
    'src/commands/addEditor.ts',
    'src/commands/importContent.ts',
    'src/commands/migrate.ts',
  ],
  // src/paths.ts resolves from its output file, so every file must be directly in dist/.
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  external: registryPackages,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});
