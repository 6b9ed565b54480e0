import { useMemo, useState } from 'react';
import { createSearch } from '../utils/search';

/** Filters `items` by typed text. `getSearchText` must be a stable function. */
export function useSearch(items, getSearchText) {
  const [searchText, setSearchText] = useState('');
  const search = useMemo(() => createSearch(items, getSearchText), [items, getSearchText]);
  const results = useMemo(() => search(searchText), [search, searchText]);
  return { searchText, setSearchText, results };
}
