import type { DeviceStorage } from '../../services/deviceStorage';
import { createChunkedStorage } from './chunkedStorage';

/** Immutable JSON values by key. A value is rewritten only when its reference changes. */
export type StoredEntries = Map<string, unknown>;

export interface Persistence {
  /** Passes the learner's stored entries to `restore`, then starts mirroring changes. */
  open(profileId: string, restore: (entries: StoredEntries) => void): Promise<void>;
  /** Writes pending changes. Never rejects: a failed write is reported and retried later. */
  flush(): Promise<void>;
  /** Stops mirroring. Erasing also works after an earlier `close` that kept the data. */
  close(options: { shouldErase: boolean }): Promise<void>;
}

interface PersistenceCallbacks {
  getEntries(): StoredEntries;
  onWriteSettled(hasFailed: boolean): void;
}

const STORAGE_FORMAT_VERSION = 1;

/** Returns undefined for a corrupt entry, so that it cannot prevent the others from loading. */
function parseEntry(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function createPersistence(
  deviceStorage: DeviceStorage,
  callbacks: PersistenceCallbacks,
): Persistence {
  const storage = createChunkedStorage(deviceStorage);
  let activePrefix: string | null = null;
  let lastOpenedPrefix: string | null = null;
  let writtenEntries: StoredEntries = new Map();
  let lastWrite = Promise.resolve();
  let isWriteScheduled = false;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  }

  async function writeChanges(prefix: string): Promise<void> {
    const entries = callbacks.getEntries();
    const changed = [...entries].filter(([key, value]) => writtenEntries.get(key) !== value);
    const removedKeys = [...writtenEntries.keys()].filter((key) => !entries.has(key));

    // Writing before removing means that an interruption can duplicate data but never lose it.
    if (changed.length > 0) {
      await storage.writeEntries(
        Object.fromEntries(changed.map(([key, value]) => [prefix + key, JSON.stringify(value)])),
      );
    }
    if (removedKeys.length > 0) await storage.removeEntries(removedKeys.map((key) => prefix + key));
    writtenEntries = entries;
  }

  async function runScheduledWrite(): Promise<void> {
    isWriteScheduled = false;
    if (activePrefix === null) return;
    try {
      await writeChanges(activePrefix);
      callbacks.onWriteSettled(false);
    } catch {
      callbacks.onWriteSettled(true);
    }
  }

  function flush(): Promise<void> {
    if (!isWriteScheduled) {
      isWriteScheduled = true;
      lastWrite = lastWrite.then(runScheduledWrite);
    }
    return lastWrite;
  }

  return {
    flush,

    async open(profileId, restore) {
      const prefix = `v${STORAGE_FORMAT_VERSION}/${profileId}/`;
      const stored = await storage.readEntries(await listKeys(prefix));
      writtenEntries = new Map();
      for (const [key, json] of Object.entries(stored)) {
        const value = parseEntry(json);
        if (value !== undefined) writtenEntries.set(key.slice(prefix.length), value);
      }
      restore(writtenEntries);
      activePrefix = prefix;
      lastOpenedPrefix = prefix;
    },

    async close({ shouldErase }) {
      await flush();
      const prefix = lastOpenedPrefix;
      activePrefix = null;
      await lastWrite;
      if (shouldErase && prefix !== null) await storage.removeEntries(await listKeys(prefix));
    },
  };
}
