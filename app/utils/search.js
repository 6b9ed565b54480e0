import { getPhoneKey } from '@batchslate/functions/domain/phones';
import { normalizeText } from '@batchslate/functions/domain/text';

/** A phone number matches however it is spaced, and with or without its country code. */
function findPhoneKey(queryText) {
  const compactText = normalizeText(queryText).replace(/[ ()+-]/g, '');
  return /^\d{6,}$/.test(compactText) ? getPhoneKey(compactText) : null;
}

/** `findMatches` returns the `items` whose text contains every word of a query. */
export function createSearchIndex(items, getSearchText) {
  let searchKeys = null;

  function buildKeys() {
    searchKeys ??= items.map((item) => normalizeText(getSearchText(item)));
  }

  function findMatches(queryText) {
    const words = normalizeText(queryText).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    buildKeys();
    const phoneKey = findPhoneKey(queryText);
    const isMatch = (key) =>
      words.every((word) => key.includes(word)) || (phoneKey && key.includes(phoneKey));
    return items.filter((_, index) => isMatch(searchKeys[index]));
  }

  return { buildKeys, findMatches };
}

export function getBatchSearchText({ name, code }) {
  return [name, code].join(' ');
}

export function getStudentSearchText({ name, roll, rolls = [roll], phone, guardianPhone }) {
  return [name, ...rolls, phone, guardianPhone].join(' ');
}
