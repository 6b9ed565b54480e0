import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: COLORS.textInverse, backgroundColor: COLORS.primary },
  secondary: TONES.info,
  destructive: { color: COLORS.textInverse, backgroundColor: COLORS.error },
  plain: { color: COLORS.primaryDark, backgroundColor: COLORS.surface },
};

/** A `disabledReason` disables the button and is shown under its label. */
export function LabelButton({
  label,
  accessibleLabel = label,
  icon,
  variant = 'primary',
  disabledReason,
  isBusy = false,
  style,
  ...props
}) {
  const { color, backgroundColor } = disabledReason ? TONES.neutral : VARIANTS[variant];
  return (
    <Touchable
      {...props}
      label={accessibleLabel}
      accessibilityHint={disabledReason || undefined}
      aria-busy={isBusy}
      disabled={Boolean(disabledReason) || isBusy}
      style={[LAYOUT.row, styles.button, { backgroundColor }, style]}
    >
      {variant === 'primary' && !disabledReason && <Gradient name="violet" style={StyleSheet.absoluteFill} />}
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <View style={LAYOUT.shrink}>
        <AppText variant="strong" color={color} isCentered>
          {label}
        </AppText>
        {Boolean(disabledReason) && (
          <AppText variant="caption" color={color} isCentered>
            {disabledReason}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.field,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
});
