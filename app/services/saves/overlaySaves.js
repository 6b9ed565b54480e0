import { containsSave } from '@batchslate/functions/domain/authoredDocuments';
import { indexById } from '@batchslate/functions/domain/collections';
import { matchesBaseVersion } from '@batchslate/functions/domain/versions';
import { matchesSubqueries, mergeDocuments } from '../reads/resolveQuery';
import { listSendableSaves } from './saveDependencies';
import { listSaveChanges, SAVE_TYPES } from './saveTypes';

/** Selects, from the outbox state, the saves that should show in `collection`, oldest first. */
export function selectVisibleSaves({ saves, confirmedSaves }, collection) {
  return [...confirmedSaves, ...listSendableSaves(saves)].filter(
    (save) => SAVE_TYPES[save.name].collection === collection,
  );
}

/**
 * Returns `documents` as they will be once `saves` are stored. Such a document has a
 * `pendingSaveId`, and `isWaiting` until the server has confirmed the save.
 */
export function overlaySaves(documents, { saves, subqueries, staff }) {
  const documentsById = indexById(documents);
  for (const save of saves) {
    const { saveId, isConfirmed } = save;
    const { initialFields, ownerField } = SAVE_TYPES[save.name];
    const newDocument = {
      ...initialFields,
      instituteId: staff.instituteId,
      ...(ownerField && { [ownerField]: staff.id }),
    };
    for (const { id, base, fields } of listSaveChanges(save)) {
      const stored = documentsById.get(id);
      if (containsSave(stored, saveId) || (isConfirmed && !matchesBaseVersion(stored, base))) continue;
      documentsById.set(id, {
        ...(stored ?? newDocument),
        ...fields,
        id,
        saveId,
        pendingSaveId: saveId,
        isWaiting: !isConfirmed,
      });
    }
  }
  const matchingDocuments = [...documentsById.values()].filter(
    (document) => !document.pendingSaveId || matchesSubqueries(document, subqueries),
  );
  return mergeDocuments(matchingDocuments, subqueries);
}
