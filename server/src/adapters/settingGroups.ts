import { readFileSync } from 'node:fs';

/** Returns settings that only work together, or null if all are unset. Throws if only some are. */
export function readSettingGroup<Name extends string>(
  settings: Partial<Record<NoInfer<Name>, string>>,
  names: Name[],
): Record<Name, string> | null {
  const presentNames = names.filter((name) => settings[name]);
  const missingNames = names.filter((name) => !settings[name]);
  if (presentNames.length === 0) return null;
  if (missingNames.length > 0) {
    throw new Error(
      `${missingNames.join(', ')} must be set together with ${presentNames.join(', ')}`,
    );
  }
  return settings as Record<Name, string>;
}

/** Parses the file at `path`. The error names the setting and omits the contents, a secret. */
export function readSettingFile<Value>(
  name: string,
  path: string,
  parse: (contents: Buffer) => Value,
): Value {
  try {
    return parse(readFileSync(path));
  } catch {
    throw new Error(`${name}: the file "${path}" is missing, unreadable or in the wrong format`);
  }
}

export function splitSettingList(list: string): string[] {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}
