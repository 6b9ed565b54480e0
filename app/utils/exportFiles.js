import Papa from 'papaparse';
import { collapseWhitespace, shortenText } from '@batchslate/functions/domain/text';
import { formatDate } from './formatDates';
import { escapeFormula } from './formulaEscaping';

// A report is `{ institute, title, date, notes, columns, rows }`. A cell is text, a number or null.

const BYTE_ORDER_MARK = '\ufeff';

/** The title is shortened because a file name holds 255 bytes, and Bengali takes three a letter. */
export function buildFileName({ title, date }, extension) {
  const safeTitle = collapseWhitespace(title.replace(/[\\/:*?"<>|%#^[\]]|^\.+/g, ' '));
  return `${shortenText(safeTitle)} ${date}.${extension}`.trim();
}

export function buildCsv({ institute, title, date, columns, rows }) {
  const escapeCell = (cell) => (typeof cell === 'string' ? escapeFormula(cell) : cell);
  const lines = [[institute.name], [title], [formatDate(date)], [''], columns, ...rows];
  return BYTE_ORDER_MARK + Papa.unparse(lines.map((cells) => cells.map(escapeCell)));
}

export function buildJson({ institute, title, date, columns, rows }) {
  const records = rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  );
  return JSON.stringify(
    { institute: institute.name, logoUrl: institute.logoUrl, title, date, columns, rows: records },
    null,
    2,
  );
}
