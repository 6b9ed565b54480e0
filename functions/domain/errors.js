export const STALE_MESSAGE = 'Changed by someone else – reload';
export const NOT_AUTHORIZED_MESSAGE = 'Not authorized for this institute';

/**
 * A rejection that the server decided on. `message` is shown to the user, `code` is for
 * programs, and `details` is JSON that reaches the client, such as `fieldErrors`.
 */
export class DomainError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(fieldName, message) {
  return new DomainError('invalid', message, { fieldErrors: { [fieldName]: message } });
}
