import AsyncStorage from '@react-native-async-storage/async-storage';

/** Device storage. Only `setItem`, which writes one key, is atomic on both platforms. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const deviceStorage: KeyValueStorage = AsyncStorage;
