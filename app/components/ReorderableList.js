import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LAYOUT } from '../constants/theme';
import { useReordering } from '../hooks/useReordering';
import { AddButton } from './AddButton';
import { IconButton } from './IconButton';
import { findUnreadyQuery } from './QueryGate';
import { LIST_STYLES, RecordList } from './RecordList';
import { getItemId } from './VirtualList';

/**
 * A RecordList that `moveCommand` reorders. `renderItem(item, { dragHandle, moveActions })` gets
 * a handle to drag and the menu actions that do the same without dragging.
 */
export function ReorderableList({ documents, moveCommand, canMoveItem, renderItem, ...listProps }) {
  const { items, moveItem, disabledReason } = useReordering(documents, moveCommand);
  const { queries, addAction } = listProps;
  if (findUnreadyQuery(queries) || items.length === 0) return <RecordList {...listProps} items={[]} />;

  function renderRow({ item, drag, isActive }) {
    const index = items.findIndex(({ id }) => id === item.id);
    const canMove = canMoveItem(item) && items.length > 1;
    const moveActions = [
      canMove &&
        index > 0 && {
          label: 'Move up',
          icon: 'arrow-up',
          disabledReason,
          onPress: () => moveItem(index, index - 1),
        },
      canMove &&
        index < items.length - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          disabledReason,
          onPress: () => moveItem(index, index + 1),
        },
    ];
    const dragHandle = canMove && (
      <IconButton
        icon="reorder-two"
        label={`${isActive ? 'Dragging' : 'Drag'} ${item.title}`}
        disabled={Boolean(disabledReason)}
        onPressIn={drag}
      />
    );
    return (
      <View style={[LIST_STYLES.cell, isActive && styles.dragged]}>
        {renderItem(item, { dragHandle, moveActions })}
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={LAYOUT.fill}>
      <DraggableFlatList
        data={items}
        extraData={disabledReason}
        keyExtractor={getItemId}
        renderItem={renderRow}
        onDragEnd={({ from, to }) => moveItem(from, to)}
        activationDistance={8}
        containerStyle={LAYOUT.fill}
        contentContainerStyle={[LIST_STYLES.content, LIST_STYLES.addButtonSpace]}
      />
      {addAction && <AddButton {...addAction} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.85 } });
