import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import pTimeout from 'p-timeout';
import { buildAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { getServices } from '../registry';
import { convertToFirestoreData } from './firestoreData';

const COMMIT_TIMEOUT_MS = 20000;

/**
 * Stores `writes` (`{ change, stored }`) in one write batch. Resolves to false if it was refused
 * or not answered; an unanswered one may still land.
 */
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
  return pTimeout(batch.commit(), { milliseconds: COMMIT_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
}
