import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_ID } from '../ports.js';
import { LOCAL_DIRECTORY, ROOT_DIRECTORY } from './environment.js';
import { startProcess } from './processes.js';

/** The CLI takes ports only from a config file, and that file must be at the project root. */
function writeConfig(host, ports) {
  const config = JSON.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.websocket;
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${ports.app}.json`);
  fs.writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

/** With `dataDirectory`, data is imported from it at start and exported to it at stop. */
export async function startEmulators({ host, ports, dataDirectory }) {
  const logDirectory = path.join(LOCAL_DIRECTORY, 'logs', String(ports.app));
  const logPath = path.join(logDirectory, 'emulators.log');
  fs.mkdirSync(logDirectory, { recursive: true });
  // The CLI finds its hub through a file in TMPDIR, so instances must not share one.
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'batchslate-'));
  const configPath = writeConfig(host, ports);

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${configPath}`,
  ];
  if (dataDirectory) {
    fs.mkdirSync(dataDirectory, { recursive: true });
    args.push(`--import=${dataDirectory}`, '--export-on-exit');
  }
  const emulators = startProcess('firebase', args, {
    cwd: logDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { TMPDIR: temporaryDirectory, LOCAL_SMTP_PORT: ports.smtp, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
  });
  const logStream = fs.createWriteStream(logPath);
  emulators.child.stdout.pipe(logStream);
  emulators.child.stderr.pipe(logStream);
  emulators.child.once('exit', () => {
    fs.rmSync(configPath, { force: true });
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  });

  await new Promise((resolve, reject) => {
    emulators.child.stdout.on('data', (chunk) => chunk.includes('All emulators ready') && resolve());
    emulators.child.once('exit', () => reject(new Error(`The emulators did not start. See ${logPath}.`)));
  });
  return emulators;
}
