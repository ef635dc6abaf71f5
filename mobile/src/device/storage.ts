import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './key-value-store';

export function openStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  const ownKeys = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    entries: async () =>
      (await AsyncStorage.multiGet(await ownKeys())).flatMap<[string, string]>(
        ([key, value]) =>
          value === null ? [] : [[key.slice(prefix.length), value]],
      ),
    clear: async () => AsyncStorage.multiRemove(await ownKeys()),
  };
}
