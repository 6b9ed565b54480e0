import { sumMarks } from './scores.js';
import { shortenText } from './text.js';

/**
 * Returns item id → `{ type, marks, question }`. An item already in `storedItemMarks` keeps those marks,
 * so that editing the bank never changes a saved set.
 */
export function buildItemMarks(itemIds, itemsById, storedItemMarks = {}) {
  return Object.fromEntries(
    itemIds.map((id) => {
      const { type, marks, question } = storedItemMarks[id] ?? itemsById.get(id);
      return [id, { type, marks, question: shortenText(question) }];
    }),
  );
}

/** Returns `{ totalMarks, split }`; only a set with both types of item has a split. */
export function getItemTotals(itemMarks) {
  const sumType = (type) =>
    sumMarks(
      Object.values(itemMarks)
        .filter((item) => item.type === type)
        .map(({ marks }) => marks),
    );
  const creative = sumType('creative');
  const mcq = sumType('mcq');
  return { totalMarks: sumMarks([creative, mcq]), split: creative > 0 && mcq > 0 ? { creative, mcq } : null };
}
