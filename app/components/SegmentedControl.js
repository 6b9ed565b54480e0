import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SHADOWS, SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `labels` maps each value to its label. It is a tab list, or a radio group with `isInput`. */
export function SegmentedControl({ label, labels, value, onChange, isInput }) {
  return (
    <View role={isInput ? 'radiogroup' : 'tablist'} aria-label={label} style={styles.track}>
      {Object.entries(labels).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        const roleProps = isInput
          ? { role: 'radio', 'aria-checked': isSelected }
          : { role: 'tab', 'aria-selected': isSelected };
        return (
          <Touchable
            key={optionValue}
            {...roleProps}
            onPress={() => onChange(optionValue)}
            style={[LAYOUT.center, styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? COLORS.textInverse : COLORS.primaryDark}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: COLORS.surface,
    borderRadius: RADIUS.header,
    padding: SPACING.xs / 2,
    ...SHADOWS.soft,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.header,
  },
  selected: { backgroundColor: COLORS.primary },
});
