import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createAuthPersistence } from './authPersistence';

export function createFirebase(options) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence() }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
