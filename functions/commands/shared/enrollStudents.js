import { getZonedDateTime } from '../../domain/dates.js';
import { DomainError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import {
  buildMember,
  buildReturningMember,
  getEnrollmentId,
  getNextRollNumber,
} from '../../domain/rosters.js';
import { formatNumber } from '../../domain/text.js';

/**
 * Writes the Student, Enrollment, roster and seat count for each of `entries`, which are
 * `{ student, isNew, roll? }`. The caller has checked the capacity and any given roll.
 */
export function enrollStudents(context, { batch, roster, timeZone, entries }) {
  const members = { ...roster.members };
  const today = getZonedDateTime(context.now, timeZone).date;
  const usedRolls = [...Object.values(members), ...entries].map(({ roll }) => roll ?? '');
  let nextRollNumber = getNextRollNumber(usedRolls);

  for (const { student, isNew, roll } of entries) {
    const pastMember = members[student.id];
    members[student.id] = pastMember
      ? buildReturningMember(student, pastMember, today)
      : buildMember(student, { roll: roll || String(nextRollNumber++), joinedOn: today });

    if (isNew) context.createRecord('students', student.id, { ...student, batchIds: [batch.id] });
    else context.updateDocument('students', student.id, { batchIds: [...student.batchIds, batch.id] });
    context.setDocument('enrollments', getEnrollmentId(batch.id, student.id), {
      batchId: batch.id,
      studentId: student.id,
      joinedAt: context.timestamp,
    });
  }

  if (Object.keys(members).length > LIMITS.rosterMembers) {
    throw new DomainError(
      'conflict',
      `A batch holds at most ${formatNumber(LIMITS.rosterMembers)} students, past ones included. Start a new batch.`,
    );
  }
  context.updateDocument('rosters', batch.id, { members });
  context.updateDocument('batches', batch.id, { enrolledCount: batch.enrolledCount + entries.length });
}
