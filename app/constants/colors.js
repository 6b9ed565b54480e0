export const COLORS = {
  primary: '#7C3AED',
  primaryDark: '#5B21B6',
  primarySoft: '#EDE9FE',
  cyan: '#0E7490',
  selection: '#F59E0B',
  highlight: '#FCD34D',

  text: '#2E2E2E',
  textMuted: '#666666',
  textInverse: '#FFFFFF',

  background: '#FAFAFA',
  surface: '#FFFFFF',
  field: '#F3F3F5',
  border: '#E0E0E4',
  borderStrong: '#8A8A92',

  error: '#B91C1C',
  errorSoft: '#FEF2F2',
  warning: '#78350F',
  warningSoft: '#FEF3C7',
  success: '#065F46',
  successSoft: '#D1FAE5',

  transparent: 'transparent',
  translucentLight: 'rgba(255, 255, 255, 0.18)',
  translucentFaint: 'rgba(255, 255, 255, 0.07)',
  translucentBorder: 'rgba(255, 255, 255, 0.55)',
  translucentDark: 'rgba(0, 0, 0, 0.22)',
  backdrop: 'rgba(20, 12, 40, 0.55)',
  shadow: 'rgba(30, 20, 60, 0.1)',
  shadowStrong: 'rgba(30, 20, 60, 0.28)',
};

// White text has at least 4.5:1 contrast on both ends of each gradient.
export const GRADIENTS = {
  violet: ['#7C3AED', '#5B21B6'],
  cyan: ['#0E7490', '#155E75'],
  amber: ['#B45309', '#92400E'],
  emerald: ['#047857', '#065F46'],
  indigo: ['#4F46E5', '#1D4ED8'],
  rose: ['#BE185D', '#9D174D'],
  header: ['#7C3AED', '#0E7490'],
  landing: ['#047857', '#064E3B'],
};

/** Foreground and background pairs for badges and notices. */
export const TONES = {
  neutral: { color: COLORS.textMuted, backgroundColor: COLORS.field },
  info: { color: COLORS.primaryDark, backgroundColor: COLORS.primarySoft },
  success: { color: COLORS.success, backgroundColor: COLORS.successSoft },
  warning: { color: COLORS.warning, backgroundColor: COLORS.warningSoft },
  error: { color: COLORS.error, backgroundColor: COLORS.errorSoft },
  selected: { color: COLORS.text, backgroundColor: COLORS.selection },
};
