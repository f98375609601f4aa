import { readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';
import { NODE_MODULES_DIRECTORY } from './paths.ts';
import { runReactNativeCli, runTool } from './runTool.ts';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  scriptBytes: number;
  /** Null on a host for which Hermes publishes no compiler, such as Linux on Arm. */
  bytecodeBytes: number | null;
  /** The files in the source map, relative to the repository root, with forward slashes. */
  sourcePaths: string[];
}

const HERMES_COMPILER_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Returns the path of the bytecode, or null if this host has no compiler. */
function compileWithHermes(scriptPath: string): string | null {
  const compilerPath = HERMES_COMPILER_BY_HOST[`${process.platform}-${process.arch}`];
  if (!compilerPath) return null;

  const bytecodePath = `${scriptPath}.hbc`;
  // These are the flags of a Gradle release build. The source map takes the debug information.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath];
  runTool(join(NODE_MODULES_DIRECTORY, 'hermes-compiler/hermesc', compilerPath), [
    ...flags,
    scriptPath,
  ]);
  return bytecodePath;
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => relative(REPOSITORY_DIRECTORY, source).replaceAll(sep, '/'));
}

export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const scriptPath = join(outputDirectory, `${platform}.bundle.js`);
  const sourceMapPath = `${scriptPath}.map`;
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': scriptPath,
    'sourcemap-output': sourceMapPath,
  });
  const bytecodePath = compileWithHermes(scriptPath);
  return {
    scriptBytes: statSync(scriptPath).size,
    bytecodeBytes: bytecodePath === null ? null : statSync(bytecodePath).size,
    sourcePaths: readSourcePaths(sourceMapPath),
  };
}
