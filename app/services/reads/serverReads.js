import { getCurrentStaff } from '../../stores/sessionStore';
import { countSubquery, fetchSubquery } from '../firebase/firestoreReads';
import { mergeDocuments, resolveQuery } from './resolveQuery';

const PAGE_SIZE = 1000;

export async function fetchDocuments(name, params = {}) {
  const subqueries = resolveQuery(getCurrentStaff(), name, params);
  const results = await Promise.all(subqueries.map((subquery) => fetchSubquery(subquery)));
  return mergeDocuments(results.flat(), subqueries);
}

export async function countDocuments(name, params = {}) {
  const counts = await Promise.all(resolveQuery(getCurrentStaff(), name, params).map(countSubquery));
  return counts.reduce((total, count) => total + count, 0);
}

/** Passes each page of an unordered query to `handlePage`, so that no result is held whole. */
export async function fetchPages(name, params, handlePage) {
  for (const subquery of resolveQuery(getCurrentStaff(), name, params)) {
    let page = [];
    do {
      page = await fetchSubquery(subquery, { size: PAGE_SIZE, afterId: page.at(-1)?.id });
      handlePage(page);
    } while (page.length === PAGE_SIZE);
  }
}
