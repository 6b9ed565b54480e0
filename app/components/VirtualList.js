import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { waitForNextFrame } from '../utils/frames';

// Each keystroke of a search renders every mounted row, so few are kept beyond the screen.
const DRAW_DISTANCE = 100;
// FlashList otherwise follows the first visible row, which hides new and re-sorted rows above it.
const FIXED_SCROLL_POSITION = { disabled: true };
// Fills the screen in two layout passes instead of two rows at a time.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

const ItemCountContext = createContext(null);

/** FlashList throws when a layout event arrives for a row that a search has just removed. */
function Cell({ index, onLayout, ...props }) {
  const itemCountRef = useContext(ItemCountContext);
  return <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout(event)} />;
}

export function getItemId(item) {
  return item.id;
}

/** A FlashList of items with an `id`, which draws its visible rows before any others. */
export function VirtualList({ drawDistance = DRAW_DISTANCE, ...props }) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    waitForNextFrame().then(() => setIsDrawn(true));
  }, []);
  const itemCountRef = useRef(0);
  itemCountRef.current = props.data.length;
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={Cell}
        keyExtractor={getItemId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        overrideProps={FIRST_RENDER_OPTIONS}
        drawDistance={isDrawn ? drawDistance : 0}
        {...props}
      />
    </ItemCountContext>
  );
}
