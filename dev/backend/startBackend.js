import { LOOPBACK_HOST } from '../ports.js';
import { startEmulators } from './emulators.js';
import { startMailServer } from './mailServer.js';
import { requireFreePort, requireProgram } from './prerequisites.js';

/** Starts the Auth, Firestore and Functions emulators and the local SMTP server. */
export async function startBackend({ host = LOOPBACK_HOST, ports, dataDirectory, onMail }) {
  requireProgram('java', 'Install Java 17 or later.');
  requireProgram('firebase', 'Install the Firebase CLI: npm install -g firebase-tools@14');
  for (const [name, port] of Object.entries(ports)) {
    if (name !== 'app') await requireFreePort(host, port, name);
  }

  const emulators = await startEmulators({ host, ports, dataDirectory });
  const mailServer = await startMailServer({ port: ports.smtp, onMail });
  return { exited: emulators.exited, stop: () => Promise.all([emulators.stop(), mailServer.stop()]) };
}
