import { useState } from 'react';
import { Animated } from 'react-native';
import { MOTION } from '../constants/theme';

function createPinnedColumn() {
  const scrollX = new Animated.Value(0);
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: MOTION.useNativeDriver,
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
