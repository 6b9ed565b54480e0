import { DomainError } from '../domain/errors.js';

export function requireSignedIn(uid) {
  if (!uid) throw new DomainError('unauthenticated', 'Sign in first');
}
