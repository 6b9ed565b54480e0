import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { createFieldError, DomainError } from '../domain/errors.js';
import { ROLE_LABELS } from '../domain/permissions.js';
import { createRecordSaveSchema, idSchema } from '../domain/schemas/common.js';
import { invitationFieldsSchema, staffFieldsSchema } from '../domain/schemas/staff.js';
import { buildStaffScope } from '../domain/staffScope.js';
import { syncAuthUser } from '../server/syncAuthUser.js';

function describeRole(role) {
  return ROLE_LABELS[role].toLowerCase();
}

export function createStaffRecord(context, id, fields) {
  return context.createRecord('staff', id, {
    ...fields,
    ...buildStaffScope({ ...fields, taughtBatchIds: [] }),
    authUserId: id,
    active: true,
  });
}

function publishStaffChange(context, staff, { action, summary }) {
  context.addAuditEntry({ action, entity: 'staff', entityId: staff.id, summary });
  context.runAfterCommit(({ auth }) => syncAuthUser(auth, staff));
}

async function requireAnotherSuperAdmin(context, staff) {
  const superAdmins = await context.listDocuments('staff', [
    ['role', '==', 'super_admin'],
    ['active', '==', true],
  ]);
  if (superAdmins.every(({ id }) => id === staff.id)) {
    throw new DomainError('conflict', 'An institute needs a super admin. Make someone else one first.');
  }
}

async function sendInvitation(mailGateway, { staff, institute, inviter }) {
  try {
    await mailGateway.send(
      staff.email,
      `You are invited to ${institute.name} on Batchslate`,
      `${inviter.name} added you to ${institute.name} as ${describeRole(staff.role)}.\n\nOpen the Batchslate app and sign in with ${staff.email}. We will e-mail you a code; there is no password.`,
    );
    return { isMailSent: true };
  } catch (error) {
    logger.error('MailGateway.send failed for an invitation.', error);
    return { isMailSent: false };
  }
}

async function inviteStaff(context, { fields }) {
  await context.getDocuments('batches', fields.grantedBatchIds);
  const [existing] = await context.listDocuments('staff', [['email', '==', fields.email]]);
  if (existing) throw createFieldError('email', `${existing.name} already has this e-mail address`);

  const institute = await context.getInstitute();
  // The id is also an Auth uid, so a caller who chose it could sign in as any existing user.
  const staff = createStaffRecord(context, randomUUID(), fields);
  publishStaffChange(context, staff, {
    action: 'invite',
    summary: `invited ${staff.name} as ${describeRole(staff.role)}`,
  });
  context.runAfterCommit(({ mailGateway }) =>
    sendInvitation(mailGateway, { staff, institute, inviter: context.staff }),
  );
}

async function saveStaff(context, { id, base, fields }) {
  const stored = await context.loadExistingForEdit('staff', { id, base });
  await context.getDocuments('batches', fields.grantedBatchIds);
  if (fields.role !== 'super_admin') await requireAnotherSuperAdmin(context, stored);

  const staff = context.updateRecord('staff', stored, {
    ...fields,
    ...buildStaffScope({ ...stored, ...fields }),
  });
  const summary =
    staff.role === stored.role
      ? `changed ${staff.name}’s details and batches`
      : `changed ${staff.name}’s role from ${describeRole(stored.role)} to ${describeRole(staff.role)}`;
  publishStaffChange(context, staff, { action: 'change-role', summary });
}

async function setStaffActive(context, { id, active }) {
  const stored = await context.getDocument('staff', id);
  if (!active) await requireAnotherSuperAdmin(context, stored);
  const staff = context.updateRecord('staff', stored, { active });
  publishStaffChange(context, staff, {
    action: active ? 'reactivate' : 'deactivate',
    summary: `${active ? 'reactivated' : 'deactivated'} ${staff.name}`,
  });
}

export const staffCommands = {
  inviteStaff: {
    permission: 'manageStaff',
    schema: z.object({ fields: invitationFieldsSchema }),
    handler: inviteStaff,
  },
  saveStaff: {
    permission: 'manageStaff',
    schema: createRecordSaveSchema(staffFieldsSchema),
    handler: saveStaff,
  },
  setStaffActive: {
    permission: 'manageStaff',
    schema: z.object({ id: idSchema, active: z.boolean() }),
    handler: setStaffActive,
  },
};
