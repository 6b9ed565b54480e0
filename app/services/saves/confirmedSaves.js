import { selectIsOnline, useConnectionStore } from '../../stores/connectionStore';
import { useOutboxStore } from '../../stores/outboxStore';

// A reply can arrive before the listeners deliver the change. A confirmed save stays visible
// until they do, or its record would briefly revert.

// Firestore notifies the listeners of one change in separate tasks.
const LISTENER_SPREAD_MS = 100;
// No listener delivers a change that no open query matches.
const DELIVERY_TIMEOUT_MS = 10000;

function releaseSave(saveId) {
  useOutboxStore.setState(({ confirmedSaves }) => ({
    confirmedSaves: confirmedSaves.filter((save) => save.saveId !== saveId),
  }));
}

function scheduleRelease(saveId) {
  if (!useOutboxStore.getState().confirmedSaves.some((save) => save.saveId === saveId)) return;
  setTimeout(
    () => (selectIsOnline(useConnectionStore.getState()) ? releaseSave(saveId) : scheduleRelease(saveId)),
    DELIVERY_TIMEOUT_MS,
  );
}

export function retainConfirmedSave(save) {
  useOutboxStore.setState(({ confirmedSaves }) => ({
    confirmedSaves: [...confirmedSaves, { ...save, isConfirmed: true }],
  }));
  scheduleRelease(save.saveId);
}

export function releaseDeliveredSaves(documents) {
  for (const { saveId } of useOutboxStore.getState().confirmedSaves) {
    if (documents.some((document) => document.saveId === saveId)) {
      setTimeout(() => releaseSave(saveId), LISTENER_SPREAD_MS);
    }
  }
}
