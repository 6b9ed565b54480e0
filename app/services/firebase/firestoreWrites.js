import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { buildAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';
import { convertToFirestoreData } from './firestoreData';

// The SDK sets no timeout, so a request into a dead connection would never settle.
const COMMIT_TIMEOUT_MS = 20000;

/** Stores `writes` (`{ change, stored }`) in one write batch. Resolves to false if the request failed. */
export function commitAuthoredWrites(type, { writes, staff, saveId }) {
  const { firestoreLite } = getServices();
  const batch = writeBatch(firestoreLite);
  const timestamp = serverTimestamp();
  for (const { change, stored } of writes) {
    const document = buildAuthoredDocument(type, {
      change,
      stored: convertToFirestoreData(stored),
      staff,
      saveId,
      timestamp,
    });
    batch.set(doc(firestoreLite, type.collection, change.id), document);
  }
  const outcome = batch.commit().then(
    () => true,
    () => false,
  );
  return pTimeout(outcome, { milliseconds: COMMIT_TIMEOUT_MS, message: new ConnectionError() });
}
