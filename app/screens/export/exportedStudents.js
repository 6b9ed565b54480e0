import { indexById } from '@batchslate/functions/domain/collections';
import { getStudentDirectory } from '../students/studentDirectory';

function indexFirstJoinDates(rosters) {
  const datesByStudentId = new Map();
  for (const [id, { joinedOn }] of rosters.flatMap(({ members }) => Object.entries(members))) {
    const knownDate = datesByStudentId.get(id);
    if (!knownDate || joinedOn < knownDate) datesByStudentId.set(id, joinedOn);
  }
  return datesByStudentId;
}

/**
 * Lists every student with the date that they were `addedOn`. `rosters` hold the details of
 * whoever is in a batch, so only the `unenrolledStudents` have to be read.
 */
export function listExportedStudents(rosters, unenrolledStudents) {
  const unenrolledById = indexById(unenrolledStudents);
  const firstJoinDates = indexFirstJoinDates(rosters);
  return getStudentDirectory(rosters).map((student) => ({
    ...(unenrolledById.get(student.id) ?? student),
    addedOn: firstJoinDates.get(student.id),
  }));
}
