import { sortByText } from '@batchslate/functions/domain/collections';
import { listWeekdaysFrom } from '@batchslate/functions/domain/schedule';
import { formatDayName } from './formatDates';

/** Returns picker options, `{ value, label }`, for `documents` in the order of `labelField`. */
export function buildOptions(documents, labelField) {
  return sortByText(documents, labelField).map((document) => ({
    value: document.id,
    label: document[labelField],
  }));
}

export function convertLabelsToOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

export function buildDayOptions(weekStartsOn) {
  return listWeekdaysFrom(weekStartsOn).map((day) => ({ value: day, label: formatDayName(day) }));
}
