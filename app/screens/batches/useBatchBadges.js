import { useMemo } from 'react';
import { groupBy } from '@batchslate/functions/domain/collections';
import { findAllClashes, needsInstructor } from '@batchslate/functions/domain/schedule';
import { formatCount } from '@batchslate/functions/domain/text';
import { WAITING_BADGE } from '../../components/Badge';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';

/** Returns a function that lists the badges of a batch. */
export function useBatchBadges() {
  const { documents: batches } = useDocuments('batches');
  const { documents: requests } = useDocuments('pendingRequests');
  const staffById = useDocumentsById('staff');

  return useMemo(() => {
    const clashingIds = new Set(
      findAllClashes(batches).flatMap((clash) => [clash.ownBatchId, clash.batchId]),
    );
    const requestsByBatchId = groupBy(requests, (request) => request.batchId);
    return (batch) => [
      batch.isWaiting && WAITING_BADGE,
      batch.status === 'archived' && { label: 'Archived' },
      clashingIds.has(batch.id) && { label: 'Clash', tone: 'error' },
      staffById.size > 0 &&
        needsInstructor(batch, staffById) && { label: 'Needs an instructor', tone: 'warning' },
      requestsByBatchId.has(batch.id) && {
        label: formatCount(requestsByBatchId.get(batch.id).length, 'request'),
        tone: 'warning',
      },
    ];
  }, [batches, requests, staffById]);
}
