import { hashKey } from '@tanstack/react-query';
import { getCurrentStaff } from '../../stores/sessionStore';
import { readMirror, writeMirror } from '../storage/mirror';
import { fetchDocuments } from './serverReads';
import { fetchSheetProgress } from './sheetProgress';

const LAST_POSSIBLE_DATE = '9999';

/** A general sheet has no document of its own, so each date costs one read of one of its rows. */
async function fetchGeneralSheetDates({ batchId, dateCount }) {
  const dates = [];
  while (dates.length < dateCount) {
    const [evaluation] = await fetchDocuments('generalEvaluationsBefore', {
      batchId,
      date: dates.at(-1) ?? LAST_POSSIBLE_DATE,
      limit: 1,
    });
    if (!evaluation) break;
    dates.push(evaluation.date);
  }
  return dates;
}

const FETCHERS = {
  generalSheetDates: fetchGeneralSheetDates,
  sheetProgress: fetchSheetProgress,
};

/**
 * Resolves to the summary `name` of a batch's evaluations, or to null if it is unknown. `version`
 * identifies the batch's latest changes; the mirrored value serves when that is the same, or null.
 */
export async function loadSheetSummary(name, params, version) {
  // The ids follow from `version`, and would make the key far larger than its value.
  const key = hashKey([name, { ...params, unexpectedIds: undefined }]);
  const staff = getCurrentStaff();
  const mirrored = await readMirror(key);
  if (version === null || mirrored?.version === version) return mirrored?.value ?? null;

  const value = await FETCHERS[name](params);
  if (getCurrentStaff() === staff) writeMirror(key, { version, value });
  return value;
}
