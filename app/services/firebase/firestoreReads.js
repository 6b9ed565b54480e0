import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';
import { convertToPlainData } from './firestoreData';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A subquery is `{ collection, filters, orderBy?, limit? }`; see reads/resolveQuery.js. */
function buildQuery(subquery, ...extraConstraints) {
  const constraints = subquery.filters.map((filter) => where(...filter));
  if (subquery.orderBy) constraints.push(orderBy(...subquery.orderBy));
  if (subquery.limit) constraints.push(limit(subquery.limit));
  return query(collection(getServices().firestore, subquery.collection), ...constraints, ...extraConstraints);
}

function convertReadError(error) {
  return error.code === 'permission-denied' || error.code === 'failed-precondition'
    ? error
    : new ConnectionError(error);
}

/**
 * Reports only snapshots that the server has confirmed, because a cached one may be empty or
 * partial. An unchanged document keeps its identity, so memoized rows do not render again.
 */
export function listenToSubquery(subquery, onDocuments, onError) {
  const convertedById = new Map();
  function convertDocument(document) {
    if (!convertedById.has(document.id)) convertedById.set(document.id, convertToPlainData(document.data()));
    return convertedById.get(document.id);
  }
  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) convertedById.delete(change.doc.id);
    if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
      onDocuments(snapshot.docs.map(convertDocument));
    }
  }
  return onSnapshot(buildQuery(subquery), LISTEN_OPTIONS, handleSnapshot, onError);
}

/** Calls `onChange({ isConnected, document })`; `document` is current only while connected. */
export function listenToDocument(collectionName, id, onChange, onError) {
  const handleSnapshot = (snapshot) =>
    onChange({
      isConnected: !snapshot.metadata.fromCache,
      document: convertToPlainData(snapshot.data() ?? null),
    });
  return onSnapshot(
    doc(getServices().firestore, collectionName, id),
    LISTEN_OPTIONS,
    handleSnapshot,
    onError,
  );
}

/** With `page` (`{ size, afterId }`), returns that page in document id order. */
export async function fetchSubquery(subquery, page) {
  const pageConstraints = page
    ? [orderBy(documentId()), limit(page.size), ...(page.afterId ? [startAfter(page.afterId)] : [])]
    : [];
  try {
    const snapshot = await getDocsFromServer(buildQuery(subquery, ...pageConstraints));
    return snapshot.docs.map((document) => convertToPlainData(document.data()));
  } catch (error) {
    throw convertReadError(error);
  }
}

export async function countSubquery(subquery) {
  try {
    return (await getCountFromServer(buildQuery(subquery))).data().count;
  } catch (error) {
    throw convertReadError(error);
  }
}
