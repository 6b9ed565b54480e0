import { dequal } from 'dequal/lite';

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.filter((name) => name in record).map((name) => [name, record[name]]));
}

/** Returns `{ field, from, to }` for each field of `nextFields` that differs in `previous`. */
export function listFieldChanges(previous, nextFields) {
  return Object.keys(nextFields)
    .filter((field) => !dequal(previous[field], nextFields[field]))
    .map((field) => ({ field, from: previous[field] ?? null, to: nextFields[field] }));
}
