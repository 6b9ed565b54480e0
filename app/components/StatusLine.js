import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function StatusLine({ tone, icon, message, trailingIcon = 'chevron-forward', onPress }) {
  const { color, backgroundColor } = TONES[tone];
  const Container = onPress ? Touchable : View;
  const roleProps = onPress ? { onPress } : { role: 'status' };
  return (
    <Container
      {...roleProps}
      aria-live="polite"
      style={[LAYOUT.row, styles.line, onPress && styles.pressable, { backgroundColor }]}
    >
      <Icon name={icon} size="small" color={color} />
      <AppText variant="detail" color={color} style={LAYOUT.fill}>
        {message}
      </AppText>
      {onPress && <Icon name={trailingIcon} size="small" color={color} />}
    </Container>
  );
}

export function OfflineLine() {
  return (
    <StatusLine
      tone="warning"
      icon="cloud-offline-outline"
      message="Offline – showing saved data; changes will sync"
    />
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: RADIUS.field, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  pressable: { minHeight: SIZE.touchTarget },
});
