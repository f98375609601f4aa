import type { DeviceStorage } from '../../services/deviceStorage';

/** In UTF-16 units, which take at most 3 bytes each in UTF-8. Android's limit is about 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_KEY_SEPARATOR = '#';
/** Stored in place of a split value, followed by its chunk count. No JSON text starts with it. */
const HEADER_PREFIX = 'chunks:';

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Native storage converts to UTF-8, which would corrupt half of a surrogate pair.
    const splitsSurrogatePair = (value.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, index: number): string {
  return key + CHUNK_KEY_SEPARATOR + index;
}

function toStoredEntries([key, value]: [string, string]): [string, string][] {
  if (value.length <= MAX_CHUNK_LENGTH) return [[key, value]];
  const chunks = splitIntoChunks(value);
  return [
    [key, HEADER_PREFIX + chunks.length],
    ...chunks.map((chunk, index): [string, string] => [getChunkKey(key, index), chunk]),
  ];
}

/** Wraps `storage` so that a JSON value of any size can be read back. Keys must not contain "#". */
export function createChunkedStorage(storage: DeviceStorage): DeviceStorage {
  async function readChunks(key: string, header: string): Promise<string> {
    const length = Number(header.slice(HEADER_PREFIX.length));
    const chunkKeys = Array.from({ length }, (_, index) => getChunkKey(key, index));
    const chunks = await storage.readEntries(chunkKeys);
    return chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
  }

  return {
    listKeys: async () =>
      (await storage.listKeys()).filter((key) => !key.includes(CHUNK_KEY_SEPARATOR)),

    async readEntries(keys) {
      const entries = await storage.readEntries(keys);
      for (const [key, value] of Object.entries(entries)) {
        if (value?.startsWith(HEADER_PREFIX)) entries[key] = await readChunks(key, value);
      }
      return entries;
    },

    writeEntries: (entries) =>
      storage.writeEntries(Object.fromEntries(Object.entries(entries).flatMap(toStoredEntries))),

    async removeEntries(keys) {
      const removedKeys = new Set<string | undefined>(keys);
      const storedKeys = await storage.listKeys();
      await storage.removeEntries(
        storedKeys.filter((key) => removedKeys.has(key.split(CHUNK_KEY_SEPARATOR)[0])),
      );
    },
  };
}
