import { hashText } from '@batchslate/functions/server/hashText';
import { connectToBackend } from '../backend/backendClient.js';
import { isPortFree } from '../backend/prerequisites.js';
import { DEFAULT_APP_PORT, getPorts, LOOPBACK_HOST } from '../ports.js';
import { runCli } from './runCli.js';

await runCli(async () => {
  const [code, name, phone = ''] = process.argv.slice(2);
  if (!name) throw new Error('Usage: npm run dev:join -- BATCH_CODE "Student name" [phone]');
  const ports = getPorts(process.env.BATCHSLATE_PORT ?? DEFAULT_APP_PORT);
  if (await isPortFree(LOOPBACK_HOST, ports.functions)) {
    throw new Error('The emulators are not running. Start "npm run dev" first.');
  }

  const backend = connectToBackend(ports);
  const batches = await backend.firestore.collection('batches').where('code', '==', code.toUpperCase()).get();
  if (batches.empty) throw new Error(`No batch has the code ${code}.`);

  // One name is one student account, so a repeated request is refused as it would be in production.
  const uid = `student-${hashText(name).slice(0, 16)}`;
  const instituteId = batches.docs[0].get('instituteId');
  const { batchName } = await backend.callFunction('requestToJoin', { instituteId, code, name, phone }, uid);
  console.log(`${name} asked to join ${batchName}.`);
});
