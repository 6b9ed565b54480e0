import { dequal } from 'dequal/lite';

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.filter((name) => name in record).map((name) => [name, record[name]]));
}

/** A form holds a number as text once it has been typed in. */
function isSameValue(previous, next) {
  return dequal(previous, next) || (typeof previous === 'number' && String(previous) === next);
}

/** Returns `{ field, from, to }` for each field of `nextFields` that differs in `previous`. */
export function listFieldChanges(previous, nextFields) {
  return Object.keys(nextFields)
    .filter((field) => !isSameValue(previous[field], nextFields[field]))
    .map((field) => ({ field, from: previous[field] ?? null, to: nextFields[field] }));
}

function isMap(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Maps merge key by key; a list is one value. */
function mergeValue({ base, edited, latest }) {
  if (isSameValue(base, edited)) return latest;
  if (!isMap(edited) || !isMap(latest)) return edited;
  const entries = Object.keys({ ...latest, ...edited }).map((key) => [
    key,
    mergeValue({ base: base?.[key], edited: edited[key], latest: latest[key] }),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Applies the edits that turned `base` into `edited` to `latest`. Editing one of `linkedFields` edits them all. */
export function mergeEdits(versions, linkedFields = []) {
  const linkedValues = pickFields(versions.edited, linkedFields);
  const hasLinkedEdit = listFieldChanges(versions.base, linkedValues).length > 0;
  return { ...mergeValue(versions), ...(hasLinkedEdit && linkedValues) };
}
