import { getStudentDirectory } from '../students/studentDirectory';

function indexFirstJoinDates(rosters) {
  const datesByStudentId = new Map();
  for (const [id, { joinedOn }] of rosters.flatMap(({ members }) => Object.entries(members))) {
    const knownDate = datesByStudentId.get(id);
    if (!knownDate || joinedOn < knownDate) datesByStudentId.set(id, joinedOn);
  }
  return datesByStudentId;
}

/** Lists every student with the date that they were `addedOn`, at no read beyond the rosters. */
export function listExportedStudents(rosters) {
  const firstJoinDates = indexFirstJoinDates(rosters);
  return getStudentDirectory(rosters).map((student) => ({
    ...student,
    addedOn: firstJoinDates.get(student.id),
  }));
}
