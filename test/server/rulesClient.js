import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/ports.js';
import { TEST_PORTS } from '../support/testBackend.js';

const clientsByUid = new Map();
let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: TEST_PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client Firestore that the rules see as `identity`, or as signed out for null. */
export function getClient(identity) {
  if (!clientsByUid.has(identity?.id)) {
    const context = identity
      ? environment.authenticatedContext(identity.id)
      : environment.unauthenticatedContext();
    clientsByUid.set(identity?.id, context.firestore());
  }
  return clientsByUid.get(identity?.id);
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Writes `input` as the app does, with `tamperedFields` laid over each document. */
export function writeAuthored(
  identity,
  type,
  input,
  { stored = null, author = identity, tamperedFields } = {},
) {
  const client = getClient(identity);
  const batch = writeBatch(client);
  for (const change of type.listChanges(input)) {
    const document = buildAuthoredDocument(type, {
      change,
      stored,
      staff: author,
      saveId: randomUUID(),
      timestamp: serverTimestamp(),
    });
    batch.set(doc(client, type.collection, change.id), { ...document, ...tamperedFields });
  }
  return batch.commit();
}
