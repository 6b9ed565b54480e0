import { useMemo } from 'react';
import { useDocuments } from '../../hooks/useDocuments';

/** Returns the query and its `requests`, oldest first; with `batchId`, only that batch's. */
export function usePendingRequests(batchId) {
  const query = useDocuments('pendingRequests');
  const requests = useMemo(
    () =>
      query.documents
        .filter((request) => !batchId || request.batchId === batchId)
        .sort((first, second) => first.createdAt.seconds - second.createdAt.seconds),
    [query.documents, batchId],
  );
  return { queries: [query, useDocuments('batches'), useDocuments('courses')], requests };
}
