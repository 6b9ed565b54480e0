import { getPhoneKey, PHONE_KEY_LENGTH } from '@batchslate/functions/domain/phones';
import { normalizeText } from '@batchslate/functions/domain/text';

/** A whole phone number matches however it is spaced, and with or without its country code. */
function listQueryWords(queryText) {
  const words = normalizeText(queryText)
    .split(/[ ()-]/)
    .filter(Boolean);
  const joinedText = words.join('');
  const isPhone = /^\+?\d+$/.test(joinedText) && joinedText.length > PHONE_KEY_LENGTH;
  return isPhone ? [getPhoneKey(joinedText)] : words;
}

/** `findMatches` returns the `items` whose text contains every word of a query. */
export function createSearchIndex(items, getSearchText) {
  let searchKeys = null;

  function buildKeys() {
    searchKeys ??= items.map((item) => normalizeText(getSearchText(item)));
  }

  function findMatches(queryText) {
    const words = listQueryWords(queryText);
    if (words.length === 0) return items;
    buildKeys();
    return items.filter((_, index) => words.every((word) => searchKeys[index].includes(word)));
  }

  return { buildKeys, findMatches };
}

export function getBatchSearchText({ name, code }) {
  return [name, code].join(' ');
}

export function getStudentSearchText({ name, roll, rolls = [roll], phone, guardianPhone }) {
  return [name, ...rolls, phone, guardianPhone].join(' ');
}
