import { readFileSync } from 'node:fs';
import { z } from 'zod';

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
      .join('; ');
  }
  if (error instanceof SyntaxError) return `Invalid JSON: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

/**
 * Reads a JSON Lines file, skipping blank lines.
 * @throws with the path and line number if a line is not JSON or `parseValue` throws.
 */
export function readJsonLines<Item>(path: string, parseValue: (value: unknown) => Item): Item[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        return [parseValue(JSON.parse(line.trim()))];
      } catch (error) {
        throw new Error(`${path}, line ${index + 1}: ${describeError(error)}`, { cause: error });
      }
    });
}
