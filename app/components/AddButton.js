import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SHADOWS, SIZE, SPACING } from '../constants/theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function AddButton({ label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Gradient name="violet" style={[LAYOUT.center, styles.circle]}>
        <Icon name="add" size="large" color={COLORS.textInverse} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.round,
    ...SHADOWS.raised,
  },
  circle: { width: SIZE.addButton, height: SIZE.addButton, borderRadius: RADIUS.round },
});
