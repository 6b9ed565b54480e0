import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, SPACING } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { Panel } from './Panel';

/** `stats` maps each label to its value; a null value shows as a dash. */
export function StatTiles({ stats }) {
  return (
    <View style={LAYOUT.wrap}>
      {Object.entries(stats).map(([label, value]) => (
        <Panel
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'none'}`}
          style={styles.tile}
        >
          <AppText variant="heading" color={COLORS.primary}>
            {value ?? '–'}
          </AppText>
          <MutedText variant="caption">{label}</MutedText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
