import { groupBy, removeDuplicates } from '../../domain/collections.js';
import { createFieldError, DomainError } from '../../domain/errors.js';
import { getClashKey } from '../../domain/schedule.js';
import { buildStaffScope } from '../../domain/staffScope.js';

/** Throws with `details.clashes` unless each of `clashes` was confirmed; audits the confirmation. */
export function requireClashConfirmation(context, clashes, confirmedClashKeys) {
  const unconfirmed = clashes.find((clash) => !confirmedClashKeys.includes(getClashKey(clash)));
  if (unconfirmed) {
    throw new DomainError('clash', `${unconfirmed.ownBatchName} clashes with ${unconfirmed.batchName}`, {
      clashes,
    });
  }

  for (const [batchId, batchClashes] of groupBy(clashes, (clash) => clash.ownBatchId)) {
    const otherNames = removeDuplicates(batchClashes.map((clash) => clash.batchName));
    context.addAuditEntry({
      action: 'confirm-clash',
      entity: 'batches',
      entityId: batchId,
      summary: `confirmed that ${batchClashes[0].ownBatchName} clashes with ${otherNames.join(', ')}`,
    });
  }
}

export function updateTaughtBatches(context, staff, { addedIds = [], removedIds = [] }) {
  if (addedIds.length > 0 && !staff.active) {
    throw createFieldError('instructorIds', `${staff.name} is no longer active`);
  }
  const taughtBatchIds = removeDuplicates([...staff.taughtBatchIds, ...addedIds]).filter(
    (id) => !removedIds.includes(id),
  );
  context.updateDocument('staff', staff.id, buildStaffScope({ ...staff, taughtBatchIds }));
}
