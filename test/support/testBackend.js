import fs from 'node:fs';
import path from 'node:path';
import { LOCAL_DIRECTORY } from '../../dev/backend/environment.js';
import { isPortFree } from '../../dev/backend/prerequisites.js';
import { startBackend } from '../../dev/backend/startBackend.js';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../dev/ports.js';

// Not the ports of `npm run dev`, so both can run at once.
export const TEST_PORTS = getPorts(process.env.BATCHSLATE_PORT ?? 8181);

const MAIL_DIRECTORY = path.join(LOCAL_DIRECTORY, 'mail', String(TEST_PORTS.app));

function storeMail(mail) {
  fs.writeFileSync(path.join(MAIL_DIRECTORY, encodeURIComponent(mail.to)), JSON.stringify(mail));
}

export function readLatestMail(address) {
  return JSON.parse(fs.readFileSync(path.join(MAIL_DIRECTORY, encodeURIComponent(address)), 'utf8'));
}

export function readSignInCode(address) {
  return readLatestMail(address).text.match(/\d{6}/)[0];
}

export async function clearDatabase() {
  const url = `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  // The emulator may close a kept-alive socket just as the next request reuses it.
  const response = await fetch(url, { method: 'DELETE', headers: { connection: 'close' } });
  if (!response.ok) throw new Error(`Clearing the Firestore emulator failed with HTTP ${response.status}.`);
}

/** Returns a function that stops the backend. */
export async function startTestBackend() {
  fs.rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(MAIL_DIRECTORY, { recursive: true });
  const backend = await startBackend({ ports: TEST_PORTS, onMail: storeMail });
  return backend.stop;
}

/** Like `startTestBackend`, but reuses the backend of `npm run test:backend` if that is running. */
export async function ensureTestBackend() {
  return (await isPortFree(LOOPBACK_HOST, TEST_PORTS.smtp)) ? startTestBackend() : async () => {};
}
