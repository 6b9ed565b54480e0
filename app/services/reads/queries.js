const ID_SCOPE = { field: 'id', operator: 'in' };
const BATCH_SCOPE = { field: 'batchId', operator: 'in' };
const BATCH_LIST_SCOPE = { field: 'batchIds', operator: 'array-contains-any' };

const IN_BATCH = { field: 'batchId', param: 'batchId' };
const ON_SHEET = { field: 'sheetId', param: 'sheetId' };
const IS_ENTERED = { field: 'status', operator: 'in', value: ['scored', 'absent'] };
const IN_TOPIC = { field: 'topicId', param: 'topicId' };

/**
 * Every query that the app runs. Each is confined to the caller's institute.
 * - filters: `{ field, operator = '==' }` with a fixed `value` or the name of a `param`.
 * - scope: confines teachers and assistants to their batches, or to what matches `alternative`.
 * - permission: without it, the query matches nothing.
 * - orderBy: `[field, direction]`. A `limit` param caps the result.
 * - mirrorGroup: the storage budget of the offline copy; "recent" by default.
 * - mirrorEachAs: stores each document under that per-batch query instead of under one key.
 */
export const QUERIES = {
  institute: { collection: 'institutes', mirrorGroup: 'core' },
  staff: { collection: 'staff', mirrorGroup: 'core' },
  courses: { collection: 'courses', mirrorGroup: 'core' },
  banners: { collection: 'banners', mirrorGroup: 'core' },
  announcements: {
    collection: 'announcements',
    scope: { ...BATCH_LIST_SCOPE, alternative: { field: 'audience', value: 'all' } },
    orderBy: ['createdAt', 'desc'],
    mirrorGroup: 'core',
  },
  auditLog: { collection: 'auditLogs', permission: 'viewAuditLog', orderBy: ['at', 'desc'] },

  batches: { collection: 'batches', scope: ID_SCOPE, mirrorGroup: 'core' },
  batchHistory: {
    collection: 'auditLogs',
    permission: 'viewAuditLog',
    filters: [{ field: 'entityId', param: 'batchId' }],
    orderBy: ['at', 'desc'],
  },
  roster: { collection: 'rosters', filters: [{ field: 'id', param: 'batchId' }], mirrorGroup: 'rosters' },
  rosters: { collection: 'rosters', scope: ID_SCOPE, mirrorGroup: 'core', mirrorEachAs: 'roster' },
  student: {
    collection: 'students',
    scope: BATCH_LIST_SCOPE,
    filters: [{ field: 'id', param: 'studentId' }],
  },
  studentsWithoutBatch: {
    collection: 'students',
    permission: 'accessAllBatches',
    filters: [{ field: 'batchIds', value: [] }],
  },

  pendingRequests: {
    collection: 'joinRequests',
    scope: BATCH_SCOPE,
    filters: [{ field: 'status', value: 'pending' }],
    mirrorGroup: 'core',
  },
  decidedRequests: {
    collection: 'joinRequests',
    filters: [IN_BATCH, { field: 'status', operator: 'in', value: ['accepted', 'declined', 'expired'] }],
    orderBy: ['decidedAt', 'desc'],
  },
  requests: { collection: 'joinRequests', permission: 'exportData' },

  curriculum: { collection: 'curriculum', filters: [{ field: 'courseId', param: 'courseId' }] },
  topicContent: {
    collection: 'contentItems',
    scope: { ...BATCH_LIST_SCOPE, alternative: { field: 'createdBy', param: 'callerId' } },
    filters: [IN_TOPIC],
  },
  batchContent: {
    collection: 'contentItems',
    filters: [{ field: 'batchIds', operator: 'array-contains', param: 'batchId' }],
  },
  topicExamItems: { collection: 'examItems', permission: 'manageExams', filters: [IN_TOPIC] },

  batchExamSets: { collection: 'examSets', filters: [IN_BATCH], mirrorGroup: 'core' },
  examSetsOfBatches: {
    collection: 'examSets',
    filters: [{ field: 'batchId', operator: 'in', param: 'batchIds' }],
  },
  examSets: { collection: 'examSets', scope: BATCH_SCOPE },
  latestExamSets: { collection: 'examSets', scope: BATCH_SCOPE, orderBy: ['date', 'desc'] },

  sheetEvaluations: { collection: 'evaluations', filters: [IN_BATCH, ON_SHEET] },
  enteredEvaluations: { collection: 'evaluations', filters: [IN_BATCH, ON_SHEET, IS_ENTERED] },
  enteredEvaluationsOfStudents: {
    collection: 'evaluations',
    filters: [IN_BATCH, ON_SHEET, IS_ENTERED, { field: 'studentId', operator: 'in', param: 'studentIds' }],
  },
  latestEvaluations: { collection: 'evaluations', filters: [IN_BATCH], orderBy: ['updatedAt', 'desc'] },
  generalEvaluationsBefore: {
    collection: 'evaluations',
    filters: [IN_BATCH, { field: 'examSetId', value: null }, { field: 'date', operator: '<', param: 'date' }],
    orderBy: ['date', 'desc'],
  },
  batchEvaluations: {
    collection: 'evaluations',
    filters: [
      IN_BATCH,
      { field: 'date', operator: '>=', param: 'fromDate' },
      { field: 'date', operator: '<=', param: 'toDate' },
    ],
    orderBy: ['date', 'asc'],
  },
  evaluationsOfSheets: {
    collection: 'evaluations',
    filters: [IN_BATCH, { field: 'sheetId', operator: 'in', param: 'sheetIds' }],
  },
  studentEvaluations: {
    collection: 'evaluations',
    scope: BATCH_SCOPE,
    filters: [{ field: 'studentId', param: 'studentId' }],
  },
  evaluations: { collection: 'evaluations', permission: 'exportData' },
};
