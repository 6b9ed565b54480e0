import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { MutedText } from './AppText';
import { Icon } from './Icon';
import { LabelButton } from './LabelButton';

/** An empty, error or no-permission state. `action` holds the props of its LabelButton. */
export function StateMessage({ icon, message, action }) {
  return (
    <View style={[LAYOUT.center, styles.container]}>
      <View style={styles.icon}>
        <Icon name={icon} size="huge" color={COLORS.primary} />
      </View>
      <MutedText variant="body" isCentered>
        {message}
      </MutedText>
      {action && <LabelButton {...action} />}
    </View>
  );
}

export function LoadingState() {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={COLORS.primary} style={styles.container} />
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.xxl, gap: SPACING.lg },
  icon: { padding: SPACING.lg, borderRadius: RADIUS.round, backgroundColor: COLORS.primarySoft },
});
