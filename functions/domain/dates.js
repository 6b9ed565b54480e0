export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing an Intl.DateTimeFormat takes milliseconds on a phone.
const formattersByTimeZone = new Map();

export function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** An old phone may not know a renamed zone, such as Europe/Kyiv. Its own zone is then the nearest. */
function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: isValidTimeZone(timeZone) ? timeZone : undefined,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns the ISO weekday (1 is Monday) of a YYYY-MM-DD `date`. */
export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `{ date: 'YYYY-MM-DD', time: 'HH:mm', day }` for the Date `instant` in `timeZone`. */
export function getZonedDateTime(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  const date = `${year}-${month}-${day}`;
  return { date, time: `${hour}:${minute}`, day: getWeekday(date) };
}

export function convertTimestampToDate({ seconds, nanoseconds }) {
  return new Date(seconds * 1000 + Math.floor(nanoseconds / 1e6));
}
