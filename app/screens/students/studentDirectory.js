import { sortByText } from '@batchslate/functions/domain/collections';

const directoriesByRosters = new WeakMap();

/** Lists, by name, each student of `rosters` for whom `isIncluded(id, member)` holds. */
export function listStudents(rosters, isIncluded = () => true) {
  const studentsById = new Map();
  for (const { id: batchId, members } of rosters) {
    for (const id in members) {
      if (!isIncluded(id, members[id])) continue;
      const { name, roll, phone, guardianPhone, hasLogin, isWaiting, leftOn } = members[id];
      const known = studentsById.get(id);
      // A past membership holds outdated details, so it never replaces what is known.
      if (known && leftOn) continue;
      const batchIds = leftOn ? [] : [...(known?.batchIds ?? []), batchId];
      const rolls = leftOn ? [] : [...(known?.rolls ?? []), roll];
      studentsById.set(id, { id, name, phone, guardianPhone, hasLogin, isWaiting, batchIds, rolls });
    }
  }
  return sortByText([...studentsById.values()], 'name');
}

/** Lists each student of `rosters` once, by name. `rolls[i]` is their roll in `batchIds[i]`. */
export function getStudentDirectory(rosters) {
  if (!directoriesByRosters.has(rosters)) directoriesByRosters.set(rosters, listStudents(rosters));
  return directoriesByRosters.get(rosters);
}

export function listEnrollmentTexts({ batchIds, rolls }, batchesById) {
  return batchIds.map((id, index) => `${batchesById.get(id)?.name ?? 'Batch'} · roll ${rolls[index]}`);
}

export function describeEnrollments(student, batchesById) {
  return listEnrollmentTexts(student, batchesById).join(', ') || 'Not in a batch';
}

/** Saved `rosters` may lack someone who is already a student, so adding waits for the live ones. */
export function findMatchingBlocker(rosters) {
  return rosters.isLive ? null : 'Checking who is already a student';
}
