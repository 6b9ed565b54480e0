import { useState } from 'react';
import { View } from 'react-native';
import * as Animatable from 'react-native-animatable';
import { MOTION } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';

function defineFade(offset) {
  return { from: { opacity: 0, translateY: offset }, to: { opacity: 1, translateY: 0 } };
}

const ANIMATIONS = { up: defineFade(MOTION.distance), down: defineFade(-MOTION.distance) };

/** Only the first few of a list, by `index`, animate. That is decided at mount, so a recycled row appears at once. */
export function FadeIn({ direction = 'up', index = 0, ...props }) {
  const [isAnimated] = useState(!useReducedMotion() && index < MOTION.animatedRowCount);
  const [delayMs] = useState(index * MOTION.staggerMs);
  if (!isAnimated) return <View {...props} />;
  return (
    <Animatable.View
      animation={ANIMATIONS[direction]}
      duration={MOTION.durationMs}
      delay={delayMs}
      useNativeDriver={MOTION.useNativeDriver}
      {...props}
    />
  );
}
