import { AuditList } from '../../components/AuditList';
import { Screen } from '../../components/Screen';
import { useDocument, usePagedDocuments } from '../../hooks/useDocuments';
import { useDescribeBatchChange } from './useDescribeBatchChange';

export function BatchHistoryScreen({ batchId }) {
  const batch = useDocument('batches', {}, batchId).document;
  return (
    <Screen title="History" subtitle={batch?.name}>
      <AuditList
        query={usePagedDocuments('batchHistory', { batchId })}
        describeChange={useDescribeBatchChange()}
      />
    </Screen>
  );
}
