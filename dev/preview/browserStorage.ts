import { clear, createStore, get, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';

export interface BrowserStorage {
  createKeyValueStorage(name: string): KeyValueStorage;
  readDatabaseFile(): Promise<Uint8Array | undefined>;
  writeDatabaseFile(bytes: Uint8Array): Promise<void>;
  clearAll(): Promise<void>;
}

/** Each scenario has its own IndexedDB database, so opening one leaves the others as they were. */
export function createBrowserStorage(scenarioName: string): BrowserStorage {
  const store = createStore(`dotworth-${scenarioName}`, 'files');
  return {
    createKeyValueStorage: name => ({
      getItem: async key =>
        (await get<string>(`${name}/${key}`, store)) ?? null,
      setItem: (key, value) => set(`${name}/${key}`, value, store),
    }),
    readDatabaseFile: () => get('database', store),
    writeDatabaseFile: bytes => set('database', bytes, store),
    clearAll: () => clear(store),
  };
}
