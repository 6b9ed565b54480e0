import { normalizeText } from './text.js';

const BLANK_TEXTS = ['', '-', '--', '–', '—'];
const ABSENT_TEXTS = ['a', 'ab', 'abs', 'absent', 'অনুপস্থিত', 'अनुपस्थित'].map(normalizeText);
const NUMBER = '(\\d+[.]?\\d*|[.]\\d+)';
const SCORE_PATTERN = new RegExp(`^${NUMBER} ?(?:(%)|/ ?${NUMBER})?$`);

export const PART_LABELS = { creative: 'Creative', mcq: 'MCQ' };
export const BLANK_SCORE = { status: 'blank', score: null };
export const ABSENT_SCORE = { status: 'absent', score: null };

export function roundToHundredths(number) {
  // toFixed removes binary noise first, so that 1.005 * 100 rounds as 100.5 and not 100.4999….
  return Math.round(Number((number * 100).toFixed(6))) / 100;
}

export function sumMarks(marks) {
  return roundToHundredths(marks.reduce((total, mark) => total + mark, 0));
}

export function getPercentage(score, totalMarks) {
  return roundToHundredths((score / totalMarks) * 100);
}

/** Reads a score as people type it. Returns `{ status, score }`, or `{ error }` to show. */
export function parseScore(text, max) {
  const normalizedText = normalizeText(text);
  if (BLANK_TEXTS.includes(normalizedText)) return BLANK_SCORE;
  if (ABSENT_TEXTS.includes(normalizedText.replace(/\.$/, ''))) return ABSENT_SCORE;
  if (/^[-−] ?[\d.,]/.test(normalizedText)) return { error: 'A score cannot be below 0' };

  const match = SCORE_PATTERN.exec(normalizedText.replace(/[,٫]/g, '.'));
  if (!match) return { error: 'Enter a number, or A for absent' };
  const [, numberText, percentSign, totalText] = match;
  // This also refuses "1,000", which could mean one or a thousand.
  if (/\.\d{3}/.test(numberText)) return { error: 'Use at most two decimals' };
  if (totalText && Number(totalText) !== max) return { error: `This is out of ${max}, not ${totalText}` };

  const score = percentSign ? roundToHundredths((Number(numberText) * max) / 100) : Number(numberText);
  if (score > max || (percentSign && Number(numberText) > 100)) return { error: `The most is ${max}` };
  return { status: 'scored', score };
}

/** Reads the `creative` and `mcq` texts against `split`. Returns `{ status, score, parts }` or `{ error }`. */
export function parseParts(texts, split) {
  const results = Object.keys(PART_LABELS).map((part) => ({ part, ...parseScore(texts[part], split[part]) }));
  const invalid = results.find(({ error }) => error);
  if (invalid) return { error: `${PART_LABELS[invalid.part]}: ${invalid.error}`, column: invalid.part };

  if (!results.some(({ status }) => status === 'scored')) {
    return {
      ...(results.some(({ status }) => status === 'absent') ? ABSENT_SCORE : BLANK_SCORE),
      parts: null,
    };
  }
  const missing = results.find(({ status }) => status !== 'scored');
  if (missing) {
    return {
      error: `${PART_LABELS[missing.part]}: enter the marks, or 0`,
      column: missing.part,
      isIncomplete: true,
    };
  }

  const [creative, mcq] = results.map(({ score }) => score);
  return { status: 'scored', score: sumMarks([creative, mcq]), parts: { creative, mcq } };
}

/** Checks already parsed values against `sheet`; returns null or the message to show. */
export function findScoreError({ status, score, parts }, sheet) {
  if (status !== 'scored') return score === null && parts === null ? null : 'Only a scored row has marks';
  if (parts && !sheet.split) return 'This test has no creative and MCQ parts';
  const parsed = parts
    ? parseParts({ creative: String(parts.creative), mcq: String(parts.mcq) }, sheet.split)
    : parseScore(String(score), sheet.totalMarks);
  return parsed.error ?? (parsed.score === score ? null : 'The parts do not add up to the score');
}
