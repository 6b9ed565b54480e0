import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '../domain/dates.js';

const ATTEMPT_LIFETIME_MS = 2 * DAY_MS;

/**
 * Claims one of the `limit` numbered attempts under `key`, and returns its reference (delete it
 * to refund the attempt) or null when none is left. `create` is atomic, so the limit holds under
 * parallel calls without the lock contention of a counter.
 */
export async function claimAttempt(firestore, key, limit) {
  const references = Array.from({ length: limit }, (_, index) =>
    firestore.collection('attempts').doc(`${key}_${index}`),
  );
  const snapshots = await firestore.getAll(...references);
  for (const { ref } of snapshots.filter((snapshot) => !snapshot.exists)) {
    try {
      await ref.create({ expiresAt: new Date(Date.now() + ATTEMPT_LIFETIME_MS) });
      return ref;
    } catch (error) {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    }
  }
  return null;
}

/** Returns an attempt key for `subject` that changes every `windowMs`. */
export function getWindowKey(subject, windowMs) {
  return `${subject}_${Math.floor(Date.now() / windowMs)}`;
}
