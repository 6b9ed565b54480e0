import { dequal } from 'dequal/lite';
import { NOT_AUTHORIZED_MESSAGE } from '@batchslate/functions/domain/errors';
import { canAccessBatch, hasPermission } from '@batchslate/functions/domain/permissions';
import { formatCount } from '@batchslate/functions/domain/text';
import { useDraftStore } from '../stores/draftStore';
import { useOutboxStore } from '../stores/outboxStore';
import { getCurrentStaff, useSessionStore } from '../stores/sessionStore';
import { reportFirestoreConnection, startConnectionMonitor } from './connection';
import { reportError } from './crashReports';
import { listenToAuthUser, signOutAuthUser } from './firebase/auth';
import { listenToDocument } from './firebase/firestoreReads';
import { applyAccessChange, restartFailedQueries, stopLiveQueries } from './reads/liveQueries';
import { getServices } from './registry';
import { closeOutbox, drainOutbox, openOutbox } from './saves/outbox';
import { closeDrafts, openDrafts } from './storage/drafts';
import { clearMirror, openMirror, writeWithEviction } from './storage/mirror';
import { openStorageArea } from './storage/storageArea';

const STAFF_KEY = 'staff';
const sessionArea = openStorageArea('device', 'session');

let stopStaffListener = null;
let lastTransition = Promise.resolve();

/** Opening and closing a session are asynchronous and must not interleave. */
function queueTransition(runTransition) {
  lastTransition = lastTransition.then(runTransition).catch(reportError);
  return lastTransition;
}

/** Returns text such as "2 unsent saves and 1 draft", or "" when nothing is only on this phone. */
export function describeUnsentWork() {
  const saveCount = useOutboxStore.getState().saves.length;
  const draftCount = Object.keys(useDraftStore.getState().draftsByKey).length;
  return [saveCount && formatCount(saveCount, 'unsent save'), draftCount && formatCount(draftCount, 'draft')]
    .filter(Boolean)
    .join(' and ');
}

function appendUnsentWork(message) {
  const unsentWork = describeUnsentWork();
  return unsentWork ? `${message}. Kept on this phone: ${unsentWork}.` : message;
}

async function openSession(staff) {
  const [unreadableSaveCount, unreadableDraftCount] = await Promise.all([
    openOutbox(staff.id),
    openDrafts(staff.id),
    openMirror(staff.id),
  ]);
  const unreadableCount = unreadableSaveCount + unreadableDraftCount;
  const notice =
    unreadableCount > 0
      ? `${formatCount(unreadableCount, 'unsent change')} on this phone could not be read`
      : null;
  useSessionStore.setState({ staff, notice, isStarting: false });
}

async function closeSession({ shouldErase, notice }) {
  stopStaffListener?.();
  useSessionStore.setState({ staff: null, notice });
  reportFirestoreConnection(true);
  stopLiveQueries();
  await Promise.all([
    sessionArea.clear(),
    clearMirror(),
    closeOutbox({ shouldErase }),
    closeDrafts({ shouldErase }),
    signOutAuthUser(),
  ]);
}

function hasLostAccess(previous, staff) {
  if (hasPermission(previous, 'accessAllBatches')) return !hasPermission(staff, 'accessAllBatches');
  return previous.batchIds.some((batchId) => !canAccessBatch(staff, batchId));
}

async function applyStaffRecord(staff) {
  if (!staff?.active) {
    return closeSession({ shouldErase: false, notice: appendUnsentWork(NOT_AUTHORIZED_MESSAGE) });
  }
  const previous = getCurrentStaff();
  if (dequal(previous, staff)) return;

  if (previous) {
    useSessionStore.setState({ staff });
    if (hasLostAccess(previous, staff)) {
      useSessionStore.setState({ notice: appendUnsentWork('You no longer have access to some batches') });
    }
    await applyAccessChange(staff);
  } else {
    await openSession(staff);
    drainOutbox();
  }
  // Without this copy the next start needs the network, and nothing else is lost.
  await writeWithEviction(sessionArea, STAFF_KEY, staff).catch(() => {});
}

function listenToOwnStaffRecord(uid) {
  let isStopped = false;
  function handleChange({ isConnected, document }) {
    reportFirestoreConnection(isConnected);
    if (isConnected) queueTransition(() => !isStopped && applyStaffRecord(document));
  }
  const unsubscribe = listenToDocument('staff', uid, handleChange, reportError);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

async function applyAuthUser(uid) {
  stopStaffListener?.();
  const staff = getCurrentStaff();
  if (staff && staff.id !== uid) {
    return closeSession({ shouldErase: false, notice: appendUnsentWork('Sign in again to continue') });
  }
  if (!uid) return;
  stopStaffListener = listenToOwnStaffRecord(uid);
  getServices().pushGateway?.register().catch(reportError);
}

/**
 * Opens the last session from storage at once. Firebase Auth confirms it later, because its
 * own start waits for the network. Returns a function that stops listening.
 */
export function startSession() {
  queueTransition(async () => {
    const staff = await sessionArea.read(STAFF_KEY);
    if (Array.isArray(staff?.batchIds) && !getCurrentStaff()) await openSession(staff);
    useSessionStore.setState({ isStarting: false });
  });
  const stopAuthListener = listenToAuthUser((uid) => queueTransition(() => applyAuthUser(uid)));
  const stopConnectionMonitor = startConnectionMonitor(() => {
    restartFailedQueries();
    lastTransition.then(drainOutbox);
  });
  return () => {
    stopAuthListener();
    stopStaffListener?.();
    stopConnectionMonitor();
  };
}

export function signOut() {
  return queueTransition(() => closeSession({ shouldErase: true, notice: null }));
}
