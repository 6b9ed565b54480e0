import { indexById } from '@batchslate/functions/domain/collections';
import { RecordList } from '../../components/RecordList';
import { usePagedDocuments } from '../../hooks/useDocuments';
import { renderRequest } from './RequestCard';
import { usePendingRequests } from './usePendingRequests';

export function BatchRequestList({ batchId }) {
  const { queries, requests } = usePendingRequests(batchId);
  const decided = usePagedDocuments('decidedRequests', { batchId });
  return (
    <RecordList
      queries={queries}
      // For a moment, a request that has just been decided is in both results.
      items={[...indexById([...requests, ...decided.documents]).values()]}
      onEndReached={decided.loadMore}
      empty={{
        icon: 'person-add-outline',
        message: 'No requests yet. Students ask to join with the batch’s code.',
      }}
      renderItem={renderRequest}
    />
  );
}
