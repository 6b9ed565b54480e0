import { formatNumber } from '@batchslate/functions/domain/text';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { renderRequest } from './RequestCard';
import { usePendingRequests } from './usePendingRequests';

export function RequestListScreen() {
  const { queries, requests } = usePendingRequests();
  return (
    <Screen
      title="Join requests"
      subtitle={requests.length > 0 && `${formatNumber(requests.length)} pending`}
    >
      <RecordList
        queries={queries}
        items={requests}
        empty={{
          icon: 'person-add-outline',
          message: 'No pending requests. Students ask to join with a batch’s code.',
        }}
        renderItem={renderRequest}
      />
    </Screen>
  );
}
