import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { waitForNextFrame } from '../utils/frames';

// Each keystroke of a search renders every mounted row, so few are kept beyond the screen.
const DRAW_DISTANCE = 100;
// FlashList otherwise follows the first visible row, which hides new and re-sorted rows above it.
const FIXED_SCROLL_POSITION = { disabled: true };
// Fills the screen in two layout passes instead of two rows at a time.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 12 };

export function getItemId(item) {
  return item.id;
}

/** A FlashList of items with an `id`, which draws its visible rows before any others. */
export function VirtualList({ drawDistance = DRAW_DISTANCE, ...props }) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    waitForNextFrame().then(() => setIsDrawn(true));
  }, []);
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      overrideProps={FIRST_RENDER_OPTIONS}
      drawDistance={isDrawn ? drawDistance : 0}
      {...props}
    />
  );
}
