import * as Animatable from 'react-native-animatable';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from '../constants/theme';

function defineFade(offset) {
  return { from: { opacity: 0, translateY: offset }, to: { opacity: 1, translateY: 0 } };
}

const ANIMATIONS = { up: defineFade(MOTION.distance), down: defineFade(-MOTION.distance) };

export function FadeIn({ direction = 'up', index = 0, ...props }) {
  if (useReducedMotion()) return <View {...props} />;
  return (
    <Animatable.View
      animation={ANIMATIONS[direction]}
      duration={MOTION.durationMs}
      delay={index * MOTION.staggerMs}
      useNativeDriver={Platform.OS !== 'web'}
      {...props}
    />
  );
}
