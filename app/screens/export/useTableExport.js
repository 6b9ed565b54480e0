import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { indexById, sortByText } from '@batchslate/functions/domain/collections';
import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { useReportSharing } from '../../hooks/useReportSharing';
import { useRosters } from '../../hooks/useRosters';
import { countDocuments, fetchDocuments, fetchPages } from '../../services/reads/serverReads';
import { listExportedStudents } from './exportedStudents';
import { EXPORT_TABLES } from './exportTables';

function useRowCount({ tableName, batch, rosters, isEnabled }) {
  const studentCount = useMemo(
    () => new Set(rosters.flatMap(({ members }) => Object.keys(members))).size,
    [rosters],
  );
  const knownCounts = { roster: batch?.enrolledCount, students: isEnabled ? studentCount : undefined };
  const count = useQuery({
    queryKey: ['rowCount', tableName],
    queryFn: () => countDocuments(tableName),
    enabled: isEnabled && !(tableName in knownCounts),
    gcTime: 0,
    retry: 2,
  });
  return knownCounts[tableName] ?? count.data;
}

export function useTableExport({ tableName, batchId }) {
  const sharing = useReportSharing();
  const { timeZone } = useInstitute();
  const batchesById = useDocumentsById('batches');
  const staffById = useDocumentsById('staff');
  const { documents: rosters, isLive } = useRosters({ loadsUnenrolled: true });
  const [loadedRowCount, setLoadedRowCount] = useState(0);
  const disabledReason = sharing.disabledReason ?? (isLive ? null : 'Loading the students…');

  async function fetchRows(columns) {
    const table = EXPORT_TABLES[tableName];
    const columnIndexes = columns.map((column) => table.columns.indexOf(column));
    setLoadedRowCount(0);
    const examSetsById = indexById(tableName === 'evaluations' ? await fetchDocuments('examSets') : []);
    const lookups = { timeZone, batchesById, staffById, examSetsById, rostersById: indexById(rosters) };
    let rows = [];
    function addRows(documents) {
      rows = rows.concat(documents.flatMap((document) => table.listRows(document, lookups)));
      setLoadedRowCount(rows.length);
    }
    if (tableName === 'students') addRows(listExportedStudents(rosters));
    else await fetchPages(tableName, tableName === 'roster' ? { batchId } : {}, addRows);
    return sortByText(rows, 'sortKey').map(({ cells }) => columnIndexes.map((index) => cells[index] ?? null));
  }

  return {
    isRunning: sharing.isRunning,
    disabledReason,
    rowCount: useRowCount({
      tableName,
      batch: batchesById.get(batchId),
      rosters,
      isEnabled: !disabledReason,
    }),
    loadedRowCount,
    exportTable: ({ format, title, columns }) =>
      sharing.share(format, async () => ({ title, columns, rows: await fetchRows(columns) })),
  };
}
