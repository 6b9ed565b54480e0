import { normalizeText } from '@batchslate/functions/domain/text';

/** Returns a function that finds the `items` whose text contains every word of a query. */
export function createSearch(items, getSearchText) {
  let searchKeys = null;
  return (queryText) => {
    const words = normalizeText(queryText).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    searchKeys ??= items.map((item) => normalizeText(getSearchText(item)));
    return items.filter((_, index) => words.every((word) => searchKeys[index].includes(word)));
  };
}

export function getBatchSearchText({ name, code }) {
  return [name, code].join(' ');
}

export function getStudentSearchText({ name, roll, rolls = [roll], phone, guardianPhone }) {
  return [name, ...rolls, phone, guardianPhone].join(' ');
}
