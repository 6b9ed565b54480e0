import { buildMember } from '../../domain/rosters.js';

/** Copies the details of `student` to each roster that enrolls them. */
export async function syncRosterMembers(context, student) {
  for (const { id, members } of await context.getDocuments('rosters', student.batchIds)) {
    context.updateDocument('rosters', id, {
      [`members.${student.id}`]: buildMember(student, members[student.id]),
    });
  }
}
