import { normalizeText } from './text.js';

export function indexById(documents) {
  return new Map(documents.map((document) => [document.id, document]));
}

export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function removeDuplicates(items) {
  return [...new Set(items)];
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function compareValues(first, second) {
  return Number(first > second) - Number(first < second);
}

/**
 * Returns a copy of `items` in natural order (1, 2, 10) of the text in `fieldName`. It sorts
 * on precomputed keys, because each Intl.Collator comparison is a native call on a phone.
 */
export function sortByText(items, fieldName) {
  return items
    .map((item) => ({
      item,
      key: normalizeText(item[fieldName]).replace(/\d+/g, (digits) => digits.padStart(20, '0')),
    }))
    .sort((first, second) => compareValues(first.key, second.key))
    .map(({ item }) => item);
}
