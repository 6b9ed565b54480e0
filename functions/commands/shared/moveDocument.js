import { moveBefore, sortByOrder } from '../../domain/ordering.js';

/** Applies `move` (`{ id, beforeId }`) among the documents that match `siblingFilters`. */
export async function moveDocument(context, collection, siblingFilters, move) {
  const siblings = sortByOrder(await context.listDocuments(collection, siblingFilters));
  moveBefore(siblings, move).forEach((document, order) => {
    if (document.order !== order) context.updateDocument(collection, document.id, { order });
  });
}
