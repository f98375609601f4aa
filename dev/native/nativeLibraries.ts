import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '@droplight/server/paths';
import { findDuplicateLibraries } from './bundleRules.ts';
import type { Platform } from './releaseBundle.ts';
import { runReactNativeCli } from './runTool.ts';

interface LinkedLibrary {
  name: string;
  root: string;
}

function readJsonFile<Contents>(path: string): Contents {
  return JSON.parse(readFileSync(path, 'utf8')) as Contents;
}

/** Returns the libraries that Gradle and CocoaPods autolink. */
export function listLinkedLibraries(): LinkedLibrary[] {
  const config = JSON.parse(runReactNativeCli('config')) as {
    dependencies: Record<string, LinkedLibrary>;
  };
  return Object.values(config.dependencies);
}

/** Returns a problem for each library, or React itself, that is installed more than once. */
export function checkLibraryCopies(libraries: LinkedLibrary[]): string[] {
  const lockFile = readJsonFile<{ packages: object }>(
    join(REPOSITORY_DIRECTORY, 'package-lock.json'),
  );
  const names = ['react', 'react-native', ...libraries.map(({ name }) => name)];
  return findDuplicateLibraries(names, Object.keys(lockFile.packages));
}

/** Runs codegen, and returns a problem for each library with a spec that produced no output. */
export function checkCodegen(
  platform: Platform,
  libraries: LinkedLibrary[],
  outputDirectory: string,
): string[] {
  const outputPath = join(outputDirectory, `${platform}-codegen`);
  runReactNativeCli('codegen', { platform, outputPath });
  const fileNames = readdirSync(outputPath, { recursive: true, encoding: 'utf8' }).map((path) =>
    basename(path),
  );

  return libraries.flatMap(({ name, root }) => {
    const { codegenConfig } = readJsonFile<{ codegenConfig?: { name: string } }>(
      join(root, 'package.json'),
    );
    const isMissing =
      codegenConfig && !fileNames.some((fileName) => fileName.startsWith(codegenConfig.name));
    return isMissing ? [`Codegen produced no ${platform} output for ${name}`] : [];
  });
}
