import { indexById, removeDuplicates } from './collections.js';
import { findAllClashes, getClashKey, listInstructorIds } from './schedule.js';

function replaceInstructor(batch, fromStaffId, toStaffId) {
  const replaceIn = (holder) =>
    holder.instructorIds
      ? {
          ...holder,
          instructorIds: removeDuplicates(
            holder.instructorIds.map((id) => (id === fromStaffId ? toStaffId : id)),
          ),
        }
      : holder;
  const overrideEntries = Object.entries(batch.dayOverrides).map(([day, override]) => [
    day,
    replaceIn(override),
  ]);
  return { ...replaceIn(batch), dayOverrides: Object.fromEntries(overrideEntries) };
}

export function listTaughtBatches(batches, staffId) {
  return batches.filter((batch) => batch.status === 'active' && listInstructorIds(batch).includes(staffId));
}

/** Returns the active batches as they would be after the handover, and the clashes it would add. */
export function planHandover(batches, { fromStaffId, toStaffId }) {
  const changedBatches = listTaughtBatches(batches, fromStaffId).map((batch) =>
    replaceInstructor(batch, fromStaffId, toStaffId),
  );
  const currentBatches = listTaughtBatches(batches, toStaffId);
  const existingKeys = new Set(findAllClashes(currentBatches).map(getClashKey));
  const futureBatches = [...indexById([...currentBatches, ...changedBatches]).values()];
  const clashes = findAllClashes(futureBatches).filter(
    (clash) => clash.instructorIds.includes(toStaffId) && !existingKeys.has(getClashKey(clash)),
  );
  return { changedBatches, clashes };
}
