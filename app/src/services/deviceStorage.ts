/** Persistent key-value storage. Android cannot read back a value over about 2 MB. */
export interface DeviceStorage {
  listKeys(): Promise<string[]>;
  readEntries(keys: string[]): Promise<Record<string, string | null>>;
  writeEntries(entries: Record<string, string>): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}
