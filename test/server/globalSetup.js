import { ensureTestBackend } from '../support/testBackend.js';

export default async function startServerTests() {
  globalThis.stopTestBackend = await ensureTestBackend();
  // Jest skips its teardown on Ctrl-C; an exit event stops the emulators.
  process.once('SIGINT', () => process.exit(1));
}
