import { MEGABYTE } from '@batchslate/functions/domain/limits';

const MAX_VALUE_BYTES = 2 * MEGABYTE;

/** A stand-in for AsyncStorage with Android's limits: 6 MB in all, and 2 MB to read one value. */
export function createLimitedStorage() {
  return {
    values: new Map(),
    capacityBytes: 6 * MEGABYTE,
    getUsedBytes() {
      return [...this.values].reduce(
        (total, [key, value]) => total + key.length + Buffer.byteLength(value),
        0,
      );
    },
    async getAllKeys() {
      return [...this.values.keys()];
    },
    async getItem(key) {
      const value = this.values.get(key) ?? null;
      if (value?.length > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    async setItem(key, value) {
      const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(this.values.get(key) ?? '');
      if (this.getUsedBytes() + addedBytes > this.capacityBytes) throw new Error('SQLITE_FULL');
      this.values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => this.values.delete(key));
    },
  };
}
