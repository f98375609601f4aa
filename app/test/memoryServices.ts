const ANDROID_MAX_ENTRY_BYTES = 2 * 1024 * 1024;

/** Like Android's storage, it stores UTF-8 and accepts an entry over 2 MB but cannot read it. */
export function createMemoryStorage() {
  const entries = new Map();

  function readEntry(key) {
    const value = entries.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_ENTRY_BYTES) {
      throw new Error(`Entry "${key}" exceeds ${ANDROID_MAX_ENTRY_BYTES} bytes`);
    }
    return value;
  }

  return {
    entries,
    listKeys: async () => [...entries.keys()],
    readEntries: async (keys) => Object.fromEntries(keys.map((key) => [key, readEntry(key)])),
    async writeEntries(values) {
      for (const [key, value] of Object.entries(values)) {
        entries.set(key, Buffer.from(value).toString());
      }
    },
    async removeEntries(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}

export function createMemoryTokenVault(initialCredentials) {
  let credentials = initialCredentials;
  return {
    load: async () => credentials,
    async save(newCredentials) {
      credentials = newCredentials;
    },
    async erase() {
      credentials = null;
    },
  };
}

export function createMemoryReminders() {
  const reminders = {
    isAllowed: true,
    scheduledTime: null,
    hasPermission: async () => reminders.isAllowed,
    requestPermission: async () => reminders.isAllowed,
    openSystemSettings: async () => {},
    async scheduleDaily(time) {
      reminders.scheduledTime = time;
    },
    async cancelAll() {
      reminders.scheduledTime = null;
    },
  };
  return reminders;
}
