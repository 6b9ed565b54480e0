import { getCurrentStaff } from '../../stores/sessionStore';
import { fetchPage } from '../firebase/firestorePages';
import { countSubquery, fetchSubquery } from '../firebase/firestoreReads';
import { mergeDocuments, resolveQuery } from './resolveQuery';

// Pages double, so that progress shows early and a long table still takes few round trips.
const FIRST_PAGE_SIZE = 500;
const MAX_PAGE_SIZE = 4000;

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
    let page = { lastId: null, hasMore: true };
    for (let size = FIRST_PAGE_SIZE; page.hasMore; size = Math.min(size * 2, MAX_PAGE_SIZE)) {
      page = await fetchPage(subquery, { size, afterId: page.lastId });
      handlePage(page.documents);
    }
  }
}
