import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { indexById, sortByText } from '@batchslate/functions/domain/collections';
import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { useReportSharing } from '../../hooks/useReportSharing';
import { countDocuments, fetchDocuments, fetchPages } from '../../services/reads/serverReads';
import { EXPORT_TABLES } from './exportTables';

async function fetchEvaluationLookups() {
  const [rosters, examSets] = await Promise.all([fetchDocuments('rosters'), fetchDocuments('examSets')]);
  return { rostersById: indexById(rosters), examSetsById: indexById(examSets) };
}

export function useTableExport({ tableName, batchId }) {
  const sharing = useReportSharing();
  const { timeZone } = useInstitute();
  const batchesById = useDocumentsById('batches');
  const staffById = useDocumentsById('staff');
  const [loadedRowCount, setLoadedRowCount] = useState(0);
  const isRoster = tableName === 'roster';
  const count = useQuery({
    queryKey: ['rowCount', tableName],
    queryFn: () => countDocuments(tableName),
    enabled: !isRoster && !sharing.disabledReason,
    gcTime: 0,
    retry: 2,
  });

  async function fetchRows(columns) {
    const table = EXPORT_TABLES[tableName];
    const columnIndexes = columns.map((column) => table.columns.indexOf(column));
    setLoadedRowCount(0);
    const lookups = {
      timeZone,
      batchesById,
      staffById,
      ...(tableName === 'evaluations' && (await fetchEvaluationLookups())),
    };
    const rows = [];
    await fetchPages(tableName, isRoster ? { batchId } : {}, (documents) => {
      rows.push(...documents.flatMap((document) => table.listRows(document, lookups)));
      setLoadedRowCount(rows.length);
    });
    return sortByText(rows, 'sortKey').map(({ cells }) => columnIndexes.map((index) => cells[index] ?? null));
  }

  return {
    ...sharing,
    rowCount: isRoster ? batchesById.get(batchId)?.enrolledCount : count.data,
    loadedRowCount,
    exportTable: ({ format, title, columns }) =>
      sharing.share(format, async () => ({ title, columns, rows: await fetchRows(columns) })),
  };
}
