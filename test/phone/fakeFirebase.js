import { matchesSubqueries, mergeDocuments } from '../../app/services/reads/resolveQuery';

// Stands in for the modules of app/services/firebase, and answers from a Dataset.

let entries = [];
let signedInId = null;

function convertDates(document) {
  return JSON.parse(JSON.stringify(document), (key, value) =>
    typeof value === 'string' && /^\d{4}-.*Z$/.test(value)
      ? { seconds: Math.floor(Date.parse(value) / 1000), nanoseconds: 0 }
      : value,
  );
}

export function loadDataset(dataset, staff) {
  entries = dataset.entries.map(({ collection, document }) => ({
    collection,
    document: convertDates(document),
  }));
  signedInId = staff?.id ?? null;
}

export async function fetchSubquery(subquery) {
  const matches = entries.filter(
    ({ collection, document }) =>
      collection === subquery.collection && matchesSubqueries(document, [subquery]),
  );
  return mergeDocuments(
    matches.map(({ document }) => document),
    [subquery],
  );
}

export async function fetchPage(subquery) {
  return { documents: await fetchSubquery(subquery), hasMore: false };
}

export async function countSubquery(subquery) {
  return (await fetchSubquery(subquery)).length;
}

export function listenToSubquery(subquery, onDocuments) {
  fetchSubquery(subquery).then(onDocuments);
  return () => {};
}

export function listenToDocument(collection, id, onChange) {
  onChange({ isConnected: true, document: entries.find(({ document }) => document.id === id).document });
  return () => {};
}

export function listenToAuthUser(onChange) {
  onChange(signedInId);
  return () => {};
}

export const signOutAuthUser = jest.fn();
export const callFunction = jest.fn(async () => ({}));
export const commitAuthoredWrites = jest.fn(async () => true);
