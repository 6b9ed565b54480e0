import { useMemo } from 'react';
import { findRosterPeriod, listExpectedMembers } from '@batchslate/functions/domain/sheets';
import { useSheetSummary } from './useSheetSummary';

/**
 * Returns the grid's `{ enteredCount, total }` without reading the sheet's rows. `enteredCount` is
 * null while unknown. Whoever was not in the batch on the sheet's date counts once they are entered.
 */
export function useSheetProgress({ id, batchId, date }, members, version) {
  // The sheets of one roster period have the same unexpected members, so they share one query.
  const unexpectedParams = useMemo(() => {
    const expectedMembers = new Set(listExpectedMembers(members, date));
    const studentIds = members.filter((member) => !expectedMembers.has(member)).map((member) => member.id);
    return { batchId, studentIds, ...findRosterPeriod(members, date) };
  }, [members, batchId, date]);
  const unexpectedCount = unexpectedParams.studentIds.length;

  const enteredCount = useSheetSummary('enteredCount', { batchId, sheetId: id }, version);
  const mayHaveExtraRows = enteredCount > 0 && unexpectedCount > 0;
  const extraSheetIds = useSheetSummary(
    'enteredSheetIds',
    mayHaveExtraRows ? unexpectedParams : null,
    version,
  );
  const extraCount = extraSheetIds?.filter((sheetId) => sheetId === id).length ?? 0;
  return { enteredCount, total: Math.max(enteredCount, members.length - unexpectedCount + extraCount) };
}
