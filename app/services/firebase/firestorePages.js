import * as sdk from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { convertReadError } from '../errors';
import { getServices } from '../registry';
import { buildQuery } from './buildQuery';
import { convertToPlainData } from './firestoreData';

// The lite SDK neither times out nor retries.
const REQUEST_TIMEOUT_MS = 60000;
const RETRY_COUNT = 1;

async function sendRequest(send, retryCount = RETRY_COUNT) {
  try {
    return await pTimeout(send(), { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    if (retryCount === 0) throw convertReadError(error);
    return sendRequest(send, retryCount - 1);
  }
}

function buildPageQuery(subquery, { size, afterId }) {
  return sdk.query(
    buildQuery(sdk, getServices().firestoreLite, subquery),
    sdk.orderBy(sdk.documentId()),
    sdk.limit(size),
    ...(afterId ? [sdk.startAfter(afterId)] : []),
  );
}

/** Resolves to `{ documents, lastId, hasMore }`, in document id order. */
export async function fetchPage(subquery, { size, afterId }) {
  const snapshot = await sendRequest(() => sdk.getDocs(buildPageQuery(subquery, { size, afterId })));
  const documents = snapshot.docs.map((document) => convertToPlainData(document.data()));
  const lastId = documents.at(-1)?.id ?? afterId;
  if (documents.length === size) return { documents, lastId, hasMore: true };

  // The SDK ignores an error that ends a reply early, so a short page does not prove the end.
  const rest = await sendRequest(() => sdk.getCount(buildPageQuery(subquery, { size: 1, afterId: lastId })));
  return { documents, lastId, hasMore: rest.data().count > 0 };
}
