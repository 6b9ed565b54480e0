import { DomainError } from '@batchslate/functions/domain/errors';
import { reportError } from './crashReports';

/** No answer arrived, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  constructor(cause) {
    super('Could not reach the server. Check your connection and try again.', { cause });
  }
}

/** A read failed either because Firestore refused it, or for lack of a connection. */
export function convertReadError(error) {
  return ['permission-denied', 'failed-precondition'].includes(error.code)
    ? error
    : new ConnectionError(error);
}

export class StorageError extends Error {
  constructor(cause) {
    super('This phone’s storage is full, so this could not be kept. Free some space and try again.', {
      cause,
    });
  }
}

/** Returns the text to show for `error`, and reports the error if it is not an expected one. */
export function describeError(error) {
  if ([DomainError, ConnectionError, StorageError].some((errorClass) => error instanceof errorClass)) {
    return error.message;
  }
  reportError(error);
  return 'Something went wrong. Try again.';
}
