import { dequal } from 'dequal/lite';
import { compareValues, indexById, splitIntoChunks } from '@batchslate/functions/domain/collections';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { canAccessBatch, hasPermission } from '@batchslate/functions/domain/permissions';
import { QUERIES } from './queries';

const LIST_OPERATORS = ['in', 'array-contains-any'];
const PREDICATES_BY_OPERATOR = {
  '==': dequal,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual?.includes(expected),
  'array-contains-any': (actual, expected) => actual?.some((item) => expected.includes(item)),
};

/** Splits the one list-valued filter, if any, into chunks that Firestore accepts. */
function splitListFilter(filters) {
  const listFilter = filters.find(([, operator]) => LIST_OPERATORS.includes(operator));
  if (!listFilter) return [filters];
  const [field, operator, values] = listFilter;
  const otherFilters = filters.filter((filter) => filter !== listFilter);
  return splitIntoChunks(values, LIMITS.queryValues).map((chunk) => [
    ...otherFilters,
    [field, operator, chunk],
  ]);
}

/** Returns the subqueries whose union is the query `name` as `staff` may run it; none if they may not. */
export function resolveQuery(staff, name, params) {
  const { collection, filters = [], scope, permission, orderBy } = QUERIES[name];
  if (permission && !hasPermission(staff, permission)) return [];
  if (params.batchId && !canAccessBatch(staff, params.batchId)) return [];

  const values = {
    ...params,
    callerId: staff.id,
    batchIds: params.batchIds?.filter((id) => canAccessBatch(staff, id)),
  };
  const resolveFilter = ({ field, operator = '==', param, value }) => [
    field,
    operator,
    param ? values[param] : value,
  ];
  const sharedFilters = [['instituteId', '==', staff.instituteId], ...filters.map(resolveFilter)];

  let filterSets = [sharedFilters];
  if (scope && !hasPermission(staff, 'accessAllBatches')) {
    filterSets = [[...sharedFilters, [scope.field, scope.operator, staff.batchIds]]];
    if (scope.alternative) filterSets.push([...sharedFilters, resolveFilter(scope.alternative)]);
  }
  return filterSets
    .flatMap(splitListFilter)
    .map((filterSet) => ({ collection, filters: filterSet, orderBy, limit: params.limit }));
}

export function restrictToChanges(subquery, revision) {
  return { ...subquery, filters: [...subquery.filters, ['revision', '>', revision]] };
}

export function matchesSubqueries(document, subqueries) {
  return subqueries.some(({ filters }) =>
    filters.every(([field, operator, value]) => PREDICATES_BY_OPERATOR[operator](document[field], value)),
  );
}

function getSortKey(value) {
  return value?.seconds === undefined ? value : value.seconds + value.nanoseconds / 1e9;
}

/** Gives `documents`, gathered from several of `subqueries`, the order and limit of one query. */
export function mergeDocuments(documents, subqueries) {
  const merged = [...indexById(documents).values()];
  const { orderBy, limit } = subqueries[0] ?? {};
  if (!orderBy) return merged;
  const [field, direction] = orderBy;
  const sign = direction === 'desc' ? -1 : 1;
  merged.sort((first, second) => sign * compareValues(getSortKey(first[field]), getSortKey(second[field])));
  return merged.slice(0, limit);
}
