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

const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Returns a copy of `items` in natural order (1, 2, 10) of the text in `fieldName`. */
export function sortByText(items, fieldName) {
  return [...items].sort((first, second) => naturalCollator.compare(first[fieldName], second[fieldName]));
}
