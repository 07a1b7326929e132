import type { KeyValueStorage } from '@/adapters/storage';

/** Returns undefined when `key` is missing or is not JSON, so that a damaged entry cannot stop the app from starting. */
export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const json = storage.getItem(key);
  try {
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}
