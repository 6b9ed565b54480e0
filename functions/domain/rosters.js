import { sortByText } from './collections.js';
import { normalizeText } from './text.js';

/** Returns the key under which rolls are unique: "7", "007" and "৭" share one. */
export function normalizeRoll(roll) {
  return normalizeText(roll).replace(/\d+/g, (digits) => digits.replace(/^0+(?=\d)/, ''));
}

/** Returns the number after the highest numeric roll in `rolls`. */
export function getNextRollNumber(rolls) {
  const numbers = rolls.filter((roll) => /^\d{1,15}$/.test(roll)).map(Number);
  return Math.max(0, ...numbers) + 1;
}

/** Returns present and past `members` in roll order, each with its student `id`. */
export function listMembers(members) {
  return sortByText(
    Object.entries(members).map(([id, member]) => ({ id, ...member })),
    'roll',
  );
}

export function listEnrolledMembers(members) {
  return listMembers(members).filter((member) => !member.leftOn);
}

/** Counts each student once, however many of `rosters` enroll them. */
export function countEnrolledStudents(rosters) {
  const studentIds = new Set();
  for (const { members } of rosters) {
    for (const studentId in members) {
      if (!members[studentId].leftOn) studentIds.add(studentId);
    }
  }
  return studentIds.size;
}

export function buildMember({ name, phone, guardianPhone, authUserId }, { roll, joinedOn }) {
  return { name, roll, phone, guardianPhone, hasLogin: authUserId !== null, joinedOn, leftOn: null };
}

export function getEnrollmentId(batchId, studentId) {
  return `${batchId}_${studentId}`;
}
