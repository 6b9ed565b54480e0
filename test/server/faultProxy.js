import { once } from 'node:events';
import net from 'node:net';
import { LOOPBACK_HOST } from '../../dev/ports.js';

// Time for the emulator to commit a write whose reply is then dropped.
const COMMIT_DELAY_MS = 250;

/** Loopback TCP proxies in front of the emulators, which can cut the connection around one request. */
export class FaultProxy {
  constructor() {
    this.servers = [];
    this.sockets = new Set();
    this.restore();
  }

  /** Returns the port on which the proxy to `targetPort` listens. */
  async addRoute(targetPort) {
    const server = net.createServer((client) => this.relayConnection(client, targetPort));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    this.servers.push(server);
    return server.address().port;
  }

  relayConnection(client, targetPort) {
    if (this.isCut) return client.destroy();
    const upstream = net.connect(targetPort, LOOPBACK_HOST);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      this.sockets.add(socket);
      socket.setNoDelay();
      socket.on('error', () => peer.destroy());
      socket.on('close', () => this.sockets.delete(socket) && peer.end());
    }
    upstream.on('data', (chunk) => !this.dropsReplies && client.write(chunk));
    client.on('data', (chunk) => this.forwardRequest(chunk, upstream));
  }

  forwardRequest(chunk, upstream) {
    const fault = chunk.includes('saveId') ? this.armedFault : null;
    if (fault === 'cut during the write') {
      upstream.write(chunk.subarray(0, chunk.length >> 1));
      return this.cut();
    }
    upstream.write(chunk);
    if (fault === 'reply lost') {
      this.armedFault = null;
      this.dropsReplies = true;
      setTimeout(() => this.cut(), COMMIT_DELAY_MS);
    }
  }

  /** Applies `fault` to the next request that carries a save. */
  armFault(fault) {
    this.armedFault = fault;
  }

  cut() {
    this.isCut = true;
    this.sockets.forEach((socket) => socket.destroy());
  }

  restore() {
    Object.assign(this, { isCut: false, dropsReplies: false, armedFault: null });
  }

  close() {
    this.cut();
    this.servers.forEach((server) => server.close());
  }
}
