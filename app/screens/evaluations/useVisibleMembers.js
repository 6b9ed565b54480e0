import { useMemo, useState } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { useSearch } from '../../hooks/useSearch';

export const SORT_LABELS = { roll: 'Roll', name: 'Name', score: 'Score' };

/** Phones are left out, so that typing a roll does not match every number that contains it. */
function getSearchText({ name, roll }) {
  return `${name} ${roll}`;
}

/**
 * Searches, sorts and filters the grid. Scores are read when the view changes, not as they are
 * typed, so a row never moves or vanishes under the person's thumb.
 */
export function useVisibleMembers(store, members) {
  const [view, setView] = useState({ sortKey: 'roll', showsOnlyBlank: false, valuesById: new Map() });

  function changeView(fields) {
    const valuesById = new Map(members.map(({ id }) => [id, store.getRow(id).values]));
    setView((previous) => ({ ...previous, ...fields, valuesById }));
  }

  const arrangedMembers = useMemo(() => {
    const { sortKey, showsOnlyBlank, valuesById } = view;
    const shown = showsOnlyBlank
      ? members.filter(({ id }) => !['scored', 'absent'].includes(valuesById.get(id)?.status))
      : members;
    const getScore = ({ id }) => valuesById.get(id)?.score ?? -1;
    if (sortKey === 'score') return [...shown].sort((first, second) => getScore(second) - getScore(first));
    return sortKey === 'name' ? sortByText(shown, 'name') : shown;
  }, [members, view]);
  const search = useSearch(arrangedMembers, getSearchText);

  function showEveryone() {
    search.setSearchText('');
    if (view.showsOnlyBlank) changeView({ showsOnlyBlank: false });
  }
  return { visibleMembers: search.results, search, view, changeView, showEveryone };
}
