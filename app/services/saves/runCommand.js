import { randomUUID } from 'expo-crypto';
import { ConnectionError } from '../errors';
import { sendSave } from './sendSave';

// Repeating the last unanswered command reuses its id, so that a lost reply cannot run it twice.
let unanswered = null;

/** Sends a command that needs the server, bypassing the outbox. */
export async function runCommand(name, input, { obsoleteFileKeys } = {}) {
  const signature = JSON.stringify([name, input]);
  const saveId = unanswered?.signature === signature ? unanswered.saveId : randomUUID();
  unanswered = null;
  try {
    return await sendSave({ saveId, name, input, obsoleteFileKeys });
  } catch (error) {
    if (error instanceof ConnectionError) unanswered = { signature, saveId };
    throw error;
  }
}
