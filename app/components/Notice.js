import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS_BY_TONE = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export function Notice({ tone = 'warning', title, lines = [], children, style }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      <View style={LAYOUT.row}>
        <Icon name={ICONS_BY_TONE[tone]} color={color} />
        <AppText variant="label" color={color} style={LAYOUT.fill}>
          {title}
        </AppText>
      </View>
      {lines.map((line, index) => (
        <AppText key={index} variant="detail" color={color}>
          {line}
        </AppText>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACING.md, gap: SPACING.sm },
});
