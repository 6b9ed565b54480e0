import { useState } from 'react';
import { Animated, Platform } from 'react-native';

function createPinnedColumn() {
  const scrollX = new Animated.Value(0);
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: Platform.OS !== 'web',
  });
  return {
    scrollProps: { horizontal: true, bounces: false, scrollEventThrottle: 1, tabIndex: 0, onScroll },
    pinnedStyle: { zIndex: 1, transform: [{ translateX: scrollX }] },
  };
}

/** Spread `scrollProps` on an Animated.ScrollView; an Animated.View with `pinnedStyle` then stays in place. */
export function usePinnedColumn() {
  const [pinnedColumn] = useState(createPinnedColumn);
  return pinnedColumn;
}
