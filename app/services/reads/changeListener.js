import { indexById } from '@batchslate/functions/domain/collections';
import { listenToSubquery } from '../firebase/firestoreReads';
import { restrictToChanges } from './resolveQuery';

// The SDK keeps its own copy of a listener's documents, and a long outage downloads them again.
const MAX_LISTENED_COUNT = 10;

/**
 * Keeps the result of `subquery`, on a collection with revisions, current by listening only to
 * what changed after `initialResult`. A result is `{ documents, revision }`.
 */
export function listenToChanges(subquery, initialResult, onResult, onError) {
  let result = initialResult;
  const documentsById = indexById(result.documents);

  function applySnapshot(documents) {
    const changedDocuments = documents.filter((document) => documentsById.get(document.id) !== document);
    if (changedDocuments.length > 0) {
      for (const document of changedDocuments) documentsById.set(document.id, document);
      result = {
        documents: [...documentsById.values()].filter(({ isDeleted }) => !isDeleted),
        revision: Math.max(result.revision, ...changedDocuments.map(({ revision }) => revision)),
      };
    }
    if (documents.length > MAX_LISTENED_COUNT) {
      unsubscribe();
      unsubscribe = startListener();
    }
    onResult(result);
  }

  function startListener() {
    return listenToSubquery(restrictToChanges(subquery, result.revision), applySnapshot, onError);
  }

  let unsubscribe = startListener();
  return () => unsubscribe();
}
