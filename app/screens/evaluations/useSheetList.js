import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { removeDuplicates } from '@batchslate/functions/domain/collections';
import { buildExamSheet, buildGeneralSheet, sortSheetsByDate } from '@batchslate/functions/domain/sheets';
import { useDocuments, useStoredDocuments } from '../../hooks/useDocuments';
import { getSortedMembers } from '../../hooks/useRosters';
import { useIsOnline } from '../../hooks/useSession';
import { planProgressReads } from '../../services/reads/sheetProgress';
import { loadSheetSummary } from '../../services/reads/sheetSummaries';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';

const GENERAL_PAGE_SIZE = 10;

export function useSheetSummary(name, params, version) {
  const { data } = useQuery({
    queryKey: [name, params, version],
    queryFn: () => loadSheetSummary(name, params, version),
    placeholderData: keepPreviousData,
    retry: 3,
    // Without a version the mirror answers, and it may have changed since it was last read.
    ...(version === null && { staleTime: 0, gcTime: 0 }),
  });
  return data ?? null;
}

/** Identifies the batch's latest changes. Under an open grid it holds still, so that no reads are spent. */
function useSummaryVersion({ id: batchId, examSetsVersion }, roster) {
  const latest = useStoredDocuments('latestEvaluations', { batchId, limit: 1 });
  const liveVersion =
    useIsOnline() && latest.isLive
      ? [latest.documents[0]?.saveId, examSetsVersion, roster.revision].join()
      : null;
  const [version, setVersion] = useState(liveVersion);
  useFocusEffect(useCallback(() => setVersion(liveVersion), [liveVersion]));
  return version;
}

function listGeneralDates(unsentItems, batchId) {
  return unsentItems
    .filter(({ route }) => route.name === 'Sheet' && route.params.batchId === batchId)
    .flatMap(({ route }) => route.params.date ?? []);
}

/** Returns a batch's `sheets`, newest first, including general ones that exist only on this phone. */
export function useSheetList(batch, roster) {
  const batchId = batch.id;
  const examSets = useDocuments('batchExamSets', { batchId });
  const version = useSummaryVersion(batch, roster);

  const [dateCount, setDateCount] = useState(GENERAL_PAGE_SIZE);
  const storedDates = useSheetSummary('generalSheetDates', { batchId, dateCount }, version) ?? [];
  const queuedDates = useOutboxStore(useShallow(({ saves }) => listGeneralDates(saves, batchId)));
  const draftDates = useDraftStore(
    useShallow(({ draftsByKey }) => listGeneralDates(Object.values(draftsByKey), batchId)),
  );
  const generalSheets = removeDuplicates([...storedDates, ...queuedDates, ...draftDates]).map((date) =>
    buildGeneralSheet({ batchId, date }),
  );
  const sheets = sortSheetsByDate([...examSets.documents.map(buildExamSheet), ...generalSheets]).reverse();

  return {
    query: examSets,
    sheets: planProgressReads(sheets, getSortedMembers(roster)),
    version,
    loadEarlier: storedDates.length >= dateCount && (() => setDateCount(dateCount * 2)),
  };
}
