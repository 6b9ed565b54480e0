import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { connectToBackend } from '../backend/backendClient.js';
import { LOCAL_DIRECTORY } from '../backend/environment.js';
import { startProcess } from '../backend/processes.js';
import { requireFreePort } from '../backend/prerequisites.js';
import { startBackend } from '../backend/startBackend.js';
import { DEMO_LOGINS, seedDemoInstitutes } from '../demo/demoInstitutes.js';
import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../ports.js';
import { runCli, waitForStopSignal } from './runCli.js';

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n  ${text.split('\n')[0]}\n`);
}

function printInstructions(ports) {
  console.log(
    `\nBatchslate: http://localhost:${ports.app}\n\nTest logins (the code appears in this terminal):`,
  );
  for (const { email, role, instituteName } of DEMO_LOGINS) {
    console.log(`  ${email.padEnd(24)} ${ROLE_LABELS[role]}, ${instituteName}`);
  }
  console.log('\nCtrl-C saves the data and stops everything.\n');
}

await runCli(async () => {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const ports = getPorts(process.env.BATCHSLATE_PORT ?? DEFAULT_APP_PORT);
  const stopSignal = waitForStopSignal();

  console.log('Starting the Firebase emulators…');
  const host = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  await requireFreePort(host, ports.app, 'app');
  const backend = await startBackend({
    host,
    ports,
    dataDirectory: path.join(LOCAL_DIRECTORY, 'data'),
    onMail: printMail,
  });
  try {
    await seedDemoInstitutes(connectToBackend(ports));
    printInstructions(ports);
    const expo = startProcess(
      'expo',
      ['start', 'dev', options.lan ? '--lan' : '--localhost', `--port=${ports.app}`],
      {
        stdio: ['ignore', 'inherit', 'inherit'],
        env: options.lan ? {} : { EXPO_UNSTABLE_HEADLESS: '1' },
      },
    );
    await Promise.race([stopSignal, expo.exited, backend.exited]);
    await expo.stop();
  } finally {
    console.log('Saving the data and stopping…');
    await backend.stop();
  }
});
