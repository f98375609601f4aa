// The server and content/ hold every answer key. zod is excluded for its size.
const FORBIDDEN_SOURCE_PATTERNS = [
  /^(admin|bench|content|dev|e2e|server)\//,
  /^app\/(dev|test)\//,
  /(^|\/)node_modules\/zod\//,
];

/** Returns a problem for each of `sourcePaths` that must not be in a release bundle. */
export function findForbiddenSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter((path) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(path)))
    .map((path) => `${path} must not be in a release bundle`);
}

/**
 * Returns a problem for each of `libraryNames` that is not installed exactly once. With two copies,
 * Metro can bundle one while the native build links the other.
 */
export function findDuplicateLibraries(libraryNames: string[], packagePaths: string[]): string[] {
  return libraryNames.flatMap((name) => {
    const copies = packagePaths.filter((path) => path.endsWith(`node_modules/${name}`));
    return copies.length === 1
      ? []
      : [`Expected 1 copy of ${name}, found ${copies.length}: ${copies.join(', ')}`];
  });
}
