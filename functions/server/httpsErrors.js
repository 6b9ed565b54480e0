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
  'server-error': 'internal',
};

/**
 * Repeats `code` and `message` in the details, because the client SDK reports a lost network as
 * "internal" too, and appends the HTTP status to a message.
 */
export function convertToHttpsError(error) {
  if (!(error instanceof DomainError)) {
    logger.error(error);
    return convertToHttpsError(
      new DomainError('server-error', 'Something went wrong on the server. Try again.'),
    );
  }
  const { code, message, details } = error;
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, {
    ...details,
    code,
    message,
  });
}
