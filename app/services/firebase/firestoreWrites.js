import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { buildAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';
import { convertToFirestoreData } from './firestoreData';

// Offline, `commit` never settles.
const COMMIT_TIMEOUT_MS = 20000;

/** Stores `writes` (`{ change, stored }`) in one write batch. Resolves to false if it was refused. */
export function commitAuthoredWrites(type, { writes, staff, saveId }) {
  const { firestore } = getServices();
  const batch = writeBatch(firestore);
  const timestamp = serverTimestamp();
  for (const { change, stored } of writes) {
    const document = buildAuthoredDocument(type, {
      change,
      stored: convertToFirestoreData(stored),
      staff,
      saveId,
      timestamp,
    });
    batch.set(doc(firestore, type.collection, change.id), document);
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ConnectionError()), COMMIT_TIMEOUT_MS);
    batch
      .commit()
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
}
