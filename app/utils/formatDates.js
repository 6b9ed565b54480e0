import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { convertTimestampToDate, getZonedDateTime } from '@batchslate/functions/domain/dates';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

// An export formats the same few dates for thousands of rows.
const textsByDate = new Map();

export function formatDayName(day) {
  return DAY_NAMES[day - 1];
}

export function formatShortDayName(day) {
  return formatDayName(day).slice(0, 3);
}

/** `parseISO` reads YYYY-MM-DD as local midnight, so the day does not shift in any time zone. */
export function formatDate(date) {
  if (!textsByDate.has(date)) textsByDate.set(date, format(parseISO(date), 'd MMM yyyy'));
  return textsByDate.get(date);
}

export function formatShortDate(date) {
  return format(parseISO(date), 'd MMM');
}

export function formatTimestampDate(timestamp, timeZone) {
  return formatDate(getZonedDateTime(convertTimestampToDate(timestamp), timeZone).date);
}

export function isValidDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(parseISO(text).getTime());
}

/** Turns "America/New_York" into "New York (America)". */
export function formatTimeZone(timeZone) {
  const [region, ...places] = timeZone.replaceAll('_', ' ').split('/');
  return places.length > 0 ? `${places.at(-1)} (${region})` : region;
}
