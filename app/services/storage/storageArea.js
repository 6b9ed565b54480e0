import AsyncStorage from '@react-native-async-storage/async-storage';

// Raising this needs a migration in `read` and a fixture in test/phone/formats.
const FORMAT_VERSION = 1;

export function serializeValue(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns a key-value store under the AsyncStorage prefix of `ownerId` and `areaName`. */
export function openStorageArea(ownerId, areaName) {
  const prefix = `batchslate/${ownerId}/${areaName}/`;

  async function listKeys() {
    const allKeys = await AsyncStorage.getAllKeys().catch(() => []);
    return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  /** Resolves to undefined when the value is absent, damaged or in an unknown format. */
  async function read(key) {
    try {
      const { version, value } = JSON.parse(await AsyncStorage.getItem(prefix + key));
      return version === FORMAT_VERSION ? value : undefined;
    } catch {
      return undefined;
    }
  }

  /** Returns the `[key, value]` entries that pass `isValid`. The others are counted and left in place. */
  async function readAll(isValid) {
    const allEntries = await Promise.all((await listKeys()).map(async (key) => [key, await read(key)]));
    const entries = allEntries.filter(([, value]) => value && isValid(value));
    return { entries, unreadableCount: allEntries.length - entries.length };
  }

  function write(key, serializedValue) {
    return AsyncStorage.setItem(prefix + key, serializedValue);
  }

  /** Never rejects: a leftover save is safe to repeat, and a leftover draft is only offered again. */
  async function remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => prefix + key)).catch(() => {});
  }

  return { listKeys, read, readAll, write, remove, clear: async () => remove(await listKeys()) };
}
