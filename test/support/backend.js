import { randomUUID } from 'node:crypto';
import { connectToBackend } from '../../dev/backend/backendClient.js';
import { TEST_PORTS } from './testBackend.js';

export const backend = connectToBackend(TEST_PORTS);

export function runCommand(staff, name, input, saveId = randomUUID()) {
  return backend.callFunction('runCommand', { saveId, name, input }, staff?.id);
}

export function sendJoinRequest(batch, { uid = randomUUID(), ...fields } = {}) {
  const input = {
    instituteId: batch.instituteId,
    code: batch.code,
    name: 'Rafi Ahmed',
    phone: '01700000009',
    ...fields,
  };
  return backend.callFunction('requestToJoin', input, uid);
}

export async function readDocument(collection, id) {
  return (await backend.firestore.collection(collection).doc(id).get()).data();
}

export function updateDocument(collection, id, fields) {
  return backend.firestore.collection(collection).doc(id).update(fields);
}

/** Returns the documents whose fields equal those of `equalFields`. */
export async function listDocuments(collection, equalFields) {
  let query = backend.firestore.collection(collection);
  for (const [field, value] of Object.entries(equalFields)) query = query.where(field, '==', value);
  return (await query.get()).docs.map((document) => document.data());
}

export async function readBaseVersion(collection, id) {
  const { seconds, nanoseconds } = (await readDocument(collection, id)).updatedAt;
  return { updatedAt: { seconds, nanoseconds } };
}

/** Returns the input of a save that applies `changedFields` to the stored version of `record`. */
export async function buildEditInput(collection, record, changedFields) {
  const stored = await readDocument(collection, record.id);
  return {
    id: record.id,
    base: await readBaseVersion(collection, record.id),
    fields: { ...stored, ...changedFields },
  };
}
