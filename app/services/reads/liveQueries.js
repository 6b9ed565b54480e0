import { hashKey } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { getCurrentStaff } from '../../stores/sessionStore';
import { waitForNextFrame } from '../../utils/frames';
import { releaseDeliveredSaves } from '../saves/confirmedSaves';
import { QUERIES } from './queries';
import { queryClient } from './queryClient';
import { listenToQuery } from './queryListener';
import { readMirroredQuery, restrictMirror, writeMirroredQuery } from './queryMirror';
import { matchesSubqueries, resolveQuery } from './resolveQuery';

const MIRROR_DELAY_MS = 200;

// Query hash → { name, params, subqueries, stop }.
const subscriptions = new Map();

/** A cache entry is `{ documents?, cursor?, isPartial?, isLive?, isMirrorChecked?, error? }`. */
function updateCacheEntry(queryKey, fields) {
  queryClient.setQueryData(queryKey, (entry) => ({ ...entry, ...fields }));
}

function subscribe(name, params) {
  const queryKey = [name, params];
  const subqueries = resolveQuery(getCurrentStaff(), name, params);
  let unsubscribe = null;
  let mirrorTimer = null;
  let isStopped = false;

  function publishResult(result) {
    const isChanged = result.documents !== queryClient.getQueryData(queryKey)?.documents;
    updateCacheEntry(queryKey, { ...result, isLive: true, isPartial: false, error: null });
    releaseDeliveredSaves(result.documents);
    if (!isChanged || subqueries.length === 0) return;
    clearTimeout(mirrorTimer);
    mirrorTimer = setTimeout(() => writeMirroredQuery(name, params, result), MIRROR_DELAY_MS);
  }

  async function start() {
    if (subqueries.length === 0) return publishResult({ documents: [] });
    if (!queryClient.getQueryData(queryKey)?.documents) {
      const mirrored = await readMirroredQuery(name, params);
      if (isStopped) return;
      updateCacheEntry(queryKey, { ...mirrored, isMirrorChecked: true });
      // Saved data is drawn before the SDK takes the thread to decode the server's.
      if (mirrored) await waitForNextFrame();
      if (isStopped) return;
    }
    unsubscribe = listenToQuery(subqueries, queryClient.getQueryData(queryKey), publishResult, (error) =>
      updateCacheEntry(queryKey, { error, isLive: false }),
    );
  }

  function stop() {
    isStopped = true;
    clearTimeout(mirrorTimer);
    unsubscribe?.();
    subscriptions.delete(hashKey(queryKey));
  }

  subscriptions.get(hashKey(queryKey))?.stop();
  subscriptions.set(hashKey(queryKey), { name, params, subqueries, stop });
  start();
}

/** Starts the shared listener of a query, or restarts it after an error. */
export function ensureLiveQuery(name, params) {
  const hasFailed = Boolean(queryClient.getQueryData([name, params])?.error);
  if (hasFailed) updateCacheEntry([name, params], { error: null });
  if (hasFailed || !subscriptions.has(hashKey([name, params]))) subscribe(name, params);
}

export function restartFailedQueries() {
  for (const { name, params } of [...subscriptions.values()]) ensureLiveQuery(name, params);
}

/** Drops what `staff` may no longer read, and restarts the listeners whose scope changed. */
export async function applyAccessChange(staff) {
  for (const { name, params, subqueries } of [...subscriptions.values()]) {
    const nextSubqueries = resolveQuery(staff, name, params);
    if (dequal(subqueries, nextSubqueries)) continue;
    const documents = queryClient
      .getQueryData([name, params])
      ?.documents?.filter((document) => matchesSubqueries(document, nextSubqueries));
    updateCacheEntry([name, params], { documents, cursor: null, error: null, isLive: false });
    subscribe(name, params);
  }
  await restrictMirror(staff);
}

export function stopLiveQueries() {
  for (const { stop } of [...subscriptions.values()]) stop();
  queryClient.clear();
}

export function listCachedDocuments(collection) {
  return [...subscriptions.values()]
    .filter(({ name }) => QUERIES[name].collection === collection)
    .flatMap(({ name, params }) => queryClient.getQueryData([name, params])?.documents ?? []);
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') subscriptions.get(query.queryHash)?.stop();
});
