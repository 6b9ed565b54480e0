import { createHmac } from 'node:crypto';
import { DomainError, NOT_AUTHORIZED_MESSAGE } from '../domain/errors.js';
import { hashText } from '../server/hashText.js';

export function getCodeReference(firestore, email) {
  return firestore.collection('signInCodes').doc(hashText(email));
}

export function hashCode(code, salt) {
  return createHmac('sha256', salt).update(code).digest();
}

/** Returns one Staff record per institute that `email` may sign in to; throws if there is none. */
export async function requireActiveStaff(firestore, email) {
  const snapshot = await firestore
    .collection('staff')
    .where('email', '==', email)
    .where('active', '==', true)
    .get();
  if (snapshot.empty) throw new DomainError('not-authorized', NOT_AUTHORIZED_MESSAGE);
  return snapshot.docs.map((document) => document.data());
}
