import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE } from '../constants/theme';
import { AppText } from './AppText';

/** A bar filled to `value` of `total`, with `label` stating the same in words. */
export function Meter({ value, total, label, color = COLORS.primary, isInverse }) {
  const width = `${total > 0 ? Math.min(100, (value / total) * 100) : 0}%`;
  return (
    <View style={LAYOUT.row}>
      <View style={[styles.track, isInverse && styles.inverseTrack]}>
        <View style={[styles.bar, { width, backgroundColor: isInverse ? COLORS.highlight : color }]} />
      </View>
      <AppText variant="detail" color={isInverse ? COLORS.textInverse : COLORS.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADIUS.round, backgroundColor: COLORS.border },
  inverseTrack: { backgroundColor: COLORS.translucentLight },
  bar: { height: SIZE.progressBar, borderRadius: RADIUS.round },
});
