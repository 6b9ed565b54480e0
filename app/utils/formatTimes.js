import { getCalendars } from 'expo-localization';
import { convertTimestampToDate, getZonedDateTime } from '@batchslate/functions/domain/dates';
import { formatDate } from './formatDates';

// Browsers report no clock setting, only their locale's habit.
export const USES_24_HOUR_CLOCK =
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

/** Formats an HH:mm `time` without a Date, so that the phone's time zone cannot shift it. */
export function formatTime(time) {
  if (USES_24_HOUR_CLOCK) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

/** Like formatTime, but "4:00 pm" becomes "4 pm". */
export function formatHour(time) {
  return USES_24_HOUR_CLOCK ? time : formatTime(time).replace(':00', '');
}

export function formatPeriod({ startTime, endTime }) {
  const [start, end] = [formatTime(startTime), formatTime(endTime)];
  const sharesSuffix = !USES_24_HOUR_CLOCK && start.slice(-2) === end.slice(-2);
  return `${sharesSuffix ? start.slice(0, -3) : start}–${end}`;
}

export function formatDuration(totalMinutes) {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

export function formatTimestamp(timestamp, timeZone) {
  const { date, time } = getZonedDateTime(convertTimestampToDate(timestamp), timeZone);
  return `${formatDate(date)}, ${formatTime(time)}`;
}
