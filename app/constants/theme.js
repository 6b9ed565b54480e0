import { Platform, StyleSheet } from 'react-native';
import { COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 8, field: 12, card: 16, tile: 20, header: 30, round: 999 };
export const ICON_SIZE = { small: 16, medium: 22, large: 28, huge: 40 };
export const SIZE = {
  touchTarget: 44,
  field: 48,
  addButton: 56,
  numberBadge: 32,
  scoreCell: 72,
  chart: 104,
  progressBar: 6,
  dialog: 480,
  content: 760,
  drawer: 280,
  wideScreen: 900,
};
export const MOTION = {
  durationMs: 220,
  staggerMs: 25,
  animatedRowCount: 4,
  distance: 12,
  useNativeDriver: Platform.OS !== 'web',
};

export const TEXT_STYLES = StyleSheet.create({
  display: { fontSize: 32, fontWeight: '700' },
  figure: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  subheading: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '700' },
  detail: { fontSize: 14 },
  tag: { fontSize: 12, fontWeight: '700' },
  caption: { fontSize: 12 },
});

export const SHADOWS = {
  soft: { boxShadow: `0 2px 8px ${COLORS.shadow}` },
  raised: { boxShadow: `0 4px 14px ${COLORS.shadowStrong}` },
};

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.xs },
  center: { alignItems: 'center', justifyContent: 'center' },
  content: { width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  page: { padding: SPACING.lg, gap: SPACING.md },
});
