import { randomInt } from 'node:crypto';
import { generateBatchCode } from '../domain/batchCodes.js';
import { indexById } from '../domain/collections.js';
import { DomainError } from '../domain/errors.js';
import { listFieldChanges, pickFields } from '../domain/fieldChanges.js';
import { planHandover } from '../domain/handover.js';
import { requireSeatsForRoster } from '../domain/rosters.js';
import { findNewClashes, getInstructorKey, listInstructorIds, listResourceKeys } from '../domain/schedule.js';
import { batchSaveSchema, handoverSchema } from '../domain/schemas/batches.js';
import { recordIdSchema } from '../domain/schemas/common.js';
import { buildStaffScope } from '../domain/staffScope.js';
import { formatCount } from '../domain/text.js';
import { requireClashConfirmation, updateTaughtBatches } from './shared/batchWrites.js';
import { requireUnused } from './shared/requireUnused.js';

// Every command here locks the batches first, so clash checks and new codes hold until the commit.

async function generateUnusedCode(context) {
  const code = generateBatchCode(randomInt);
  const batchesWithCode = await context.listDocuments('batches', [['code', '==', code]]);
  return batchesWithCode.length === 0 ? code : generateUnusedCode(context);
}

function listBatchesUsing(context, resourceKeys) {
  return context.listMatchingAny('batches', ['resourceKeys', 'array-contains-any', resourceKeys]);
}

async function updateInstructorAccess(context, stored, batch) {
  const previousIds = stored ? listInstructorIds(stored) : [];
  const nextIds = listInstructorIds(batch);
  const changedIds = [...previousIds, ...nextIds].filter(
    (id) => previousIds.includes(id) !== nextIds.includes(id),
  );
  for (const staff of await context.getDocuments('staff', changedIds)) {
    updateTaughtBatches(
      context,
      staff,
      nextIds.includes(staff.id) ? { addedIds: [batch.id] } : { removedIds: [batch.id] },
    );
  }
}

function writeBatchRecord(context, { id, stored, fields }) {
  const batch = { ...stored, ...fields };
  context.saveRecord('batches', {
    id,
    stored,
    fields: { ...fields, resourceKeys: listResourceKeys(batch) },
    label: `the batch ${batch.name}`,
    changes: stored ? listFieldChanges(stored, fields) : [],
  });
}

async function saveBatch(context, { id, base, fields, confirmedClashKeys }) {
  await context.lockBatches();
  const batch = { id, ...fields };
  const [stored, otherBatches, newCode] = await Promise.all([
    context.loadForEdit('batches', { id, base }),
    listBatchesUsing(context, listResourceKeys(batch)),
    base ? null : generateUnusedCode(context),
    context.getDocument('courses', fields.courseId),
  ]);
  requireSeatsForRoster(stored, fields.capacity);
  await updateInstructorAccess(context, stored, batch);
  requireClashConfirmation(context, findNewClashes(stored, batch, otherBatches), confirmedClashKeys);

  if (!stored) context.setDocument('rosters', id, { members: {} });
  const initialFields = stored ? {} : { code: newCode, enrolledCount: 0, examSetsVersion: null };
  writeBatchRecord(context, { id, stored, fields: { ...fields, ...initialFields } });
}

async function regenerateBatchCode(context, { id }) {
  await context.lockBatches();
  const batch = await context.getDocument('batches', id);
  const code = await generateUnusedCode(context);
  context.updateDocument('batches', id, { code });
  context.addAuditEntry({
    action: 'regenerate-code',
    entity: 'batches',
    entityId: id,
    summary: `replaced the join code of ${batch.name}`,
    changes: listFieldChanges(batch, { code }),
  });
}

async function deleteBatch(context, { id }) {
  await context.lockBatches();
  const [batch, roster] = await Promise.all([
    context.getDocument('batches', id),
    context.getDocument('rosters', id),
  ]);
  if (Object.keys(roster.members).length > 0) {
    throw new DomainError(
      'in-use',
      `${batch.name} has had students, so it cannot be deleted. Archive it instead.`,
    );
  }
  await requireUnused(context, batch.name, [
    {
      collection: 'joinRequests',
      filters: [
        ['batchId', '==', id],
        ['status', '==', 'pending'],
      ],
      noun: 'pending request',
    },
    { collection: 'examSets', filters: [['batchId', '==', id]], noun: 'test' },
    { collection: 'contentItems', filters: [['batchIds', 'array-contains', id]], noun: 'content item' },
  ]);

  const omitBatch = (batchIds) => batchIds.filter((batchId) => batchId !== id);
  for (const staff of await context.listDocuments('staff', [['batchIds', 'array-contains', id]])) {
    const scope = buildStaffScope({
      taughtBatchIds: omitBatch(staff.taughtBatchIds),
      grantedBatchIds: omitBatch(staff.grantedBatchIds),
    });
    context.updateDocument('staff', staff.id, scope);
  }
  context.deleteDocument('rosters', id);
  context.deleteRecord('batches', id, `the batch ${batch.name}`);
}

async function handOverBatches(context, { fromStaffId, toStaffId, confirmedClashKeys }) {
  await context.lockBatches();
  const [fromStaff, toStaff] = await context.getDocuments('staff', [fromStaffId, toStaffId]);
  const batches = await listBatchesUsing(context, [fromStaffId, toStaffId].map(getInstructorKey));
  const { changedBatches, clashes } = planHandover(batches, { fromStaffId, toStaffId });
  if (changedBatches.length === 0) {
    throw new DomainError('conflict', `${fromStaff.name} teaches no active batch`);
  }

  const batchIds = changedBatches.map((batch) => batch.id);
  updateTaughtBatches(context, fromStaff, { removedIds: batchIds });
  updateTaughtBatches(context, toStaff, { addedIds: batchIds });
  const batchesById = indexById(batches);
  requireClashConfirmation(context, clashes, confirmedClashKeys);
  context.addAuditEntry({
    action: 'hand-over',
    entity: 'staff',
    entityId: fromStaffId,
    summary: `handed ${formatCount(batchIds.length, 'batch')} from ${fromStaff.name} to ${toStaff.name}`,
  });
  for (const batch of changedBatches) {
    const fields = pickFields(batch, ['instructorIds', 'dayOverrides']);
    writeBatchRecord(context, { id: batch.id, stored: batchesById.get(batch.id), fields });
  }
}

export const batchCommands = {
  saveBatch: { permission: 'manageBatches', schema: batchSaveSchema, handler: saveBatch },
  regenerateBatchCode: { permission: 'manageBatches', schema: recordIdSchema, handler: regenerateBatchCode },
  deleteBatch: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteBatch },
  handOverBatches: { permission: 'manageBatches', schema: handoverSchema, handler: handOverBatches },
};
