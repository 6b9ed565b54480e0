import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AddButton } from './AddButton';
import { FadeIn } from './FadeIn';
import { Notice } from './Notice';
import { findUnreadyQuery, QueryState } from './QueryGate';
import { StateMessage } from './StateMessage';

// FlashList otherwise follows the first visible row, which hides new and re-sorted rows above it.
export const FIXED_SCROLL_POSITION = { disabled: true };
const NO_MATCHES = { icon: 'search-outline', message: 'Nothing matches. Try another search or filter.' };

export function getItemId(item) {
  return item.id;
}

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
      <FlashList
        data={unreadyQuery && unreadyQuery.status !== 'unavailable' ? [] : items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <FadeIn index={index} style={LIST_STYLES.cell}>
            {renderItem(item)}
          </FadeIn>
        )}
        ListHeaderComponent={listHeader || null}
        ListEmptyComponent={unreadyQuery ? <QueryState query={unreadyQuery} /> : emptyState}
        ListFooterComponent={
          <View style={[LIST_STYLES.cell, addAction && LIST_STYLES.addButtonSpace]}>{footer}</View>
        }
        contentContainerStyle={LIST_STYLES.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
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
