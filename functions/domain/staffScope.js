import { removeDuplicates } from './collections.js';

/** Returns the scope fields of a Staff record: `batchIds` is the union of the two sources. */
export function buildStaffScope({ taughtBatchIds, grantedBatchIds }) {
  return {
    taughtBatchIds,
    grantedBatchIds,
    batchIds: removeDuplicates([...taughtBatchIds, ...grantedBatchIds]).sort(),
  };
}
