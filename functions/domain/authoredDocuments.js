import { hasPermission } from './permissions.js';
import { getEvaluationId, getSheetId } from './sheets.js';

/** A change is `{ id, base, fields }`. The input of a single-record save is one change. */
export function listRecordChanges({ id, base, fields }) {
  return [{ id, base, fields }];
}

function listEvaluationChanges({ batchId, examSetId, date, rows }) {
  const sheetId = getSheetId({ batchId, examSetId, date });
  return rows.map(({ studentId, base, status, score, parts, remark }) => ({
    id: getEvaluationId(sheetId, studentId),
    base,
    fields: { batchId, sheetId, examSetId, date, studentId, status, score, parts, remark },
  }));
}

const ITEM_TYPE = {
  ownerField: 'createdBy',
  correctionPermission: 'correctItems',
  hasHistory: false,
  listChanges: listRecordChanges,
};

/** The document types that their author may write directly, by save name. */
export const AUTHORED_TYPES = {
  saveEvaluations: {
    collection: 'evaluations',
    ownerField: 'evaluatedBy',
    correctionPermission: 'correctEvaluations',
    hasHistory: true,
    listChanges: listEvaluationChanges,
  },
  saveExamItem: { ...ITEM_TYPE, collection: 'examItems' },
  saveContentItem: { ...ITEM_TYPE, collection: 'contentItems' },
};

/** A write is a correction when `stored` is a colleague's, or has been corrected before. */
export function isCorrection(type, stored, staff) {
  return Boolean(stored) && (stored[type.ownerField] !== staff.id || Boolean(stored.correctedBy));
}

export function canEditAuthoredDocument(type, stored, staff) {
  return !isCorrection(type, stored, staff) || hasPermission(staff, type.correctionPermission);
}

export function containsSave(stored, saveId) {
  if (!stored) return false;
  return stored.saveId === saveId || (stored.history ?? []).some((entry) => entry.saveId === saveId);
}

/** Returns who entered the current values of `evaluation`. */
export function getEditorId(evaluation) {
  return evaluation.correctedBy ?? evaluation.evaluatedBy;
}

/** Returns the current values of a stored evaluation in the shape of its `history` entries. */
export function buildHistoryEntry(evaluation) {
  const { status, score, parts, remark, saveId, updatedAt } = evaluation;
  return {
    status,
    score,
    parts,
    remark,
    saveId,
    by: getEditorId(evaluation),
    at: updatedAt,
  };
}

/** Builds the whole document for `change`, for both the client's write and the server's. */
export function buildAuthoredDocument(type, { change, stored, staff, saveId, timestamp }) {
  const document = {
    ...change.fields,
    id: change.id,
    instituteId: staff.instituteId,
    [type.ownerField]: stored?.[type.ownerField] ?? staff.id,
    correctedBy: isCorrection(type, stored, staff) ? staff.id : null,
    createdAt: stored?.createdAt ?? timestamp,
    updatedAt: timestamp,
    baseUpdatedAt: stored?.updatedAt ?? null,
    saveId,
  };
  if (type.hasHistory) document.history = stored ? [...stored.history, buildHistoryEntry(stored)] : [];
  // Only the reorder command moves an existing item, so an open form cannot move it back.
  if (stored?.order !== undefined) document.order = stored.order;
  return document;
}
