/**
 * Each write to these collections stamps the document with a `revision`, which rises in commit
 * order within an institute, and a delete leaves a tombstone with `isDeleted`. A phone can
 * therefore ask for only what changed after the highest revision that it holds.
 */
const REVISIONED_COLLECTIONS = ['batches', 'rosters'];

export function hasRevisions(collection) {
  return REVISIONED_COLLECTIONS.includes(collection);
}
