import { randomUUID } from 'node:crypto';
import { parseInput } from '../domain/schemas/common.js';
import { instituteFieldsSchema } from '../domain/schemas/institutes.js';
import { invitationFieldsSchema } from '../domain/schemas/staff.js';
import { createStaffRecord } from '../commands/staff.js';
import { CommandContext } from './CommandContext.js';
import { syncAuthUser } from './syncAuthUser.js';

/** Creates an institute and its first super admin, and returns that Staff record. */
export async function createInstitute({ firestore, auth }, { institute, owner }) {
  const instituteFields = parseInput(instituteFieldsSchema, institute);
  const ownerFields = parseInput(invitationFieldsSchema, {
    ...owner,
    role: 'super_admin',
    grantedBatchIds: [],
  });
  const staff = { id: randomUUID(), instituteId: randomUUID() };

  const superAdmin = await firestore.runTransaction(async (transaction) => {
    const context = new CommandContext({ firestore, transaction, staff, saveId: randomUUID() });
    context.createRecord('institutes', staff.instituteId, instituteFields);
    const record = createStaffRecord(context, staff.id, ownerFields);
    await context.flushWrites();
    return record;
  });
  await syncAuthUser(auth, superAdmin);
  return superAdmin;
}
