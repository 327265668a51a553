import type { KeyValueStorage } from '../src/services/storage';

/** Serves as the key-value storage and as the keychain. */
export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
}

export function createFakeStorage(): FakeStorage {
  const assertWritable = (key: string): void => {
    if (storage.isWriteFailing) {
      throw new Error(`isWriteFailing is true, cannot write key "${key}"`);
    }
  };

  const storage: FakeStorage = {
    items: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    async getItem(key) {
      if (storage.isReadFailing) {
        throw new Error(`isReadFailing is true, cannot read key "${key}"`);
      }
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      storage.items.delete(key);
    },
  };
  return storage;
}
