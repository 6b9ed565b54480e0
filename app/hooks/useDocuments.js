import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ensureLiveQuery } from '../services/reads/liveQueries';
import { QUERIES } from '../services/reads/queries';
import { resolveQuery } from '../services/reads/resolveQuery';
import { overlaySaves, selectVisibleSaves } from '../services/saves/overlaySaves';
import { selectIsOnline, useConnectionStore } from '../stores/connectionStore';
import { useOutboxStore } from '../stores/outboxStore';
import { useCurrentStaff } from './useSession';

const NO_DOCUMENTS = [];
const SKIPPED_ENTRY = { documents: NO_DOCUMENTS, isLive: true };

function getStatus(entry, isOnline) {
  if (entry?.documents) return 'ready';
  if (entry?.error) return 'error';
  return entry?.isMirrorChecked && !isOnline ? 'unavailable' : 'loading';
}

/**
 * Reads a query of services/reads/queries.js as the server has it: from the mirror at first,
 * then live. Null `params` skip the query. `status` is "loading", "ready", "error", or
 * "unavailable" when the app is offline and has never loaded the query.
 */
export function useStoredDocuments(name, params = {}) {
  const queryHash = hashKey([name, params]);
  const queryKey = useMemo(() => JSON.parse(queryHash), [queryHash]);
  const isSkipped = params === null;

  const { data } = useQuery({ queryKey, queryFn: skipToken });
  const entry = isSkipped ? SKIPPED_ENTRY : data;
  useEffect(() => {
    if (!isSkipped) ensureLiveQuery(...queryKey);
  }, [queryKey, isSkipped]);

  return {
    queryKey,
    documents: entry?.documents ?? NO_DOCUMENTS,
    status: useConnectionStore((state) => getStatus(entry, selectIsOnline(state))),
    isRestoring: !entry,
    isLive: Boolean(entry?.isLive),
    isPartial: Boolean(entry?.isPartial),
    retry: () => ensureLiveQuery(...queryKey),
  };
}

/** The usual way to read: useStoredDocuments with the outbox's saves applied. */
export function useDocuments(name, params = {}) {
  const staff = useCurrentStaff();
  const query = useStoredDocuments(name, params);
  const { queryKey, documents: storedDocuments } = query;
  const saves = useOutboxStore(
    useShallow((state) => (params ? selectVisibleSaves(state, QUERIES[name].collection) : [])),
  );
  const documents = useMemo(() => {
    if (saves.length === 0) return storedDocuments;
    return overlaySaves(storedDocuments, { saves, staff, subqueries: resolveQuery(staff, ...queryKey) });
  }, [storedDocuments, saves, staff, queryKey]);
  return { ...query, documents };
}

/**
 * Picks the document `id` from `query`. Without it, `status` is "rejected" if the server refused
 * the save that creates it, and "missing" once it is known not to exist.
 */
export function usePickedDocument(query, id) {
  const isRejected = useOutboxStore(({ saves }) =>
    saves.some(({ rejection, input }) => rejection && input.id === id && !input.base),
  );
  const isOnline = useConnectionStore(selectIsOnline);
  const document = useMemo(
    () => query.documents.find((candidate) => candidate.id === id),
    [query.documents, id],
  );
  if (document || !id) return { ...query, document, status: 'ready' };
  if (query.status !== 'ready') return query;
  if (isRejected) return { ...query, status: 'rejected' };
  // An outdated mirror does not prove that the document is gone.
  if (query.isLive) return { ...query, status: 'missing' };
  return { ...query, status: isOnline ? 'loading' : 'unavailable' };
}

export function useDocument(name, params, id) {
  return usePickedDocument(useDocuments(name, id ? params : null), id);
}

/** Reads an ordered query live. `loadMore` doubles the limit, which keeps the total reads linear. */
export function usePagedDocuments(name, params = {}, pageSize = 20) {
  const [page, setPage] = useState({ limit: pageSize, previousDocuments: null });
  const query = useDocuments(name, { ...params, limit: page.limit });
  if (query.status !== 'ready' && page.previousDocuments) {
    return { ...query, status: 'ready', documents: page.previousDocuments };
  }

  const hasMore = query.documents.length >= page.limit;
  return {
    ...query,
    loadMore: hasMore
      ? () => setPage({ limit: page.limit * 2, previousDocuments: query.documents })
      : undefined,
  };
}
