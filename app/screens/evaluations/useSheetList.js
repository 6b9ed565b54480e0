import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { removeDuplicates } from '@batchslate/functions/domain/collections';
import { buildExamSheet, buildGeneralSheet, sortSheetsByDate } from '@batchslate/functions/domain/sheets';
import { useDocuments, useStoredDocuments } from '../../hooks/useDocuments';
import { useIsOnline } from '../../hooks/useSession';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { useSheetSummary } from './useSheetSummary';

const GENERAL_PAGE_SIZE = 10;

/** Identifies the batch's latest save. Under an open grid it holds still, so that no reads are spent. */
function useSummaryVersion(batchId) {
  const latest = useStoredDocuments('latestEvaluations', { batchId, limit: 1 });
  const liveVersion = useIsOnline() && latest.isLive ? (latest.documents[0]?.saveId ?? 'empty') : null;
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
export function useSheetList(batchId) {
  const examSets = useDocuments('batchExamSets', { batchId });
  const version = useSummaryVersion(batchId);

  const [dateCount, setDateCount] = useState(GENERAL_PAGE_SIZE);
  const storedDates = useSheetSummary('generalSheetDates', { batchId, dateCount }, version) ?? [];
  const queuedDates = useOutboxStore(useShallow(({ saves }) => listGeneralDates(saves, batchId)));
  const draftDates = useDraftStore(
    useShallow(({ draftsByKey }) => listGeneralDates(Object.values(draftsByKey), batchId)),
  );
  const generalSheets = removeDuplicates([...storedDates, ...queuedDates, ...draftDates]).map((date) =>
    buildGeneralSheet({ batchId, date }),
  );

  return {
    query: examSets,
    sheets: sortSheetsByDate([...examSets.documents.map(buildExamSheet), ...generalSheets]).reverse(),
    version,
    loadEarlier: storedDates.length >= dateCount && (() => setDateCount(dateCount * 2)),
  };
}
