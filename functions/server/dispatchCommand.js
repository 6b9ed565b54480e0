import * as z from 'zod';
import { COMMANDS } from '../commands/index.js';
import { DAY_MS } from '../domain/dates.js';
import { DomainError, NOT_AUTHORIZED_MESSAGE } from '../domain/errors.js';
import { idSchema, parseInput } from '../domain/schemas/common.js';
import { CommandContext } from './CommandContext.js';
import { hashText } from './hashText.js';
import { requireSignedIn } from './requireSignedIn.js';

const RECEIPT_LIFETIME_MS = 180 * DAY_MS;

const saveSchema = z.object({
  saveId: idSchema,
  name: z.enum(Object.keys(COMMANDS), 'Update the app to do this'),
  input: z.unknown(),
});

async function runInTransaction({ firestore, transaction, uid, save }) {
  const receiptReference = firestore.collection('receipts').doc(`${uid}_${save.saveId}`);
  const snapshots = await transaction.getAll(firestore.collection('staff').doc(uid), receiptReference);
  const [staff, receipt] = snapshots.map((snapshot) => snapshot.data());
  if (!staff?.active) throw new DomainError('not-authorized', NOT_AUTHORIZED_MESSAGE);

  const inputHash = hashText(JSON.stringify([save.name, save.input]));
  if (receipt) {
    if (receipt.inputHash !== inputHash) {
      throw new DomainError('conflict', 'This save was already sent with other values. Save again.');
    }
    return { result: JSON.parse(receipt.resultJson), postCommitTasks: [] };
  }

  const command = COMMANDS[save.name];
  const context = new CommandContext({ firestore, transaction, staff, saveId: save.saveId });
  context.requirePermission(command.permission);
  const result = (await command.handler(context, parseInput(command.schema, save.input))) ?? {};
  context.setDocument('receipts', receiptReference.id, {
    inputHash,
    resultJson: JSON.stringify(result),
    expiresAt: new Date(context.now.getTime() + RECEIPT_LIFETIME_MS),
  });
  await context.flushWrites();
  return { result, postCommitTasks: context.postCommitTasks };
}

/** Runs the save `data` for the Auth user `uid` exactly once; a repeat returns the first result. */
export async function dispatchCommand(services, { uid, data }) {
  // The app sends this to start a cold instance and to test that the server answers.
  if (data?.name === 'ping') return {};
  requireSignedIn(uid);

  const { firestore } = services;
  const save = parseInput(saveSchema, data);
  const { result, postCommitTasks } = await firestore.runTransaction((transaction) =>
    runInTransaction({ firestore, transaction, uid, save }),
  );
  for (const runTask of postCommitTasks) Object.assign(result, await runTask(services));
  return result;
}
