import { DomainError } from '@batchslate/functions/domain/errors';
import { findExportBlocker } from '@batchslate/functions/domain/exports';
import { buildCsv, buildFileName, buildJson } from '../../utils/exportFiles';
import { buildHtml } from '../../utils/exportHtml';
import { sharePdfFile, shareTextFile } from './localFiles';

/** The one export path. `format` is "csv", "json" or "pdf"; utils/exportFiles.js describes a report. */
export async function shareReport(report, format) {
  const blocker = findExportBlocker({
    format,
    columnCount: report.columns.length,
    rowCount: report.rows.length,
  });
  if (blocker) throw new DomainError('invalid', blocker);

  const fileName = buildFileName(report, format);
  if (format === 'pdf') return sharePdfFile({ fileName, html: buildHtml(report) });
  if (format === 'csv') return shareTextFile({ fileName, mimeType: 'text/csv', text: buildCsv(report) });
  return shareTextFile({ fileName, mimeType: 'application/json', text: buildJson(report) });
}
