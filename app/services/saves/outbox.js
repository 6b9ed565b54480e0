import { randomUUID } from 'expo-crypto';
import { useConnectionStore } from '../../stores/connectionStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { waitForNextFrame } from '../../utils/frames';
import { ConnectionError, describeError } from '../errors';
import { writeWithEviction } from '../storage/mirror';
import { openStorageArea } from '../storage/storageArea';
import { listSendableSaves } from './saveDependencies';
import { SAVE_TYPES } from './saveTypes';
import { sendSave } from './sendSave';

// `{ area, isDraining, lastSequence }` of the signed-in person, or null.
let outbox = null;

function getSaves() {
  return useOutboxStore.getState().saves;
}

function replaceSaves(removedSaveIds, addedSaves = []) {
  const saves = [...getSaves().filter(({ saveId }) => !removedSaveIds.includes(saveId)), ...addedSaves];
  useOutboxStore.setState({ saves: saves.sort((first, second) => first.sequence - second.sequence) });
}

/** Loads the saves of `staffId`, and resolves to the number that could not be read. */
export async function openOutbox(staffId) {
  const area = openStorageArea(staffId, 'outbox');
  const { entries, unreadableCount } = await area.readAll((save) => SAVE_TYPES[save.name] && save.input);
  replaceSaves(
    [],
    entries.map(([, save]) => save),
  );
  outbox = { area, isDraining: false, lastSequence: getSaves().at(-1)?.sequence ?? 0 };
  return unreadableCount;
}

export async function closeOutbox({ shouldErase }) {
  const closedArea = outbox?.area;
  outbox = null;
  useOutboxStore.setState(useOutboxStore.getInitialState());
  if (shouldErase) await closedArea?.clear();
}

/** Resolves to false when the server did not answer, in which case `save` stays in flight. */
async function sendQueuedSave(sendingOutbox, save) {
  const { saveId } = save;
  useOutboxStore.setState({ inFlightSaveId: saveId });
  let rejectedSave = null;
  try {
    await sendSave(save, () => useOutboxStore.setState({ isAnswerLate: true }));
  } catch (error) {
    if (error instanceof ConnectionError) return false;
    rejectedSave = {
      ...save,
      rejection: { code: error.code, message: describeError(error), details: error.details },
    };
  }
  if (sendingOutbox !== outbox) return false;

  useOutboxStore.setState({ inFlightSaveId: null, isAnswerLate: false });
  // If the rejection cannot be stored, the save is sent and rejected again at the next start.
  const stored = rejectedSave
    ? writeWithEviction(outbox.area, saveId, rejectedSave).catch(() => {})
    : outbox.area.remove([saveId]);
  replaceSaves([saveId], rejectedSave ? [rejectedSave] : []);
  await stored;
  return true;
}

/** Sends the sendable saves one at a time, until none is left or the server stops answering. */
export async function drainOutbox() {
  const sendingOutbox = outbox;
  if (!sendingOutbox || sendingOutbox.isDraining) return;
  sendingOutbox.isDraining = true;
  while (sendingOutbox === outbox && useConnectionStore.getState().areFunctionsReachable) {
    const [save] = listSendableSaves(getSaves());
    if (!save || !(await sendQueuedSave(sendingOutbox, save))) break;
  }
  sendingOutbox.isDraining = false;
}

/**
 * Stores `{ name, input, label, route }` and resolves to its id
 * once it is safe on this phone. It takes the position of the first of `replacedSaves`.
 */
export async function enqueueSave(fields, replacedSaves = []) {
  const { area } = outbox;
  const sequence = replacedSaves[0]?.sequence ?? ++outbox.lastSequence;
  const save = { ...fields, saveId: randomUUID(), sequence, rejection: null };
  await writeWithEviction(area, save.saveId, save);
  const replacedSaveIds = replacedSaves.map(({ saveId }) => saveId);
  await area.remove(replacedSaveIds);
  if (outbox?.area === area) replaceSaves(replacedSaveIds, [save]);
  // Building a large write blocks the thread, so the acknowledgement is drawn first.
  waitForNextFrame().then(drainOutbox);
  return save.saveId;
}

export function retrySave(save) {
  replaceSaves([save.saveId], [{ ...save, rejection: null }]);
  drainOutbox();
}

/** Removes `saves`, except one that is in flight. */
export async function discardSaves(saves) {
  const { inFlightSaveId } = useOutboxStore.getState();
  const saveIds = saves.map(({ saveId }) => saveId).filter((saveId) => saveId !== inFlightSaveId);
  replaceSaves(saveIds);
  await outbox?.area.remove(saveIds);
  drainOutbox();
}
