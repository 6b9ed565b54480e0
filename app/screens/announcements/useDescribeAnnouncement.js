import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { formatNames, joinDetails } from '../../utils/formatText';
import { formatTimestamp } from '../../utils/formatTimes';

/** Returns a function that words an announcement's audience and time. */
export function useDescribeAnnouncement() {
  const batchesById = useDocumentsById('batches');
  const { timeZone } = useInstitute();
  return ({ audience, batchIds, createdAt }) =>
    joinDetails(
      audience === 'all' ? 'Everyone' : formatNames(batchIds, batchesById),
      formatTimestamp(createdAt, timeZone),
    );
}
