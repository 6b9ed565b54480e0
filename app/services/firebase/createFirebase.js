import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './authPersistence';

/**
 * `firestoreLite` sends writes and an export's pages, each as one HTTP request. The full client would
 * spend two round trips on opening its write stream, and pass every page through its local store.
 */
export function createFirebase(options) {
  const app = initializeApp(options);
  // Its warning about a failed request prints the request, with its scores and remarks.
  setLogLevel('error');
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
