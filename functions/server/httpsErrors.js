import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { DomainError } from '../domain/errors.js';

const STATUS_BY_CODE = {
  invalid: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  'not-authorized': 'permission-denied',
  forbidden: 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'mail-failed': 'unavailable',
};

/** Always sets `details.code`: the client SDK reports a lost network as a bare "internal". */
export function convertToHttpsError(error) {
  if (error instanceof DomainError) {
    const status = STATUS_BY_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { ...error.details, code: error.code });
  }
  logger.error(error);
  return new HttpsError('internal', 'Something went wrong on the server. Try again.', {
    code: 'server-error',
  });
}
