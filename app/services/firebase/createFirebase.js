import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getFirestoreLite, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './authPersistence';

/**
 * `firestore` runs the listeners. `firestoreLite` runs everything else, each as one HTTP request;
 * the full client would first spend two round trips on opening its write stream.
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
