import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { InverseText } from '../components/AppText';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { COLORS, GRADIENTS } from '../constants/colors';
import { LAYOUT, MOTION, RADIUS, SHADOWS, SIZE, SPACING } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { MODULES } from './modules';

const SPRING = { speed: 40, bounciness: 14, useNativeDriver: MOTION.useNativeDriver };

function TabButton({ module: { label, icon }, isActive, onPress }) {
  const targetScale = !useReducedMotion() && isActive ? 1.1 : 1;
  const [scale] = useState(() => new Animated.Value(targetScale));
  useEffect(() => Animated.spring(scale, { ...SPRING, toValue: targetScale }).start(), [scale, targetScale]);
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <Animated.View
        style={[LAYOUT.center, styles.icon, isActive && styles.activeIcon, { transform: [{ scale }] }]}
      >
        <Icon name={icon} color={isActive ? COLORS.primary : COLORS.textInverse} />
      </Animated.View>
      <InverseText variant={isActive ? 'tag' : 'caption'} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </InverseText>
    </Touchable>
  );
}

/** The bar takes its own space under the screen, on that screen's background, so it covers nothing. */
export function FloatingTabBar({ state, navigation, insets }) {
  const activeName = state.routes[state.index].name;
  const backgroundColor = activeName === 'Home' ? GRADIENTS.landing[1] : COLORS.background;
  return (
    <View style={{ backgroundColor, paddingBottom: Math.max(insets.bottom, SPACING.md) }}>
      <View style={[LAYOUT.content, styles.frame]}>
        <Gradient name="violet" role="tablist" style={styles.bar}>
          {state.routes.map(({ name }) => (
            <TabButton
              key={name}
              module={MODULES.find(({ route }) => route === name)}
              isActive={name === activeName}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Gradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg },
  bar: { flexDirection: 'row', borderRadius: RADIUS.tile, ...SHADOWS.raised },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  icon: {
    width: SIZE.touchTarget,
    height: SIZE.numberBadge,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.translucentLight,
  },
  activeIcon: { backgroundColor: COLORS.surface },
});
