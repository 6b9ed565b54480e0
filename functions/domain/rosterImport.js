import { groupBy } from './collections.js';
import { getPhoneKey, isSamePhone } from './phones.js';
import { getNextRollNumber, normalizeRoll } from './rosters.js';
import { normalizeText } from './text.js';

/** Only the same name with the same phone identifies a person, since siblings share a phone. */
function getIdentityKey({ name, phone }) {
  return phone ? `${normalizeText(name)}/${getPhoneKey(phone)}` : null;
}

const PHONE_FIELDS = ['phone', 'guardianPhone'];

// Ways in which a row is an enrolled member of the same name, strongest first. A rule that is
// not `isCertain` matches each member at most once, so two namesakes stay two students.
const MATCH_RULES = [
  { isCertain: true, isMatch: (row, member) => isSamePhone(row.phone, member.phone) },
  {
    isCertain: true,
    isMatch: (row, member) => row.roll && normalizeRoll(row.roll) === normalizeRoll(member.roll),
  },
  {
    isMatch: (row, member) =>
      !row.roll && PHONE_FIELDS.every((field) => getPhoneKey(row[field]) === getPhoneKey(member[field])),
  },
  {
    isMatch: (row, member) =>
      !row.roll &&
      PHONE_FIELDS.every((field) => !row[field] || !member[field] || isSamePhone(row[field], member[field])),
  },
];

function findEnrolledRows(rows, members) {
  const membersByName = groupBy(
    members.filter(({ leftOn }) => !leftOn),
    ({ name }) => normalizeText(name),
  );
  const enrolledRows = new Set();
  const matchedMembers = new Set();
  for (const { isCertain, isMatch } of MATCH_RULES) {
    for (const row of rows.filter((candidate) => !enrolledRows.has(candidate))) {
      const namesakes = membersByName.get(normalizeText(row.name)) ?? [];
      const member = namesakes.find(
        (namesake) => (isCertain || !matchedMembers.has(namesake)) && isMatch(row, namesake),
      );
      if (!member) continue;
      matchedMembers.add(member);
      enrolledRows.add(row);
    }
  }
  return enrolledRows;
}

/**
 * Decides each of `rows` (`{ name, roll, phone, guardianPhone }`) for the preview and the server.
 * `outcome` is "new", "known" (`student` is one of `knownStudents`), "enrolled" (skipped) or
 * "rejected" (with a `reason`). New and known rows get the roll that they will have.
 */
export function planRosterImport({ rows, members, capacity, knownStudents }) {
  const enrolledRows = findEnrolledRows(rows, members);
  const phoneKeys = new Set(rows.map(({ phone }) => getPhoneKey(phone)).filter(Boolean));
  const studentsByIdentity = new Map(
    knownStudents
      .filter(({ phone }) => phoneKeys.has(getPhoneKey(phone)))
      .map((student) => [getIdentityKey(student), student]),
  );
  const holdersByRoll = new Map(members.map((member) => [normalizeRoll(member.roll), member]));
  const seenIdentities = new Set([...enrolledRows].map(getIdentityKey));
  let freeSeatCount = capacity - members.filter(({ leftOn }) => !leftOn).length;
  let nextRollNumber = getNextRollNumber([...members, ...rows].map(({ roll }) => roll ?? ''));

  return rows.map((row) => {
    if (enrolledRows.has(row)) return { ...row, outcome: 'enrolled' };
    const reject = (reason) => ({ ...row, outcome: 'rejected', reason });

    const identityKey = getIdentityKey(row);
    if (identityKey && seenIdentities.has(identityKey)) return reject('Listed twice');
    const student = studentsByIdentity.get(identityKey);
    const pastMember = student && members.find(({ id }) => id === student.id);
    const rollHolder = row.roll && !pastMember && holdersByRoll.get(normalizeRoll(row.roll));
    if (rollHolder) return reject(`Roll ${row.roll} belongs to ${rollHolder.name}`);
    if (freeSeatCount <= 0) return reject('Batch full');

    const roll = pastMember?.roll ?? row.roll ?? String(nextRollNumber++);
    freeSeatCount -= 1;
    seenIdentities.add(identityKey);
    holdersByRoll.set(normalizeRoll(roll), row);
    return { ...row, roll, outcome: student ? 'known' : 'new', student };
  });
}

export function isRowToEnroll({ outcome }) {
  return outcome === 'new' || outcome === 'known';
}
