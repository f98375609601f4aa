import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '@droplight/server/commands/runCommand';
import { findForbiddenSources } from './bundleRules.ts';
import { checkCodegen, checkLibraryCopies, listLinkedLibraries } from './nativeLibraries.ts';
import { buildReleaseBundle, PLATFORMS, type ReleaseBundle } from './releaseBundle.ts';

const TARGET_BUNDLE_BYTES = 3_000_000;

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function formatSize(bytes: number): string {
  return bytes < TARGET_BUNDLE_BYTES
    ? formatMegabytes(bytes)
    : `${formatMegabytes(bytes)} (over the ${formatMegabytes(TARGET_BUNDLE_BYTES)} target)`;
}

function describeBundle({ scriptBytes, bytecodeBytes, sourcePaths }: ReleaseBundle): string {
  const bytecodeSize =
    bytecodeBytes === null ? 'skipped: no compiler for this host' : formatSize(bytecodeBytes);
  return `${sourcePaths.length} modules, minified ${formatSize(scriptBytes)}, Hermes bytecode ${bytecodeSize}`;
}

function runChecks(outputDirectory: string): string[] {
  const libraries = listLinkedLibraries();
  console.log(`${libraries.length} native libraries are autolinked.`);

  const problems = checkLibraryCopies(libraries);
  for (const platform of PLATFORMS) {
    const bundle = buildReleaseBundle(platform, outputDirectory);
    console.log(`${platform}: ${describeBundle(bundle)}`);
    problems.push(...findForbiddenSources(bundle.sourcePaths));
    problems.push(...checkCodegen(platform, libraries, outputDirectory));
  }
  return [...new Set(problems)];
}

await runCommand(() => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'droplight-native-'));
  try {
    const problems = runChecks(outputDirectory);
    if (problems.length > 0) throw new Error(`Native check failed:\n${problems.join('\n')}`);
    console.log('Native check passed.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
