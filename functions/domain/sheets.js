import { sortByText } from './collections.js';
import { EARLIEST_DATE, LATEST_DATE } from './dates.js';
import { LIMITS } from './limits.js';

export function getSheetId({ batchId, examSetId, date }) {
  return examSetId ?? `general-${batchId}-${date}`;
}

export function getEvaluationId(sheetId, studentId) {
  return `${sheetId}_${studentId}`;
}

export function buildExamSheet({ id, batchId, title, date, totalMarks, split, isWaiting }) {
  return { id, examSetId: id, batchId, title, date, totalMarks, split, isWaiting };
}

export function buildGeneralSheet({ batchId, date }) {
  return {
    id: getSheetId({ batchId, examSetId: null, date }),
    examSetId: null,
    batchId,
    title: 'General evaluation',
    date,
    totalMarks: LIMITS.generalTotalMarks,
    split: null,
  };
}

/** Returns the sheet of `evaluation`, or null when its exam set is not in `examSetsById`. */
export function findSheet(evaluation, examSetsById) {
  if (!evaluation.examSetId) return buildGeneralSheet(evaluation);
  const examSet = examSetsById.get(evaluation.examSetId);
  return examSet ? buildExamSheet(examSet) : null;
}

export function sortSheetsByDate(sheets) {
  return sortByText(sortByText(sheets, 'title'), 'date');
}

/**
 * Returns the `members` (a list) who were in the batch on `date`. The first students to join
 * count from any date, because an institute imports them after its classes have begun.
 */
export function listExpectedMembers(members, date) {
  const [firstJoinDate] = members.map((member) => member.joinedOn).sort();
  return members.filter(
    ({ joinedOn, leftOn }) => (joinedOn <= date || joinedOn === firstJoinDate) && (!leftOn || leftOn > date),
  );
}

/** Returns the longest period around `date` in which none of `members` joined or left. */
export function findRosterPeriod(members, date) {
  const changeDates = members.flatMap(({ joinedOn, leftOn }) => [joinedOn, leftOn ?? joinedOn]).sort();
  return {
    fromDate: changeDates.findLast((changeDate) => changeDate <= date) ?? EARLIEST_DATE,
    beforeDate: changeDates.find((changeDate) => changeDate > date) ?? LATEST_DATE,
  };
}
