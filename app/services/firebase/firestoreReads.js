import * as sdk from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';
import { buildQuery } from './buildQuery';
import { convertToPlainData } from './firestoreData';

// The SDK sets no timeout, so a request into a dead connection would never settle.
const READ_TIMEOUT_MS = 90000;
const REFUSAL_CODES = ['permission-denied', 'failed-precondition'];

async function runQuery(sendRequest, subquery, extraConstraints = []) {
  const query = sdk.query(buildQuery(sdk, getServices().firestoreLite, subquery), ...extraConstraints);
  try {
    return await pTimeout(sendRequest(query), { milliseconds: READ_TIMEOUT_MS });
  } catch (error) {
    throw REFUSAL_CODES.includes(error.code) ? error : new ConnectionError(error);
  }
}

/** With `page` (`{ size, afterId }`), returns that page in document id order. */
export async function fetchSubquery(subquery, page) {
  const pageConstraints = page ? [sdk.orderBy(sdk.documentId()), sdk.limit(page.size)] : [];
  if (page?.afterId) pageConstraints.push(sdk.startAfter(page.afterId));
  const snapshot = await runQuery(sdk.getDocs, subquery, pageConstraints);
  return snapshot.docs.map((document) => convertToPlainData(document.data()));
}

export async function countSubquery(subquery) {
  return (await runQuery(sdk.getCount, subquery)).data().count;
}
