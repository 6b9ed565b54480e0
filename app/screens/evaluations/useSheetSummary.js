import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { loadSheetSummary } from '../../services/reads/sheetSummaries';

/** Returns a summary of services/reads/sheetSummaries.js, or null if it is unknown or `params` are null. */
export function useSheetSummary(name, params, version) {
  const { data = null } = useQuery({
    queryKey: [name, params, version],
    queryFn: () => loadSheetSummary(name, params, version),
    enabled: params !== null,
    placeholderData: keepPreviousData,
    retry: 3,
    // Without a version the mirror answers, and it may have changed since it was last read.
    ...(version === null && { staleTime: 0, gcTime: 0 }),
  });
  return params && data;
}
