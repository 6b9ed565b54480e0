import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { LOCAL_ENVIRONMENT } from './environment.js';

/**
 * Starts `command` in its own process group. A terminal's Ctrl-C therefore reaches only this
 * process, and `stop` sends the single SIGINT after which the emulators export their data.
 */
export function startProcess(command, args, { env, ...options }) {
  const child = spawn(command, args, {
    ...options,
    detached: true,
    env: { ...process.env, ...LOCAL_ENVIRONMENT, ...env },
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGINT'));
  return {
    child,
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}
