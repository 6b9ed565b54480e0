import { useEffect, useRef } from 'react';
import { prefetchExamSets } from '../services/reads/prefetchExamSets';
import { useStoredDocuments } from './useDocuments';
import { useIsOnline } from './useSession';

/** Keeps the data that scheduling and marking need in the mirror, whichever screens are opened. */
export function useOfflinePrefetch(isEnabled) {
  const params = isEnabled ? {} : null;
  useStoredDocuments('staff', params);
  useStoredDocuments('courses', params);
  useStoredDocuments('rosters', params);
  useStoredDocuments('pendingRequests', params);
  const { documents: batches, isLive } = useStoredDocuments('batches', params);
  const isOnline = useIsOnline();
  const progressRef = useRef({ readCount: 0, versionsByBatchId: new Map() });

  useEffect(() => {
    if (!isLive || !isOnline) return undefined;
    const abortController = new AbortController();
    // A failure leaves the mirror as it was, and the next change or reconnection tries again.
    prefetchExamSets(batches, progressRef.current, abortController.signal).catch(() => {});
    return () => abortController.abort();
  }, [batches, isLive, isOnline]);
}
