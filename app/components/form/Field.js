import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../../constants/theme';
import { AppText, MutedText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="detail" color={COLORS.error}>
      {error}
    </AppText>
  );
}

/** A label above the control, and its hint and error below. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={LAYOUT.tightStack}>
      <AppText variant="label">{label}</AppText>
      {children}
      {Boolean(hint) && <MutedText variant="caption">{hint}</MutedText>}
      <FieldError error={error} />
    </View>
  );
}

export function getInputBoxStyle(error) {
  return [styles.box, Boolean(error) && styles.invalid];
}

/** An input box that opens a picker. */
export function PickerBox({ label, text, placeholder = 'Choose', icon, error, onPress }) {
  return (
    <Touchable
      label={`${label}: ${text || placeholder}`}
      onPress={onPress}
      style={[LAYOUT.row, getInputBoxStyle(error)]}
    >
      {icon && <Icon name={icon} color={COLORS.primary} />}
      <AppText color={text ? COLORS.text : COLORS.textMuted} style={styles.pickerText}>
        {text || placeholder}
      </AppText>
      {!icon && <Icon name="chevron-down" size="small" />}
    </Touchable>
  );
}

/** Two fields side by side, which stack when the screen is narrow. */
export function FieldPair({ children: [first, second] }) {
  return (
    <View style={styles.pair}>
      <View style={styles.pairCell}>{first}</View>
      <View style={styles.pairCell}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.field,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.field,
  },
  invalid: { borderColor: COLORS.error, backgroundColor: COLORS.errorSoft },
  pickerText: { flex: 1, paddingVertical: SPACING.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  pairCell: { flexGrow: 1, flexBasis: SIZE.field * 3 },
});
