import { useEffect } from 'react';
import { writeMirroredQuery } from '../services/reads/queryMirror';
import { useDocument } from './useDocuments';

const MIRROR_DELAY_MS = 500;

/** Reads a batch's roster, and keeps it on the phone even where not all rosters fit. */
export function useRoster(batchId) {
  const query = useDocument('rosters', {}, batchId);
  const { document: roster } = query;
  useEffect(() => {
    if (!roster) return undefined;
    const timer = setTimeout(
      () => writeMirroredQuery('roster', { batchId }, { documents: [roster] }),
      MIRROR_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [roster, batchId]);
  // Every batch has a roster, but a new batch can be delivered just before it.
  return { ...query, isPartial: false, status: query.status === 'missing' ? 'loading' : query.status };
}
