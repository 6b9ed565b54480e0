import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldError } from './Field';

/** The whole row toggles, which gives a larger target than the platform's switch has. */
export function SwitchField({ label, accessibleLabel = label, value, onChange, error, disabled }) {
  return (
    <View>
      <Touchable
        role="switch"
        label={accessibleLabel}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[LAYOUT.row, styles.row]}
      >
        <AppText color={disabled ? COLORS.textMuted : COLORS.text} style={LAYOUT.fill}>
          {label}
        </AppText>
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget },
  track: {
    width: SIZE.field,
    padding: SPACING.xs / 2,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.borderStrong,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: COLORS.primary },
  thumb: {
    width: SPACING.xl,
    height: SPACING.xl,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.surface,
  },
});
