import NetInfo from '@react-native-community/netinfo';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { ensureLiveQuery, stopLiveQueries } from '../../app/services/reads/liveQueries.js';
import { QUERIES } from '../../app/services/reads/queries.js';
import { queryClient } from '../../app/services/reads/queryClient.js';
import { resolveQuery } from '../../app/services/reads/resolveQuery.js';
import { registerServices } from '../../app/services/registry.js';
import { closeOutbox } from '../../app/services/saves/outbox.js';
import { overlaySaves, selectVisibleSaves } from '../../app/services/saves/overlaySaves.js';
import { startSession } from '../../app/services/session.js';
import { useOutboxStore } from '../../app/stores/outboxStore.js';
import { getCurrentStaff, useSessionStore } from '../../app/stores/sessionStore.js';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/ports.js';
import { backend } from '../support/backend.js';
import { waitUntil } from '../support/waitUntil.js';

/** Runs the app's real session, reads and outbox without screens, signed in as `staff`. */
export async function startHeadlessApp(staff, ports) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' }, 'headless');
  const firebase = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    firestoreLite: liteSdk.getFirestore(app),
    functions: getFunctions(app),
  };
  connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, ports.firestore);
  liteSdk.connectFirestoreEmulator(firebase.firestoreLite, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);
  await signInWithCustomToken(firebase.auth, await backend.auth.createCustomToken(staff.id));
  registerServices({ firebase });
  const stopSession = startSession();
  await waitUntil(getCurrentStaff);

  return {
    /** Resolves to what a screen would show for the query: the cache with the outbox applied. */
    async readDocuments(name, params = {}) {
      ensureLiveQuery(name, params);
      await waitUntil(() => queryClient.getQueryData([name, params])?.isLive);
      const saves = selectVisibleSaves(useOutboxStore.getState(), QUERIES[name].collection);
      return overlaySaves(queryClient.getQueryData([name, params]).documents, {
        saves,
        staff,
        subqueries: resolveQuery(staff, name, params),
      });
    },

    reportNetwork(isConnected) {
      const [handleNetworkChange] = NetInfo.addEventListener.mock.lastCall;
      handleNetworkChange({ isConnected });
    },

    /** Drops everything in memory. Storage stays. */
    async kill() {
      stopSession();
      stopLiveQueries();
      await closeOutbox({ shouldErase: false });
      useSessionStore.setState(useSessionStore.getInitialState());
      await deleteApp(app);
    },
  };
}
