import { useDocumentsById, useInstitute } from '../hooks/useLookups';
import { formatStaffName } from '../utils/formatText';
import { formatTimestamp } from '../utils/formatTimes';
import { AppText, MutedText } from './AppText';
import { Panel } from './Panel';
import { RecordList } from './RecordList';

/** Lists a paged `query` of audit entries; with `describeChange`, also the fields that each changed. */
export function AuditList({ query, describeChange }) {
  const staffById = useDocumentsById('staff');
  const { timeZone } = useInstitute();
  return (
    <RecordList
      queries={[query]}
      items={query.documents}
      onEndReached={query.loadMore}
      empty={{ icon: 'receipt-outline', message: 'Nothing has been recorded yet.' }}
      renderItem={({ staffId, summary, changes, at }) => (
        <Panel>
          <AppText>{`${formatStaffName(staffById, staffId)} ${summary}.`}</AppText>
          {describeChange &&
            changes?.map((change) => (
              <AppText key={change.field} variant="detail">
                {describeChange(change)}
              </AppText>
            ))}
          <MutedText variant="caption">{formatTimestamp(at, timeZone)}</MutedText>
        </Panel>
      )}
    />
  );
}
