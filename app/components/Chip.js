import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const UNSELECTED_TONE = { color: COLORS.text, backgroundColor: COLORS.surface };

/** With `isSelected` set the chip is a checkbox (or the given `role`); without it, a button. */
export function Chip({
  label,
  accessibleLabel = label,
  icon,
  isSelected,
  role = 'checkbox',
  onPress,
  style,
}) {
  const isToggle = isSelected !== undefined;
  const toggleTone = isSelected ? TONES.selected : UNSELECTED_TONE;
  const { color, backgroundColor } = isToggle ? toggleTone : TONES.info;
  return (
    <Touchable
      role={isToggle ? role : 'button'}
      aria-checked={isSelected}
      label={accessibleLabel}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor, borderColor: isSelected === false ? COLORS.border : backgroundColor },
        style,
      ]}
    >
      <AppText variant="label" color={color} style={LAYOUT.shrink}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size="small" color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: SIZE.touchTarget / 2,
    borderWidth: 1,
  },
});
