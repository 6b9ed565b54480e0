import { dequal } from 'dequal/lite';
import { createFieldError } from './errors.js';
import { isEntered } from './results.js';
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

/** Throws if changing the `stored` set to `fields` would invalidate its `evaluations`. */
export function requireScoresStayValid({ stored, fields, evaluations, members }) {
  const entered = evaluations.filter(isEntered);
  if (entered.length === 0) return;
  if (fields.batchId !== stored.batchId) {
    throw createFieldError('batchId', 'This test has scores, so its batch cannot change');
  }

  const [best] = entered.sort((first, second) => second.score - first.score);
  if (best.score > fields.totalMarks) {
    throw createFieldError(
      'totalMarks',
      `${members[best.studentId]?.name ?? 'A student'} scored ${best.score}, so the total cannot be lower`,
    );
  }
  if (!dequal(fields.split, stored.split)) {
    throw createFieldError('totalMarks', 'This test has scores, so its creative and MCQ split cannot change');
  }
}
