export function sortByOrder(documents) {
  return [...documents].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

export function getNextOrder(documents) {
  return Math.max(-1, ...documents.map(({ order }) => order)) + 1;
}

/** Returns `documents` with `id` moved in front of `beforeId`, or to the end if that is absent. */
export function moveBefore(documents, { id, beforeId }) {
  const others = documents.filter((document) => document.id !== id);
  const targetIndex = others.findIndex((document) => document.id === beforeId);
  others.splice(
    targetIndex < 0 ? others.length : targetIndex,
    0,
    ...documents.filter((document) => document.id === id),
  );
  return others;
}
