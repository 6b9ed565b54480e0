import escapeHtml from 'escape-html';
import { COLORS } from '../constants/colors';
import { formatDate } from './formatDates';
import { formatCell, layOutTable } from './tableLayout';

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
  th, td { padding: 4px 0.5em; border-bottom: 1px solid ${COLORS.border}; text-align: left; vertical-align: top; overflow-wrap: break-word; }`;

function wrapEach(tag, cells) {
  return cells.map((cell) => `<${tag}>${escapeHtml(formatCell(cell))}</${tag}>`).join('');
}

export function buildHtml(report) {
  const { institute, title, date, notes = [], columns } = report;
  const { pages, shares, textScale } = layOutTable(report);
  const logo = institute.logoUrl ? `<img alt="" src="${escapeHtml(institute.logoUrl)}">` : '';
  const heading = `<div>${wrapEach('h1', [title])}${wrapEach('p', [`${institute.name} · ${formatDate(date)}`, ...notes])}</div>`;
  const tableHead = `${shares.map((share) => `<col style="width:${share * 100}%">`).join('')}<thead><tr>${wrapEach('th', columns)}</tr></thead>`;

  // The logo is on the first page only, because each copy would repeat its data.
  const sections = pages.map(
    (pageRows, pageIndex) => `<section>
      <header>${pageIndex === 0 ? logo : ''}${heading}<p>Page ${pageIndex + 1} of ${pages.length}</p></header>
      <table style="font-size:${textScale}em">${tableHead}<tbody>${pageRows.map((cells) => `<tr>${wrapEach('td', cells)}</tr>`).join('')}</tbody></table>
    </section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">${wrapEach('title', [title])}<style>${STYLES}</style></head><body>${sections.join('')}</body></html>`;
}
