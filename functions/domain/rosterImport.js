import { groupBy } from './collections.js';
import { getNextRollNumber, normalizeRoll } from './rosters.js';
import { normalizeText } from './text.js';

/** Only the same name with the same phone identifies a person, since siblings share a phone. */
function getIdentityKey({ name, phone }) {
  return phone ? `${normalizeText(name)}/${phone}` : null;
}

/** Compares `row` with an enrolled `member` of the same name. */
function isSameMember(row, member) {
  if (row.phone && row.phone === member.phone) return true;
  if (row.roll) return normalizeRoll(row.roll) === normalizeRoll(member.roll);
  return ['phone', 'guardianPhone'].every(
    (field) => !row[field] || !member[field] || row[field] === member[field],
  );
}

/** Each member matches at most one row, so two namesakes without phones stay two students. */
function findEnrolledRows(rows, members) {
  const membersByName = groupBy(
    members.filter(({ leftOn }) => !leftOn),
    ({ name }) => normalizeText(name),
  );
  const countDetails = (row) => [row.roll, row.phone, row.guardianPhone].filter(Boolean).length;
  const enrolledRows = new Set();
  // Rows with more details choose first, and prefer a member whose phones are exactly theirs.
  for (const row of [...rows].sort((first, second) => countDetails(second) - countDetails(first))) {
    const namesakes = membersByName.get(normalizeText(row.name)) ?? [];
    const matches = namesakes.filter((member) => isSameMember(row, member));
    const member =
      matches.find(
        ({ phone, guardianPhone }) => phone === row.phone && guardianPhone === row.guardianPhone,
      ) ?? matches[0];
    if (!member) continue;
    namesakes.splice(namesakes.indexOf(member), 1);
    enrolledRows.add(row);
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
  const phones = new Set(rows.map(({ phone }) => phone).filter(Boolean));
  const studentsByIdentity = new Map(
    knownStudents
      .filter(({ phone }) => phones.has(phone))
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
