import { useEffect, useMemo, useState } from 'react';
import { waitForNextFrame } from '../utils/frames';
import { createSearchIndex } from '../utils/search';

/** Filters `items` by typed text. `getSearchText` must be a stable function. */
export function useSearch(items, getSearchText) {
  const [searchText, setSearchText] = useState('');
  const index = useMemo(() => createSearchIndex(items, getSearchText), [items, getSearchText]);
  const results = useMemo(() => index.findMatches(searchText), [index, searchText]);
  // Built once the list is drawn, so that neither opening it nor the first keystroke waits.
  useEffect(() => {
    waitForNextFrame().then(index.buildKeys);
  }, [index]);
  return { searchText, setSearchText, results };
}
