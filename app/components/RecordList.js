import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AddButton } from './AddButton';
import { FadeIn } from './FadeIn';
import { Notice } from './Notice';
import { findUnreadyQuery, QueryState } from './QueryGate';
import { StateMessage } from './StateMessage';
import { VirtualList } from './VirtualList';

const OPENING_PERIOD_MS = 500;
const NO_MATCHES = { icon: 'search-outline', message: 'Nothing matches. Try another search or filter.' };

/**
 * The one way to list records, with its loading, error, offline and empty states.
 * `empty` is `{ icon, message }`, and `addAction` is `{ label, onPress }` or falsy.
 */
export function RecordList({
  queries,
  items,
  renderItem,
  header,
  footer,
  empty,
  isFiltered,
  addAction,
  onEndReached,
}) {
  // Rows fade in when the screen opens, not when a search or a filter brings them back.
  const [openedAt] = useState(Date.now);
  const renderCell = useCallback(
    ({ item, index }) => (
      <FadeIn index={Date.now() - openedAt < OPENING_PERIOD_MS ? index : Infinity} style={LIST_STYLES.cell}>
        {renderItem(item)}
      </FadeIn>
    ),
    [openedAt, renderItem],
  );
  const unreadyQuery = findUnreadyQuery(queries);
  const isIncomplete = queries.some(
    (query) => query.isPartial || (query.status === 'unavailable' && items.length > 0),
  );
  const listHeader = (header || isIncomplete) && (
    <View style={[LAYOUT.stack, LIST_STYLES.cell]}>
      {header}
      {isIncomplete && <Notice title="Only part of this list is saved on this phone" />}
    </View>
  );
  const emptyState = isFiltered ? (
    <StateMessage {...NO_MATCHES} />
  ) : (
    <StateMessage {...empty} action={addAction && { ...addAction, icon: 'add' }} />
  );
  const isEmpty = items.length === 0 && !unreadyQuery && !isFiltered;

  return (
    <View style={LAYOUT.fill}>
      <VirtualList
        data={unreadyQuery && unreadyQuery.status !== 'unavailable' ? [] : items}
        renderItem={renderCell}
        ListHeaderComponent={listHeader || null}
        ListEmptyComponent={unreadyQuery ? <QueryState query={unreadyQuery} /> : emptyState}
        ListFooterComponent={
          <View style={[LIST_STYLES.cell, addAction && LIST_STYLES.addButtonSpace]}>{footer}</View>
        }
        contentContainerStyle={LIST_STYLES.content}
        onEndReached={onEndReached}
        tabIndex={0}
      />
      {addAction && !isEmpty && <AddButton {...addAction} />}
    </View>
  );
}

export const LIST_STYLES = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  addButtonSpace: { paddingBottom: SIZE.addButton + SPACING.xl },
});
