import { MEGABYTE } from '@batchslate/functions/domain/limits';
import { StorageError } from '../errors';
import { openStorageArea, serializeValue } from './storageArea';

// Android's AsyncStorage holds 6 MB, at most 2 MB a value. These budgets leave 2 MB for drafts,
// the outbox and the sign-in. When storage is full, groups are evicted in this order.
const BUDGET_BYTES_BY_GROUP = {
  recent: 1.25 * MEGABYTE,
  rosters: 1.5 * MEGABYTE,
  core: 1.25 * MEGABYTE,
};

const INDEX_KEY = 'index';

let area = null;
// Key → { group, sizeBytes, usedAt }.
let index = new Map();
let indexTimer = null;

function scheduleIndexWrite() {
  clearTimeout(indexTimer);
  indexTimer = setTimeout(() =>
    area?.write(INDEX_KEY, serializeValue(Object.fromEntries(index))).catch(() => {}),
  );
}

export async function openMirror(staffId) {
  const openedArea = openStorageArea(staffId, 'mirror');
  const [keys, storedIndex] = await Promise.all([openedArea.listKeys(), openedArea.read(INDEX_KEY)]);
  area = openedArea;
  index = new Map(keys.filter((key) => storedIndex?.[key]).map((key) => [key, storedIndex[key]]));
  await area.remove(keys.filter((key) => key !== INDEX_KEY && !index.has(key)));
}

export async function clearMirror() {
  const closedArea = area;
  area = null;
  index = new Map();
  await closedArea?.clear();
}

export function listMirrorKeys() {
  return [...index.keys()];
}

export async function readMirror(key) {
  return index.has(key) ? area.read(key) : undefined;
}

export async function removeFromMirror(keys) {
  keys.forEach((key) => index.delete(key));
  scheduleIndexWrite();
  await area?.remove(keys);
}

function listGroupEntries(group) {
  return [...index].filter(([, entry]) => entry.group === group);
}

/** Returns the less recently used keys to evict so that `entry` fits its budget, or null if it cannot. */
function planEviction(key, entry) {
  const otherEntries = listGroupEntries(entry.group).filter(([otherKey]) => otherKey !== key);
  const totalBytes = otherEntries.reduce((total, [, other]) => total + other.sizeBytes, entry.sizeBytes);
  let excessBytes = totalBytes - BUDGET_BYTES_BY_GROUP[entry.group];
  const evictedKeys = [];
  const candidates = otherEntries.filter(([, other]) => other.usedAt < entry.usedAt);
  for (const [otherKey, other] of candidates.sort(([, first], [, second]) => first.usedAt - second.usedAt)) {
    if (excessBytes <= 0) break;
    evictedKeys.push(otherKey);
    excessBytes -= other.sizeBytes;
  }
  return excessBytes <= 0 ? evictedKeys : null;
}

/**
 * Resolves to whether `value` was stored. A value with `isPrefetched` evicts nothing. When a
 * value cannot be stored, its outdated predecessor is removed.
 */
export async function writeMirror(key, value, { group = 'recent', isPrefetched = false } = {}) {
  if (!area) return false;
  const serializedValue = serializeValue(value);
  const usedAt = isPrefetched ? (index.get(key)?.usedAt ?? 0) : Date.now();
  const entry = { group, usedAt, sizeBytes: new TextEncoder().encode(key + serializedValue).length };
  const evictedKeys = planEviction(key, entry);
  if (evictedKeys) {
    index.set(key, entry);
    const [, written] = await Promise.allSettled([
      removeFromMirror(evictedKeys),
      area.write(key, serializedValue),
    ]);
    if (written.status === 'fulfilled') return true;
  }
  await removeFromMirror([key]);
  return false;
}

/** Writes what the user typed to `targetArea`, evicting the mirror group by group if storage is full. */
export async function writeWithEviction(targetArea, key, value) {
  const serializedValue = serializeValue(value);
  const groups = Object.keys(BUDGET_BYTES_BY_GROUP);
  for (;;) {
    try {
      return await targetArea.write(key, serializedValue);
    } catch (error) {
      if (groups.length === 0) throw new StorageError(error);
      await removeFromMirror(listGroupEntries(groups.shift()).map(([evictedKey]) => evictedKey));
    }
  }
}
