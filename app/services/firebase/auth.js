import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';

/** Calls `onChange` with the signed-in uid, or with null. */
export function listenToAuthUser(onChange) {
  return onAuthStateChanged(getServices().auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithToken(token) {
  try {
    await signInWithCustomToken(getServices().auth, token);
  } catch (error) {
    throw error.code === 'auth/network-request-failed' ? new ConnectionError(error) : error;
  }
}

export function signOutAuthUser() {
  return signOut(getServices().auth);
}
