import { Timestamp } from 'firebase/firestore';
import { Timestamp as LiteTimestamp } from 'firebase/firestore/lite';

function mapChildren(value, convertChild) {
  if (Array.isArray(value)) return value.map(convertChild);
  if (value === null || typeof value !== 'object') return value;
  const converted = {};
  for (const key in value) converted[key] = convertChild(value[key]);
  return converted;
}

/** Replaces each Timestamp with `{ seconds, nanoseconds }`, which survives JSON at full precision. */
export function convertToPlainData(value) {
  if (value instanceof Timestamp || value instanceof LiteTimestamp) {
    return { seconds: value.seconds, nanoseconds: value.nanoseconds };
  }
  return mapChildren(value, convertToPlainData);
}

export function convertToFirestoreData(value) {
  if (value?.nanoseconds !== undefined) return new LiteTimestamp(value.seconds, value.nanoseconds);
  return mapChildren(value, convertToFirestoreData);
}
