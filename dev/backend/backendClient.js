import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@batchslate/functions/domain/collections';
import { DomainError } from '@batchslate/functions/domain/errors';
import { LOOPBACK_HOST, PROJECT_ID } from '../ports.js';
import { LOCAL_ENVIRONMENT } from './environment.js';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Connects this Node process to the emulators on `ports`, as an administrator and as any user. */
export function connectToBackend(ports) {
  Object.assign(process.env, LOCAL_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  const app = initializeApp({ projectId: PROJECT_ID }, `backend-${ports.app}`);
  const firestore = getFirestore(app);
  const auth = getAuth(app);

  async function createIdToken(uid) {
    const url = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;
    const { idToken } = await postJson(url, {
      token: await auth.createCustomToken(uid),
      returnSecureToken: true,
    });
    return idToken;
  }

  /** Calls a callable function as the Auth user `uid`, or signed out without one. */
  async function callFunction(name, data, uid) {
    const headers = uid ? { authorization: `Bearer ${await createIdToken(uid)}` } : {};
    const url = `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`;
    const { result, error } = await postJson(url, { data }, headers);
    if (error) throw new DomainError(error.details?.code, error.message, error.details);
    return result;
  }

  async function storeDataset(dataset) {
    for (const entries of splitIntoChunks(dataset.entries, 500)) {
      const writeBatch = firestore.batch();
      for (const { collection, document } of entries) {
        writeBatch.set(firestore.collection(collection).doc(document.id), document);
      }
      await writeBatch.commit();
    }
  }

  return { firestore, auth, callFunction, storeDataset };
}
