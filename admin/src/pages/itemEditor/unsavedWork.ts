import type { ItemValues } from './formValues';

/** The stored version that the form started from. */
export interface EditBase {
  /** 0 for a new item. */
  version: number;
  values: ItemValues;
}

export interface UnsavedWork {
  base: EditBase;
  values: ItemValues;
}

// Change the number when `ItemValues` changes shape, so that older entries are ignored.
const STORAGE_PREFIX = 'droplight.unsaved.1.';

export function readUnsavedWork(storageKey: string): UnsavedWork | null {
  try {
    return JSON.parse(localStorage.getItem(STORAGE_PREFIX + storageKey) ?? 'null');
  } catch {
    return null;
  }
}

/** Keeps `work` through a reload or an expired session. Null removes it. */
export function writeUnsavedWork(storageKey: string, work: UnsavedWork | null): void {
  try {
    if (work) localStorage.setItem(STORAGE_PREFIX + storageKey, JSON.stringify(work));
    else localStorage.removeItem(STORAGE_PREFIX + storageKey);
  } catch {
    // Storage is full or disabled. The form still works, and still warns before it is left.
  }
}
