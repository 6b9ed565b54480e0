/**
 * Builds a query with the functions of `sdk`, the full or the lite one, which cannot be mixed.
 * A subquery is `{ collection, filters, orderBy?, limit? }`; see reads/resolveQuery.js.
 */
export function buildQuery(sdk, firestore, subquery) {
  const constraints = subquery.filters.map((filter) => sdk.where(...filter));
  if (subquery.orderBy) constraints.push(sdk.orderBy(...subquery.orderBy));
  if (subquery.limit) constraints.push(sdk.limit(subquery.limit));
  return sdk.query(sdk.collection(firestore, subquery.collection), ...constraints);
}
