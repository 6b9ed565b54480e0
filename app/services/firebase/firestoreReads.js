import * as sdk from 'firebase/firestore';
import { convertReadError } from '../errors';
import { getServices } from '../registry';
import { buildQuery } from './buildQuery';
import { convertToPlainData } from './firestoreData';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildFullQuery(subquery) {
  return buildQuery(sdk, getServices().firestore, subquery);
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
  return sdk.onSnapshot(buildFullQuery(subquery), LISTEN_OPTIONS, handleSnapshot, onError);
}

/** Calls `onChange({ isConnected, document })`; `document` is current only while connected. */
export function listenToDocument(collectionName, id, onChange, onError) {
  const handleSnapshot = (snapshot) =>
    onChange({
      isConnected: !snapshot.metadata.fromCache,
      document: convertToPlainData(snapshot.data() ?? null),
    });
  return sdk.onSnapshot(
    sdk.doc(getServices().firestore, collectionName, id),
    LISTEN_OPTIONS,
    handleSnapshot,
    onError,
  );
}

export async function fetchSubquery(subquery) {
  try {
    const snapshot = await sdk.getDocsFromServer(buildFullQuery(subquery));
    return snapshot.docs.map((document) => convertToPlainData(document.data()));
  } catch (error) {
    throw convertReadError(error);
  }
}

export async function countSubquery(subquery) {
  try {
    return (await sdk.getCountFromServer(buildFullQuery(subquery))).data().count;
  } catch (error) {
    throw convertReadError(error);
  }
}
