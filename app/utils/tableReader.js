import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { DomainError } from '@batchslate/functions/domain/errors';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { findSizeError } from '@batchslate/functions/domain/media';
import { collapseWhitespace, formatNumber, normalizeDigits } from '@batchslate/functions/domain/text';
import { unescapeFormula } from './formulaEscaping.js';
import { findHeaderIndex } from './tableColumns.js';

// A comma comes after the others because it also occurs in names and decimals.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 50;
const MAX_ROW_COUNT = LIMITS.rosterMembers + SAMPLE_ROW_COUNT;
const RULED_OR_EMPTY_LINE = /^[ `*=_-]*$/;
const ENCODING_MESSAGE = 'Save the file as CSV UTF-8, or paste the cells';
// Zero-width space, direction marks and byte-order mark. Joiners stay: Indic scripts need them.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

export function requireImportSize(sizeBytes) {
  const sizeError = findSizeError(sizeBytes, LIMITS.importBytes);
  if (sizeError) throw new DomainError('invalid', sizeError);
}

/** A legacy code page cannot be told from its bytes, so it is refused instead of guessed. */
export function decodeTableFile(bytes) {
  requireImportSize(bytes.length);
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError('invalid', ENCODING_MESSAGE);
  }
}

/** In a bare list of names, an occasional comma is part of a name: "Md. Rahim, Jr". */
function isNameList(text) {
  const lines = text.split('\n', SAMPLE_ROW_COUNT).filter(Boolean);
  const hasOnlyWords = !/[\d;|"]/.test(normalizeDigits(lines.join('')));
  return hasOnlyWords && lines.filter((line) => line.includes(',')).length < lines.length / 2;
}

/** Papa Parse's own guess needs equal rows, which a title above the header breaks. */
function chooseDelimiter(text) {
  if (isNameList(text)) return '\t';
  const splitRowCounts = DELIMITERS.map(
    (delimiter) =>
      Papa.parse(text, { delimiter, preview: SAMPLE_ROW_COUNT }).data.filter((cells) => cells.length > 1)
        .length,
  );
  return DELIMITERS[splitRowCounts.indexOf(Math.max(...splitRowCounts))];
}

function parseRows(text) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: chooseDelimiter(text),
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new DomainError('invalid', `Row ${rowNumber} has a quotation mark that is out of place`);
      }
      const cells = data.map((cell) => unescapeFormula(collapseWhitespace(cell)));
      if (!RULED_OR_EMPTY_LINE.test(cells.join(''))) rows.push({ rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT) {
        throw new DomainError(
          'invalid',
          `Import at most ${formatNumber(LIMITS.rosterMembers)} rows at a time`,
        );
      }
    },
  });
  return rows;
}

/** Returns `{ header, rows }` for CSV or pasted cells; `header` is null when none is recognized. */
export function readTable(text) {
  requireImportSize(text.length);
  if (text.includes('\0')) throw new DomainError('invalid', ENCODING_MESSAGE);
  const allRows = parseRows(text.replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n'));
  const headerIndex = findHeaderIndex(allRows.slice(0, SAMPLE_ROW_COUNT));
  const header = allRows[headerIndex]?.cells ?? null;
  // A list that was printed in pages repeats its header.
  const rows = allRows.slice(headerIndex + 1).filter(({ cells }) => cells.join() !== header?.join());
  if (rows.length === 0) throw new DomainError('invalid', 'There are no rows to import');
  return { header, rows };
}

/**
 * Calls `readRow` with each row's text by field name. It returns the row's values, `{ error }`,
 * or null to skip the row. Returns `{ rows, problems }`.
 */
export function interpretRows({ header, rows: tableRows }, columns, readRow) {
  const rows = [];
  const problems = [];
  for (const { rowNumber, cells } of tableRows) {
    const texts = Object.fromEntries(
      Object.entries(columns).map(([field, index]) => [field, cells[index] ?? '']),
    );
    texts.name = collapseWhitespace(`${texts.name} ${texts.middleName} ${texts.lastName}`);
    // A spreadsheet may save the whole number 7 as 7.0.
    texts.roll = texts.roll.replace(/^(\d+)[.,]0{1,2}$/, '$1');
    const hasExtraCells = header && cells.slice(header.length).some(Boolean);
    const result = hasExtraCells
      ? { error: 'This row has more cells than the header. A value may contain the separator.' }
      : readRow(texts);
    if (result?.error) problems.push({ rowNumber, name: texts.name, message: result.error });
    else if (result) rows.push({ rowNumber, ...result });
  }
  return { rows, problems };
}

export function createTableProblem(message) {
  return { rows: [], problems: [{ rowNumber: null, message }] };
}

/** Reads a file's `bytes` with `interpretTable`, reporting an unreadable file as its one problem. */
export function readTableFile(bytes, interpretTable) {
  try {
    return interpretTable(readTable(decodeTableFile(bytes)));
  } catch (error) {
    if (error instanceof DomainError) return createTableProblem(error.message);
    throw error;
  }
}
