import { randomUUID } from 'node:crypto';
import { groupBy } from '@batchslate/functions/domain/collections';
import { dispatchCommand } from '@batchslate/functions/server/dispatchCommand';
import { backend } from '../support/backend.js';

/** Runs the dispatcher in this process, because the Functions emulator starts a worker per parallel call. */
export function dispatchInProcess(staff, name, input) {
  return dispatchCommand(backend, { uid: staff.id, data: { saveId: randomUUID(), name, input } });
}

/** Returns how many of `calls` ended in "success" and in each error code. */
export async function countOutcomes(calls) {
  const outcomes = groupBy(await Promise.allSettled(calls), ({ reason }) =>
    reason ? reason.code : 'success',
  );
  return Object.fromEntries([...outcomes].map(([outcome, results]) => [outcome, results.length]));
}
