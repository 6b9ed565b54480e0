import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { Touchable } from './Touchable';

/** A white card, which is a button when it has `onPress`. */
export function Panel({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: COLORS.surface,
    borderRadius: RADIUS.card,
    padding: SPACING.md,
    gap: SPACING.sm,
    ...SHADOWS.soft,
  },
});
