import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import type { KeyValueStore } from './key-value-store';

export function openStore(name: string): KeyValueStore {
  const store = createStore(`coffee-cart/${name}`, 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    entries: () => entries<string, string>(store),
    clear: () => clear(store),
  };
}
