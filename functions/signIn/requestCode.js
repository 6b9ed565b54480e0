import { randomInt, randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { HOUR_MS, MINUTE_MS } from '../domain/dates.js';
import { DomainError } from '../domain/errors.js';
import { SIGN_IN_LIMITS } from '../domain/limits.js';
import { parseInput } from '../domain/schemas/common.js';
import { requestCodeSchema } from '../domain/schemas/signIn.js';
import { formatCount } from '../domain/text.js';
import { getCodeReference, hashCode, requireActiveStaff } from './signInCodes.js';

const { codeLength, codeLifetimeMinutes, codesPerHour, resendIntervalSeconds } = SIGN_IN_LIMITS;

function enforceRequestRate(previous, recentRequestTimes, nowMs) {
  if (recentRequestTimes.length >= codesPerHour) {
    const minuteCount = Math.ceil((recentRequestTimes[0] + HOUR_MS - nowMs) / MINUTE_MS);
    throw new DomainError(
      'rate-limited',
      `Too many codes. Try again in ${formatCount(minuteCount, 'minute')}.`,
    );
  }
  const elapsedSeconds = (nowMs - (recentRequestTimes.at(-1) ?? 0)) / 1000;
  if (elapsedSeconds < resendIntervalSeconds) {
    const resendAfterSeconds = Math.ceil(resendIntervalSeconds - elapsedSeconds);
    const message = `We just sent a code. Ask again in ${formatCount(resendAfterSeconds, 'second')}.`;
    throw new DomainError('rate-limited', message, {
      resendAfterSeconds,
      isCodeUsable: previous.usedCodeId !== previous.codeId,
    });
  }
}

/** Stores the hash of `code`, and returns the document that it replaced, if any. */
function storeCode(firestore, reference, code) {
  return firestore.runTransaction(async (transaction) => {
    const previous = (await transaction.get(reference)).data();
    const nowMs = Date.now();
    const recentRequestTimes = (previous?.requestTimes ?? []).filter((time) => time > nowMs - HOUR_MS);
    enforceRequestRate(previous, recentRequestTimes, nowMs);
    const salt = randomUUID();
    transaction.set(reference, {
      codeId: randomUUID(),
      salt,
      hash: hashCode(code, salt),
      validUntil: new Date(nowMs + codeLifetimeMinutes * MINUTE_MS),
      requestTimes: [...recentRequestTimes, nowMs],
    });
    return previous;
  });
}

export async function requestCode({ firestore, mailGateway }, { data }) {
  const { email } = parseInput(requestCodeSchema, data);
  await requireActiveStaff(firestore, email);

  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const reference = getCodeReference(firestore, email);
  const previous = await storeCode(firestore, reference, code);
  try {
    await mailGateway.send(
      email,
      'Your Batchslate sign-in code',
      `Your code is ${code}. It works once, for ${codeLifetimeMinutes} minutes.\n\nIf you did not ask for it, ignore this message.`,
    );
  } catch (error) {
    logger.error('MailGateway.send failed for a sign-in code.', error);
    // An undelivered code must not count against the rate limit or replace a delivered one.
    await (previous ? reference.set(previous) : reference.delete());
    throw new DomainError('mail-failed', 'We could not send the e-mail. Try again in a moment.');
  }
  return { resendAfterSeconds: resendIntervalSeconds };
}
