import escapeHtml from 'escape-html';
import { COLORS } from '../constants/colors';
import { formatDate } from './formatDates';

// iOS does not repeat a table's header, so each page is its own table. These cautious estimates
// of A4's capacity decide where a page ends; a page that still overflows continues on another.
const CHARACTERS_PER_LINE = 105;
const LINES_PER_PAGE = 58;
const ROW_PADDING_LINES = 0.7;
const CELL_PADDING_CHARACTERS = 3;
const MAX_COLUMN_CHARACTERS = 40;

const STYLES = `
  @page { size: A4; margin: 36pt; }
  body { margin: 0; font: 11px/14px sans-serif; color: ${COLORS.text}; -webkit-print-color-adjust: exact; }
  section + section { page-break-before: always; }
  header { display: flex; align-items: center; gap: 12px; margin-bottom: 12px; }
  header div { flex: 1; }
  img { width: 56px; height: 56px; object-fit: contain; }
  h1 { margin: 0 0 4px; font-size: 18px; line-height: 22px; color: ${COLORS.primaryDark}; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { page-break-inside: avoid; }
  th { background: ${COLORS.primarySoft}; }
  th, td { padding: 4px 6px; border-bottom: 1px solid ${COLORS.border}; text-align: left; vertical-align: top; overflow-wrap: break-word; }`;

function formatCell(cell) {
  return String(cell ?? '');
}

/** Returns each column's fraction of the page width, by its longest cell. */
function getColumnShares({ columns, rows }) {
  const lengths = columns.map((column, index) => {
    const longest = rows.reduce(
      (length, cells) => Math.max(length, formatCell(cells[index]).length),
      column.length,
    );
    return Math.min(longest, MAX_COLUMN_CHARACTERS) + CELL_PADDING_CHARACTERS;
  });
  const totalLength = lengths.reduce((total, length) => total + length);
  return lengths.map((length) => length / totalLength);
}

function splitIntoPages(rows, shares) {
  const lineLengths = shares.map((share) =>
    Math.max(1, share * CHARACTERS_PER_LINE - CELL_PADDING_CHARACTERS),
  );
  const pages = [[]];
  let usedLines = 0;
  for (const cells of rows) {
    const rowLines =
      ROW_PADDING_LINES +
      Math.max(1, ...cells.map((cell, index) => Math.ceil(formatCell(cell).length / lineLengths[index])));
    if (usedLines > 0 && usedLines + rowLines > LINES_PER_PAGE) {
      pages.push([]);
      usedLines = 0;
    }
    pages.at(-1).push(cells);
    usedLines += rowLines;
  }
  return pages;
}

function wrapEach(tag, cells) {
  return cells.map((cell) => `<${tag}>${escapeHtml(formatCell(cell))}</${tag}>`).join('');
}

export function buildHtml(report) {
  const { institute, title, date, notes = [], columns, rows } = report;
  const shares = getColumnShares(report);
  const pages = splitIntoPages(rows, shares);
  const logo = institute.logoUrl ? `<img alt="" src="${escapeHtml(institute.logoUrl)}">` : '';
  const heading = `<div>${wrapEach('h1', [title])}${wrapEach('p', [`${institute.name} · ${formatDate(date)}`, ...notes])}</div>`;
  const tableHead = `${shares.map((share) => `<col style="width:${share * 100}%">`).join('')}<thead><tr>${wrapEach('th', columns)}</tr></thead>`;

  // The logo is on the first page only, because each copy would repeat its data.
  const sections = pages.map(
    (pageRows, pageIndex) => `<section>
      <header>${pageIndex === 0 ? logo : ''}${heading}<p>Page ${pageIndex + 1} of ${pages.length}</p></header>
      <table>${tableHead}<tbody>${pageRows.map((cells) => `<tr>${wrapEach('td', cells)}</tr>`).join('')}</tbody></table>
    </section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">${wrapEach('title', [title])}<style>${STYLES}</style></head><body>${sections.join('')}</body></html>`;
}
