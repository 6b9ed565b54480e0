import { getZonedDateTime } from '@batchslate/functions/domain/dates';
import { shareReport } from '../services/files/shareReport';
import { useAction } from './useAction';
import { useInstitute } from './useLookups';
import { useOfflineReason, usePermission } from './useSession';

/** `share(format, buildReport)` adds the institute and today's date to what `buildReport` resolves to. */
export function useReportSharing() {
  const institute = useInstitute();
  const action = useAction();

  function share(format, buildReport) {
    const { date } = getZonedDateTime(new Date(), institute.timeZone);
    return action.run(async () => shareReport({ ...(await buildReport()), institute, date }, format));
  }
  return {
    share,
    isAllowed: usePermission('exportData'),
    isRunning: action.isRunning,
    disabledReason: useOfflineReason(),
  };
}
