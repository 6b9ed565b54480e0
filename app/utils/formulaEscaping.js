// Leading apostrophes count too, so that escaping is reversible.
const FORMULA_PATTERN = /^'*\s*[=+\-@\t\r]/;

/** Puts an apostrophe before text that a spreadsheet would run as a formula. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Undoes `escapeFormula`, and the two ways in which people keep a leading zero: '007 and ="007". */
export function unescapeFormula(text) {
  if (text.startsWith("'") && (FORMULA_PATTERN.test(text) || /^'\d/.test(text))) return text.slice(1);
  return text.replace(/^="([+\d]\d*)"$/, '$1');
}
