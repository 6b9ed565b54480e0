import { AUTHORED_TYPES, listRecordChanges } from '@batchslate/functions/domain/authoredDocuments';

function defineRecordType(collection, options) {
  return { collection, listChanges: listRecordChanges, ...options };
}

/**
 * The saves whose result is shown before a listener delivers it. One with `isQueued` goes
 * through the outbox and works offline; every other command needs the server.
 * `initialFields` stand in for what the server adds to a new record.
 */
export const SAVE_TYPES = {
  saveBatch: defineRecordType('batches', {
    isQueued: true,
    initialFields: { code: null, enrolledCount: 0, examSetsVersion: null },
  }),
  saveCourse: defineRecordType('courses', { isQueued: true }),
  saveStudent: defineRecordType('students', { isQueued: true }),
  saveExamSet: defineRecordType('examSets', { isQueued: true }),
  saveExamItem: { ...AUTHORED_TYPES.saveExamItem, isQueued: true },
  saveEvaluations: { ...AUTHORED_TYPES.saveEvaluations, isQueued: true },
  saveContentItem: AUTHORED_TYPES.saveContentItem,
};

const changesByInput = new WeakMap();

/** Returns the `{ id, base, fields }` of each document that `save` writes. */
export function listSaveChanges({ name, input }) {
  if (!changesByInput.has(input)) changesByInput.set(input, SAVE_TYPES[name].listChanges(input));
  return changesByInput.get(input);
}

/** Counts the students whose scores are in `saves`. */
export function countSavedRows(saves) {
  return new Set(saves.flatMap(({ input }) => input.rows ?? []).map(({ studentId }) => studentId)).size;
}
