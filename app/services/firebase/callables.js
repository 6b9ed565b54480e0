import { httpsCallable } from 'firebase/functions';
import { DomainError } from '@batchslate/functions/domain/errors';
import { ConnectionError } from '../errors';
import { getServices } from '../registry';

const DEFAULT_TIMEOUT_MS = 30000;

/** Rejects with a DomainError when the server refused, and with a ConnectionError otherwise. */
export async function callFunction(name, data, timeoutMs = DEFAULT_TIMEOUT_MS) {
  try {
    const response = await httpsCallable(getServices().functions, name, { timeout: timeoutMs })(data);
    return response.data;
  } catch (error) {
    const { code, message, ...details } = error.details ?? {};
    // The SDK sends no token when it fails to refresh one, which a bad connection causes.
    if (!code || code === 'unauthenticated') throw new ConnectionError(error);
    throw new DomainError(code, message, details);
  }
}
