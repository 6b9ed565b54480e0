import { useMemo, useState } from 'react';
import { splitIntoChunks } from '@batchslate/functions/domain/collections';
import { isRowToEnroll, planRosterImport } from '@batchslate/functions/domain/rosterImport';
import { listMembers } from '@batchslate/functions/domain/rosters';
import { formatCount } from '@batchslate/functions/domain/text';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTableImport } from '../../hooks/useTableImport';
import { runCommand } from '../../services/saves/runCommand';
import { guessRosterColumns, interpretRoster } from '../../utils/rosterImport';
import { showSuccessToast } from '../../utils/toasts';
import { getStudentDirectory } from './studentDirectory';

// Each chunk is one transaction. After a failure, importing again adds only what is missing.
const ROWS_PER_COMMAND = 500;

export function useRosterImport(batch, liveRosters) {
  const closeScreen = useCloseScreen();
  const importer = useTableImport(guessRosterColumns);
  const { table, columns } = importer;
  const action = useAction();
  const liftLeaveGuard = useLeaveGuard(importer.pastedText !== '');
  // While importing, `progress.rosters` freezes the preview at what the person approved.
  const [progress, setProgress] = useState(null);
  const rosters = progress?.rosters ?? liveRosters;

  const result = useMemo(
    () => (table ? interpretRoster(table, columns) : { rows: [], problems: [] }),
    [table, columns],
  );
  const plannedRows = useMemo(() => {
    const members = listMembers(rosters.find(({ id }) => id === batch.id)?.members ?? {});
    return planRosterImport({
      rows: result.rows,
      members,
      capacity: batch.capacity,
      knownStudents: getStudentDirectory(rosters),
    });
  }, [result, rosters, batch.id, batch.capacity]);
  const rowsToEnroll = plannedRows.filter(isRowToEnroll);

  async function importRows() {
    let addedCount = 0;
    try {
      for (const chunk of splitIntoChunks(rowsToEnroll, ROWS_PER_COMMAND)) {
        setProgress({ rosters, addedCount });
        const rows = chunk.map(({ name, roll, phone, guardianPhone }) => ({
          name,
          roll,
          phone,
          guardianPhone,
        }));
        const knownStudentIds = chunk.flatMap(({ student }) => student?.id ?? []);
        addedCount += (await runCommand('importStudents', { batchId: batch.id, rows, knownStudentIds }))
          .addedCount;
      }
    } catch (error) {
      setProgress(null);
      throw error;
    }
    showSuccessToast(`${formatCount(addedCount, 'student')} added`);
    liftLeaveGuard();
    closeScreen();
  }

  return {
    importer,
    plannedRows,
    problems: result.problems,
    enrollCount: rowsToEnroll.length,
    progress,
    startImport: () => action.run(importRows),
  };
}
