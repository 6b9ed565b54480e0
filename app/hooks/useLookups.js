import { useEffect, useMemo, useState } from 'react';
import { indexById } from '@batchslate/functions/domain/collections';
import { getZonedDateTime, MINUTE_MS } from '@batchslate/functions/domain/dates';
import { useDocuments } from './useDocuments';

// Rows share one index per result instead of building their own.
const indexesByDocuments = new WeakMap();

export function useDocumentsById(name, params) {
  const { documents } = useDocuments(name, params);
  if (!indexesByDocuments.has(documents)) indexesByDocuments.set(documents, indexById(documents));
  return indexesByDocuments.get(documents);
}

/** The signed-in navigator renders only once the institute has loaded. */
export function useInstitute() {
  return useDocuments('institute').documents[0];
}

/** Returns `{ now, date, time, day }` in the institute's time zone, updated each minute. */
export function useInstituteClock() {
  const { timeZone } = useInstitute();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return useMemo(() => ({ now, ...getZonedDateTime(now, timeZone) }), [now, timeZone]);
}
