import { hashKey } from '@tanstack/react-query';
import { DAY_MS } from '@batchslate/functions/domain/dates';
import { hasRevisions } from '@batchslate/functions/domain/revisions';
import { listenToSubquery } from '../firebase/firestoreReads';
import { listenToChanges } from './changeListener';
import { matchesSubqueries, mergeDocuments } from './resolveQuery';

// Reading everything again picks up what changed without a revision, such as a restored backup.
const CURSOR_LIFETIME_MS = 7 * DAY_MS;

/** A cursor says how far a result is complete: up to `revisions[i]` for `subqueries[i]`. */
function resolveStart({ documents, cursor }, subqueries) {
  const scopeHash = hashKey(subqueries);
  const isUsable =
    cursor?.scopeHash === scopeHash && Math.abs(Date.now() - cursor.createdAt) < CURSOR_LIFETIME_MS;
  if (isUsable) return { documents, cursor };
  return { documents: [], cursor: { scopeHash, createdAt: Date.now(), revisions: subqueries.map(() => 0) } };
}

/**
 * Calls `onResult({ documents, cursor })` with the union of `subqueries` at each change. Where the
 * collection has revisions, it resumes from `previousResult`. Returns a function that stops.
 */
export function listenToQuery(subqueries, previousResult, onResult, onError) {
  const isResumable = hasRevisions(subqueries[0].collection);
  const start = resolveStart(previousResult, subqueries);
  const results = subqueries.map(() => null);

  function storeResult(index, result) {
    results[index] = result;
    if (results.includes(null)) return;
    const documents =
      results.length === 1
        ? result.documents
        : mergeDocuments(
            results.flatMap((each) => each.documents),
            subqueries,
          );
    const revisions = results.map(({ revision }) => revision);
    onResult({ documents, cursor: isResumable ? { ...start.cursor, revisions } : null });
  }

  const unsubscribers = subqueries.map((subquery, index) => {
    if (!isResumable) {
      return listenToSubquery(subquery, (documents) => storeResult(index, { documents }), onError);
    }
    const initialResult = {
      // An unchanged result keeps its identity, so that nothing derived from it is computed again.
      documents:
        subqueries.length === 1
          ? start.documents
          : start.documents.filter((document) => matchesSubqueries(document, [subquery])),
      revision: start.cursor.revisions[index],
    };
    return listenToChanges(subquery, initialResult, (result) => storeResult(index, result), onError);
  });
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
