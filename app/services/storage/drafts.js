import { useDraftStore } from '../../stores/draftStore';
import { waitForNextFrame } from '../../utils/frames';
import { writeWithEviction } from './mirror';
import { openStorageArea } from './storageArea';

let area = null;
let lastWrite = Promise.resolve();
// Key → the write that has not started yet. Fast typing replaces its draft instead of queueing more.
const scheduledWrites = new Map();

/** Loads the drafts of `staffId`, and resolves to the number that could not be read. */
export async function openDrafts(staffId) {
  area = openStorageArea(staffId, 'drafts');
  const { entries, unreadableCount } = await area.readAll((draft) => draft.route && draft.data);
  useDraftStore.setState({ draftsByKey: Object.fromEntries(entries) });
  return unreadableCount;
}

export async function closeDrafts({ shouldErase }) {
  await lastWrite;
  useDraftStore.setState({ draftsByKey: {} });
  if (shouldErase) await area?.clear();
}

export function getDraft(key) {
  return useDraftStore.getState().draftsByKey[key];
}

function scheduleWrite(key, draft) {
  if (!scheduledWrites.has(key)) {
    const scheduled = {};
    // Serializing a large draft waits until the keystroke has been drawn.
    scheduled.promise = lastWrite.then(waitForNextFrame).then(() => {
      scheduledWrites.delete(key);
      return scheduled.draft ? writeWithEviction(area, key, scheduled.draft) : area.remove([key]);
    });
    lastWrite = scheduled.promise.catch(() => {});
    scheduledWrites.set(key, scheduled);
  }
  scheduledWrites.get(key).draft = draft;
  return scheduledWrites.get(key).promise;
}

/** Rejects with a StorageError when the draft could not be kept. */
export function storeDraft(key, draft) {
  useDraftStore.setState(({ draftsByKey }) => ({ draftsByKey: { ...draftsByKey, [key]: draft } }));
  return scheduleWrite(key, draft);
}

export function removeDraft(key) {
  const { [key]: removedDraft, ...draftsByKey } = useDraftStore.getState().draftsByKey;
  if (!removedDraft) return Promise.resolve();
  useDraftStore.setState({ draftsByKey });
  return scheduleWrite(key, null);
}
