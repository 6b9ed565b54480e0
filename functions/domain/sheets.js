import { removeDuplicates, sortByText } from './collections.js';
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

function isAway({ leftOn, gaps = [] }, date) {
  return (
    (Boolean(leftOn) && leftOn <= date) || gaps.some((gap) => gap.leftOn <= date && date < gap.returnedOn)
  );
}

/**
 * Returns the `members` (a list) who were in the batch on `date`. The first students to join
 * count from any date, because an institute imports them after its classes have begun.
 */
export function listExpectedMembers(members, date) {
  const [firstJoinDate] = removeDuplicates(members.map((member) => member.joinedOn)).sort();
  return members.filter(
    (member) => (member.joinedOn <= date || member.joinedOn === firstJoinDate) && !isAway(member, date),
  );
}
