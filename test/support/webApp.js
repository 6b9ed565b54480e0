import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import which from 'which';
import { LOCAL_DIRECTORY, LOCAL_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/backend/environment.js';
import { LOOPBACK_HOST } from '../../dev/ports.js';
import { TEST_PORTS } from './testBackend.js';

export const APP_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.app}`;
export const WEB_EXPORT_DIRECTORY = path.join(LOCAL_DIRECTORY, `web-${TEST_PORTS.app}`);

export function getChromiumLaunchOptions() {
  const installedPaths = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? installedPaths.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // No host name resolves, so no request can leave this machine.
  return { executablePath, args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`] };
}

export function runExpo(args, { projectDirectory = ROOT_DIRECTORY, env } = {}) {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...LOCAL_ENVIRONMENT, NODE_ENV: 'production', ...env },
  });
}

/** Serves an optimized export of the dev entry; returns a function that stops the server. */
export async function serveWebExport() {
  await runExpo(['export', '--platform=web', `--output-dir=${WEB_EXPORT_DIRECTORY}`], {
    projectDirectory: path.join(ROOT_DIRECTORY, 'dev'),
  });
  const server = http.createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(TEST_PORTS.app, LOOPBACK_HOST), 'listening');
  return () => server.close();
}
