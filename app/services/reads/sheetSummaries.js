import { hashKey } from '@tanstack/react-query';
import { LATEST_DATE } from '@batchslate/functions/domain/dates';
import { isEntered } from '@batchslate/functions/domain/results';
import { getCurrentStaff } from '../../stores/sessionStore';
import { readMirror, writeMirror } from '../storage/mirror';
import { countDocuments, fetchDocuments } from './serverReads';

/** A general sheet has no document of its own, so each date costs one read of one of its rows. */
async function fetchGeneralSheetDates({ batchId, dateCount }) {
  const dates = [];
  while (dates.length < dateCount) {
    const [evaluation] = await fetchDocuments('generalEvaluationsBefore', {
      batchId,
      date: dates.at(-1) ?? LATEST_DATE,
      limit: 1,
    });
    if (!evaluation) break;
    dates.push(evaluation.date);
  }
  return dates;
}

/** Resolves to a `sheetId` for each entered row of some students. */
async function fetchEnteredSheetIds(params) {
  const evaluations = await fetchDocuments('evaluationsOfStudents', params);
  return evaluations.filter(isEntered).map(({ sheetId }) => sheetId);
}

const FETCHERS = {
  enteredSheetIds: fetchEnteredSheetIds,
  generalSheetDates: fetchGeneralSheetDates,
  enteredCount: (params) => countDocuments('enteredEvaluations', params),
};

/**
 * Resolves to the summary `name` of a batch's evaluations, or to null if it is unknown. `version`
 * identifies the batch's latest save; the mirrored value serves when that is the same, or null.
 */
export async function loadSheetSummary(name, params, version) {
  // A list of ids would make the key larger than its value.
  const key = hashKey([name, { ...params, studentIds: params.studentIds?.length }]);
  const staff = getCurrentStaff();
  const mirrored = await readMirror(key);
  if (version === null || mirrored?.version === version) return mirrored?.value ?? null;

  const value = await FETCHERS[name](params);
  if (getCurrentStaff() === staff) writeMirror(key, { version, value });
  return value;
}
