import { LIMITS } from './limits.js';
import { formatNumber } from './text.js';

export function findExportBlocker({ format, columnCount, rowCount }) {
  if (columnCount === 0) return 'Choose at least one column';
  if (format === 'pdf' && rowCount > LIMITS.pdfRows) {
    return `A PDF holds at most ${formatNumber(LIMITS.pdfRows)} rows. Choose CSV or JSON.`;
  }
  return null;
}
