import { convertTimestampToDate, DAY_MS, getZonedDateTime } from './dates.js';
import { LIMITS } from './limits.js';
import { isSamePhone } from './phones.js';
import { normalizeText } from './text.js';

const BATCH_FULL_MESSAGE = 'Batch full';

/** Returns null when capacity and deadline allow an acceptance, or the message to show. */
export function acceptBlocker({ rosterSize, capacity, enrollDeadline, timeZone, now }) {
  if (rosterSize >= capacity) return BATCH_FULL_MESSAGE;
  if (getZonedDateTime(now, timeZone).date > enrollDeadline) return 'The enrollment deadline has passed';
  return null;
}

/** Returns why an admin cannot add a student to `batch`, or null. No deadline applies to that. */
export function findSeatBlocker(batch) {
  if (batch.status === 'archived') return 'This batch is archived';
  return batch.enrolledCount >= batch.capacity ? BATCH_FULL_MESSAGE : null;
}

/** Pending requests created before the returned Date are expired. */
export function getExpiryCutoff(now) {
  return new Date(now.getTime() - LIMITS.requestLifetimeDays * DAY_MS);
}

export function isRequestExpired(request, now) {
  return convertTimestampToDate(request.createdAt) < getExpiryCutoff(now);
}

export const EXPIRED_MESSAGE = `Expired after ${LIMITS.requestLifetimeDays} days`;

/** Applies every acceptance rule to a pending `request`; returns null or the message to show. */
export function findRequestBlocker({ request, batch, course, timeZone, now }) {
  if (isRequestExpired(request, now)) return EXPIRED_MESSAGE;
  const { enrolledCount: rosterSize, capacity } = batch;
  return (
    findSeatBlocker(batch) ??
    acceptBlocker({ rosterSize, capacity, enrollDeadline: course.enrollDeadline, timeZone, now })
  );
}

/** A `student` may be the sender of `request` when the name matches, and so does a phone or the batch. */
export function matchesRequester(student, request, isOnRequestedRoster) {
  const sharesPhone =
    isSamePhone(request.phone, student.phone) || isSamePhone(request.phone, student.guardianPhone);
  return (sharesPhone || isOnRequestedRoster) && normalizeText(student.name) === normalizeText(request.name);
}
