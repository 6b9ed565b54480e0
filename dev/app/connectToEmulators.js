import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebase } from '../../app/services/firebase/createFirebase';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

/** Returns Firebase services that use the emulators beside the app at `appOrigin`. */
export function connectToEmulators(appOrigin) {
  const { hostname, port } = new URL(appOrigin);
  // "localhost" may resolve to IPv6, on which the emulators do not listen.
  const host = hostname === 'localhost' ? LOOPBACK_HOST : hostname;
  const ports = getPorts(port);
  const firebase = createFirebase({ projectId: PROJECT_ID, apiKey: 'local' });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(firebase.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
