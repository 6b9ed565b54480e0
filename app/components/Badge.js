import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../constants/theme';
import { getColorStyle } from '../utils/colorStyles';
import { AppText } from './AppText';

export const WAITING_BADGE = { label: 'Waiting to sync', tone: 'warning' };
export const REJECTED_BADGE = { label: 'Not stored', tone: 'error' };

export function Badge({ label, tone = 'neutral' }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.badge, getColorStyle('backgroundColor', backgroundColor)]}>
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** Shows the truthy entries of `badges`. */
export function BadgeRow({ badges, style }) {
  const shownBadges = badges.filter(Boolean);
  if (shownBadges.length === 0) return null;
  return (
    <View style={[LAYOUT.wrap, style]}>
      {shownBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

/** A roll or a rank. */
export function NumberBadge({ value, tone = 'info' }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[LAYOUT.center, styles.number, getColorStyle('backgroundColor', backgroundColor)]}>
      <AppText variant="label" color={color} isCentered style={styles.numberText}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  number: {
    minWidth: SIZE.numberBadge,
    minHeight: SIZE.numberBadge,
    borderRadius: RADIUS.small,
    padding: SPACING.xs,
  },
  numberText: { maxWidth: SIZE.numberBadge * 2 },
});
