import { getEditorId } from '@batchslate/functions/domain/authoredDocuments';
import { listEnrolledMembers } from '@batchslate/functions/domain/rosters';
import { findSheet } from '@batchslate/functions/domain/sheets';
import { formatDate, formatTimestampDate } from '../../utils/formatDates';
import { formatScore } from '../../utils/formatMarks';
import { capitalize, formatNames, formatStaffName } from '../../utils/formatText';

// Each function turns one document into rows of `{ sortKey, cells }`, with a cell for every column
// of its table. `lookups` is `{ timeZone, batchesById, staffById, rostersById, examSetsById }`.

function getBatchName({ batchesById }, batchId) {
  return batchesById.get(batchId)?.name ?? 'Deleted batch';
}

function listStudentRows({ name, phone, guardianPhone, batchIds, addedOn }, { batchesById }) {
  return [
    {
      sortKey: name,
      cells: [name, phone, guardianPhone, formatNames(batchIds, batchesById), formatDate(addedOn)],
    },
  ];
}

function listRosterRows({ members }) {
  return listEnrolledMembers(members).map(({ roll, name, phone, guardianPhone, joinedOn }) => ({
    sortKey: roll,
    cells: [roll, name, phone, guardianPhone, formatDate(joinedOn)],
  }));
}

function listRequestRows({ name, phone, batchId, status, reason, createdAt, decidedBy, decidedAt }, lookups) {
  const { staffById, timeZone } = lookups;
  const decision = [
    decidedBy && formatStaffName(staffById, decidedBy),
    decidedAt && formatTimestampDate(decidedAt, timeZone),
    reason,
  ];
  const cells = [
    name,
    phone,
    getBatchName(lookups, batchId),
    formatTimestampDate(createdAt, timeZone),
    capitalize(status),
    ...decision,
  ];
  return [{ sortKey: String(createdAt.seconds), cells }];
}

function listEvaluationRows(evaluation, lookups) {
  const { batchId, studentId, date, score, parts, remark } = evaluation;
  const member = lookups.rostersById.get(batchId)?.members[studentId];
  const sheet = findSheet(evaluation, lookups.examSetsById);
  const identity = [getBatchName(lookups, batchId), sheet?.title, member?.roll, member?.name];
  const marks = [score ?? formatScore(evaluation), sheet?.totalMarks, parts?.creative, parts?.mcq];
  return [
    {
      sortKey: [date, ...identity].join(' '),
      cells: [
        formatDate(date),
        ...identity,
        ...marks,
        remark,
        formatStaffName(lookups.staffById, getEditorId(evaluation)),
      ],
    },
  ];
}

function listCourseRows({ title, status, startDate, enrollDeadline, details, facilities }) {
  return [
    {
      sortKey: title,
      cells: [
        title,
        capitalize(status),
        formatDate(startDate),
        formatDate(enrollDeadline),
        details,
        facilities.join(', '),
      ],
    },
  ];
}

/** Except for `students`, each key is also the name of the table's query. */
export const EXPORT_TABLES = {
  students: {
    label: 'Students',
    columns: ['Name', 'Phone', 'Guardian phone', 'Batches', 'Added on'],
    listRows: listStudentRows,
  },
  roster: {
    label: 'Roster of a batch',
    columns: ['Roll', 'Name', 'Phone', 'Guardian phone', 'Joined on'],
    listRows: listRosterRows,
  },
  requests: {
    label: 'Requests',
    columns: ['Name', 'Phone', 'Batch', 'Asked on', 'Status', 'Decided by', 'Decided on', 'Reason'],
    listRows: listRequestRows,
  },
  evaluations: {
    label: 'Evaluations',
    columns: [
      'Date',
      'Batch',
      'Test',
      'Roll',
      'Name',
      'Score',
      'Out of',
      'Creative',
      'MCQ',
      'Remark',
      'Entered by',
    ],
    listRows: listEvaluationRows,
  },
  courses: {
    label: 'Courses',
    columns: ['Title', 'Status', 'Start date', 'Enrollment deadline', 'Details', 'Facilities'],
    listRows: listCourseRows,
  },
};
