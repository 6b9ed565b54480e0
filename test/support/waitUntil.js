import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(checkCondition, timeoutMs = 60000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) throw new Error(`Condition not met within ${timeoutMs} ms: ${checkCondition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
