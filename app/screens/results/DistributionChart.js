import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';

export function DistributionChart({ buckets }) {
  const highestCount = Math.max(1, ...buckets.map(({ count }) => count));
  const description = buckets.map(({ label, count }) => `${label}: ${count}`).join(', ');
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {buckets.map(({ label, count }) => (
        <View key={label} style={styles.bucket}>
          <AppText variant="tag" isCentered>
            {count}
          </AppText>
          <Gradient
            name="header"
            style={[styles.bar, { height: Math.max(1, (count / highestCount) * SIZE.chart) }]}
          />
          <AppText variant="caption" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  bucket: { flex: 1, gap: SPACING.xs },
  bar: {
    marginHorizontal: SPACING.xs,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
});
