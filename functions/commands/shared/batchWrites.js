import { removeDuplicates } from '../../domain/collections.js';
import { createFieldError, DomainError } from '../../domain/errors.js';
import { getClashKey } from '../../domain/schedule.js';
import { buildStaffScope } from '../../domain/staffScope.js';

/** Throws with `details.clashes` unless each of `clashes` was confirmed; audits the confirmation. */
export function requireClashConfirmation(context, { clashes, confirmedClashKeys, batchesById }) {
  const getName = (batchId) => batchesById.get(batchId).name;
  const unconfirmed = clashes.find((clash) => !confirmedClashKeys.includes(getClashKey(clash)));
  if (unconfirmed) {
    throw new DomainError(
      'clash',
      `${getName(unconfirmed.ownBatchId)} clashes with ${getName(unconfirmed.batchId)}`,
      {
        clashes: clashes.map((clash) => ({ ...clash, batchName: getName(clash.batchId) })),
      },
    );
  }
  for (const batchId of removeDuplicates(clashes.map((clash) => clash.ownBatchId))) {
    const otherNames = clashes
      .filter((clash) => clash.ownBatchId === batchId)
      .map((clash) => getName(clash.batchId));
    context.addAuditEntry({
      action: 'confirm-clash',
      entity: 'batches',
      entityId: batchId,
      summary: `confirmed that ${getName(batchId)} clashes with ${removeDuplicates(otherNames).join(', ')}`,
    });
  }
}

export function updateTaughtBatches(context, staff, { addedIds = [], removedIds = [] }) {
  if (addedIds.length > 0 && !staff.active)
    throw createFieldError('instructorIds', `${staff.name} is no longer active`);
  const taughtBatchIds = removeDuplicates([...staff.taughtBatchIds, ...addedIds]).filter(
    (id) => !removedIds.includes(id),
  );
  context.updateDocument('staff', staff.id, buildStaffScope({ ...staff, taughtBatchIds }));
}
