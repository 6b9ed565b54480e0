import { removeDuplicates } from '../../domain/collections.js';
import { buildMember } from '../../domain/rosters.js';

/** Copies the details of `students` to each roster that enrolls them. */
export async function syncRosterMembers(context, students) {
  const rosterIds = removeDuplicates(students.flatMap(({ batchIds }) => batchIds));
  for (const { id, members } of await context.getDocuments('rosters', rosterIds)) {
    const changes = students
      .filter(({ batchIds }) => batchIds.includes(id))
      .map((student) => [`members.${student.id}`, buildMember(student, members[student.id])]);
    context.updateDocument('rosters', id, Object.fromEntries(changes));
  }
}
