// Digits of the Arabic, Persian, Indic and Thai scripts, and full-width digits.
const NON_ASCII_DIGIT = /[٠-٩۰-۹०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯๐-๙０-９]/g;
const ZERO_CODE_POINTS = [...'٠۰०০੦૦୦௦౦೦൦๐０'].map((zero) => zero.codePointAt(0));
const LATIN_DIACRITIC = /[\u0300-\u036f]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGIT, (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint));
  });
}

export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a comparison key that ignores case, spacing, Latin accents and the script of digits. */
export function normalizeText(text) {
  const lowerCaseText = collapseWhitespace(text).toLowerCase();
  if (PRINTABLE_ASCII.test(lowerCaseText)) return lowerCaseText;
  return normalizeDigits(lowerCaseText.normalize('NFKD').replace(LATIN_DIACRITIC, ''));
}

export function formatNumber(number) {
  return String(number).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count, noun) {
  const pluralSuffix = /(ch|sh|s)$/.test(noun) ? 'es' : 's';
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : pluralSuffix}`;
}

export function shortenText(text, maxLength = 60) {
  const characters = [...collapseWhitespace(text)];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : characters.join('');
}
