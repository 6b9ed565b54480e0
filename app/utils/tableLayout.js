// iOS does not repeat a table's header, so each page is its own table. These cautious estimates
// of A4's capacity decide where a page ends; a page that still overflows continues on another.
const CHARACTERS_PER_LINE = 105;
const LINES_PER_PAGE = 58;
const ROW_PADDING_LINES = 0.7;
const CELL_PADDING_CHARACTERS = 3;
const MAX_COLUMN_CHARACTERS = 40;

export function formatCell(cell) {
  return String(cell ?? '');
}

function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Returns the widths, in characters, that a column needs for two lines of whole words, and for one line. */
function measureColumn(texts) {
  const getLongest = (items) => items.reduce((longest, item) => Math.max(longest, item.length), 0);
  const words = texts.flatMap((text) => text.split(/\s/));
  const wordLength = Math.min(getLongest(words), MAX_COLUMN_CHARACTERS / 2);
  const lineLength = Math.min(getLongest(texts), MAX_COLUMN_CHARACTERS);
  return {
    minimum: Math.max(wordLength, lineLength / 2) + CELL_PADDING_CHARACTERS,
    preferred: lineLength + CELL_PADDING_CHARACTERS,
  };
}

/** Only columns that can wrap give up width, so the total may exceed CHARACTERS_PER_LINE. */
function getColumnWidths({ columns, rows }) {
  const measures = columns.map((column, index) =>
    measureColumn([column, ...rows.map((cells) => formatCell(cells[index]))]),
  );
  const minimumTotal = sumNumbers(measures.map(({ minimum }) => minimum));
  const preferredTotal = sumNumbers(measures.map(({ preferred }) => preferred));
  if (preferredTotal <= CHARACTERS_PER_LINE) {
    return measures.map(({ preferred }) => (preferred * CHARACTERS_PER_LINE) / preferredTotal);
  }
  const spareFraction = Math.max(0, (CHARACTERS_PER_LINE - minimumTotal) / (preferredTotal - minimumTotal));
  return measures.map(({ minimum, preferred }) => minimum + (preferred - minimum) * spareFraction);
}

function splitIntoPages(rows, widths) {
  const lineLengths = widths.map((width) => width - CELL_PADDING_CHARACTERS);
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

/** Returns the rows of each of `pages`, each column's fraction of the width, and the `textScale` that fits. */
export function layOutTable(table) {
  const widths = getColumnWidths(table);
  const totalWidth = sumNumbers(widths);
  return {
    pages: splitIntoPages(table.rows, widths),
    shares: widths.map((width) => width / totalWidth),
    textScale: CHARACTERS_PER_LINE / totalWidth,
  };
}
