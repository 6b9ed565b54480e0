import { timingSafeEqual } from 'node:crypto';
import { DAY_MS } from '../domain/dates.js';
import { DomainError } from '../domain/errors.js';
import { SIGN_IN_LIMITS } from '../domain/limits.js';
import { parseInput } from '../domain/schemas/common.js';
import { verifyCodeSchema } from '../domain/schemas/signIn.js';
import { claimAttempt, getWindowKey } from '../server/attempts.js';
import { getCodeReference, hashCode, requireActiveStaff } from './signInCodes.js';

function createExpiredError() {
  return new DomainError('code-expired', 'That code has expired or was already used. Ask for a new one.');
}

/** Attempts are claimed before the comparison, so parallel guesses cannot exceed the limits. */
async function consumeCode(firestore, email, code) {
  const reference = getCodeReference(firestore, email);
  const stored = (await reference.get()).data();
  if (!stored || stored.validUntil.toMillis() < Date.now()) throw createExpiredError();

  if (!(await claimAttempt(firestore, stored.codeId, SIGN_IN_LIMITS.attemptsPerCode))) {
    throw new DomainError('rate-limited', 'Too many tries for this code. Ask for a new one.');
  }
  const dailyAttempt = await claimAttempt(
    firestore,
    getWindowKey(reference.id, DAY_MS),
    SIGN_IN_LIMITS.wrongAttemptsPerDay,
  );
  if (!dailyAttempt) throw new DomainError('rate-limited', 'Too many wrong codes today. Try again tomorrow.');

  if (!timingSafeEqual(hashCode(code, stored.salt), stored.hash)) {
    throw new DomainError('wrong-code', 'That code is not right. Check the latest e-mail.');
  }
  await dailyAttempt.delete();
  if (!(await claimAttempt(firestore, `${stored.codeId}_used`, 1))) throw createExpiredError();
  await reference.update({ usedCodeId: stored.codeId });
}

export async function verifyCode({ firestore, auth }, { data }) {
  const { email, code } = parseInput(verifyCodeSchema, data);
  const staffRecords = await requireActiveStaff(firestore, email);
  await consumeCode(firestore, email, code);

  const accounts = await Promise.all(
    staffRecords.map(async ({ id, instituteId, role }) => {
      const institute = await firestore.collection('institutes').doc(instituteId).get();
      return {
        instituteId,
        instituteName: institute.get('name'),
        role,
        token: await auth.createCustomToken(id),
      };
    }),
  );
  return { accounts };
}
