import { once } from 'node:events';
import net from 'node:net';
import which from 'which';

export function requireProgram(command, installHint) {
  if (!which.sync(command, { nothrow: true })) throw new Error(`"${command}" is not on PATH. ${installHint}`);
}

export async function isPortFree(host, port) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePort(host, port, serviceName) {
  if (await isPortFree(host, port)) return;
  throw new Error(
    `Port ${port} (${serviceName}) is in use. Stop the program on it, or set BATCHSLATE_PORT to the first of ten free ports.`,
  );
}
