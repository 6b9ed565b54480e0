import fs from 'node:fs';
import { hasRevisions } from '@batchslate/functions/domain/revisions';
import { QUERIES } from '../../app/services/reads/queries.js';
import { resolveQuery, restrictToChanges } from '../../app/services/reads/resolveQuery.js';
import { buildInstitute } from '../factories.js';

const { indexes, fieldOverrides } = JSON.parse(fs.readFileSync('firestore.indexes.json', 'utf8'));
const { admin, teacher, batch } = buildInstitute();
const PARAMS = { batchId: batch.id, batchIds: [batch.id], sheetIds: ['sheet'] };
const RANGE_OPERATORS = ['<', '<=', '>', '>='];

// The server's only query with a range or an order; its others are equalities alone.
const EXPIRY_SUBQUERY = {
  collection: 'joinRequests',
  filters: [
    ['status', '=='],
    ['createdAt', '<'],
  ],
};
const APP_SUBQUERIES = Object.keys(QUERIES).flatMap((name) =>
  [admin, teacher].flatMap((staff) => resolveQuery(staff, name, PARAMS)),
);
const CHANGE_SUBQUERIES = APP_SUBQUERIES.filter(({ collection }) => hasRevisions(collection)).map(
  (subquery) => restrictToChanges(subquery, 0),
);
const SUBQUERIES = [EXPIRY_SUBQUERY, ...APP_SUBQUERIES, ...CHANGE_SUBQUERIES];

/** Firestore merges single-field indexes for equalities, so only a range or an order needs a composite. */
function describeRequiredIndex({ collection, filters, orderBy }) {
  const [sortField, direction] = orderBy ?? [
    filters.find(([, operator]) => RANGE_OPERATORS.includes(operator))?.[0],
  ];
  if (!sortField) return [];
  const equalityFields = filters
    .filter(([field]) => field !== sortField)
    .map(([field, operator]) => `${field} ${operator.startsWith('array') ? 'CONTAINS' : 'ASCENDING'}`);
  return [
    collection,
    ...equalityFields,
    `${sortField} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`,
  ].join(', ');
}

test('the declared composite indexes are exactly those that the queries need', () => {
  const declared = indexes.map(({ collectionGroup, fields }) =>
    [
      collectionGroup,
      ...fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`),
    ].join(', '),
  );
  expect(declared.sort()).toEqual([...new Set(SUBQUERIES.flatMap(describeRequiredIndex))].sort());
});

test('no query filters on a field that is exempt from indexing', () => {
  const filteredFields = SUBQUERIES.flatMap(({ collection, filters }) =>
    filters.map(([field]) => `${collection}.${field}`),
  );
  expect(
    fieldOverrides.filter(({ collectionGroup, fieldPath }) =>
      filteredFields.includes(`${collectionGroup}.${fieldPath}`),
    ),
  ).toEqual([]);
});

test.each([
  [0, []],
  [1, [1]],
  [31, [30, 1]],
])('a scope of %d batches is split into %j', (batchCount, expectedSizes) => {
  const staff = { ...teacher, batchIds: Array.from({ length: batchCount }, (_, index) => `batch-${index}`) };
  expect(resolveQuery(staff, 'batches', {}).map(({ filters }) => filters.at(-1)[2].length)).toEqual(
    expectedSizes,
  );
});
