import { splitIntoChunks } from '@batchslate/functions/domain/collections';
import { listExpectedMembers } from '@batchslate/functions/domain/sheets';
import { countDocuments } from './serverReads';

// Whoever was not in the batch on a sheet's date is "unexpected", and is part of its total only
// once they are entered. Counting those rows costs a read for each chunk of their ids.

// A query may expand to 100 filters, and each id makes ten: five for each of two statuses.
const IDS_PER_READ = 9;
// Keeps a list of 50 tests within 150 reads.
const UNEXPECTED_READ_BUDGET = 45;

/** Gives each of `sheets` its `expectedCount` and its `unexpectedIds`, which are null past the budget. */
export function planProgressReads(sheets, members) {
  let remainingReadCount = UNEXPECTED_READ_BUDGET;
  return sheets.map((sheet) => {
    const expectedMembers = new Set(listExpectedMembers(members, sheet.date));
    const unexpectedIds = members.filter((member) => !expectedMembers.has(member)).map(({ id }) => id);
    remainingReadCount -= Math.ceil(unexpectedIds.length / IDS_PER_READ);
    return {
      ...sheet,
      expectedCount: expectedMembers.size,
      unexpectedIds: remainingReadCount >= 0 ? unexpectedIds : null,
    };
  });
}

/** Resolves to `{ enteredCount, unexpectedCount }`; the second is a part of the first. */
export async function fetchSheetProgress({ batchId, sheetId, unexpectedIds }) {
  const enteredCount = await countDocuments('enteredEvaluations', { batchId, sheetId });
  const unexpectedCounts = await Promise.all(
    splitIntoChunks(enteredCount > 0 && unexpectedIds ? unexpectedIds : [], IDS_PER_READ).map((studentIds) =>
      countDocuments('enteredEvaluationsOfStudents', { batchId, sheetId, studentIds }),
    ),
  );
  return { enteredCount, unexpectedCount: unexpectedCounts.reduce((total, count) => total + count, 0) };
}
