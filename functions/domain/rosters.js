import { sortByText } from './collections.js';
import { createFieldError } from './errors.js';
import { formatCount, normalizeText } from './text.js';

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

export function buildMemberDetails({ name, phone, guardianPhone, authUserId }) {
  return { name, phone, guardianPhone, hasLogin: authUserId !== null };
}

/** Only a member who has left and returned has `gaps`, a list of `{ leftOn, returnedOn }`. */
export function buildMember(student, { roll, joinedOn, gaps }) {
  return { ...buildMemberDetails(student), roll, joinedOn, leftOn: null, ...(gaps && { gaps }) };
}

/** A returning student gets their own roll and join date back, so old results stay theirs. */
export function buildReturningMember(student, pastMember, returnedOn) {
  const { leftOn, gaps = [] } = pastMember;
  if (!leftOn || leftOn >= returnedOn) return buildMember(student, pastMember);
  return buildMember(student, { ...pastMember, gaps: [...gaps, { leftOn, returnedOn }] });
}

/** Returns `rosters` with newer details of some members. What is unaffected keeps its identity. */
export function applyMemberDetails(rosters, detailsByStudentId) {
  if (detailsByStudentId.size === 0) return rosters;
  return rosters.map((roster) => {
    const changedIds = Object.keys(roster.members).filter((id) => detailsByStudentId.has(id));
    if (changedIds.length === 0) return roster;
    const members = { ...roster.members };
    for (const id of changedIds) members[id] = { ...members[id], ...detailsByStudentId.get(id) };
    return { ...roster, members };
  });
}

/** `batch` is the stored one, or null for a new one. */
export function requireSeatsForRoster(batch, capacity) {
  if (batch && capacity < batch.enrolledCount) {
    throw createFieldError(
      'capacity',
      `The batch already has ${formatCount(batch.enrolledCount, 'student')}`,
    );
  }
}

export function getEnrollmentId(batchId, studentId) {
  return `${batchId}_${studentId}`;
}
