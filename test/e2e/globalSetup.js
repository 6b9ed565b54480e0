import { ensureTestBackend } from '../support/testBackend.js';
import { serveWebExport } from '../support/webApp.js';

export default async function startServers() {
  const [stopBackend, stopWebServer] = await Promise.all([ensureTestBackend(), serveWebExport()]);
  return async () => {
    stopWebServer();
    await stopBackend();
  };
}
