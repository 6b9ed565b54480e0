import { runCli, waitForStopSignal } from '../../dev/cli/runCli.js';
import { ensureTestBackend } from './testBackend.js';

await runCli(async () => {
  const stopSignal = waitForStopSignal();
  const stopBackend = await ensureTestBackend();
  console.log('The test backend is running, and test runs will reuse it. Ctrl-C stops it.');
  await stopSignal;
  await stopBackend();
});
