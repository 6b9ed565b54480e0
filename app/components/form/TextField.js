import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { formatNumber } from '@batchslate/functions/domain/text';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE, SPACING, TEXT_STYLES } from '../../constants/theme';
import { Icon } from '../Icon';
import { Field, getInputBoxStyle } from './Field';

export function TextBox({ label, value, onChange, error, icon, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[LAYOUT.row, getInputBoxStyle(error), isFocused && !error && styles.focused, style]}>
      {icon && <Icon name={icon} color={COLORS.primary} />}
      <TextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={COLORS.textMuted}
        style={[TEXT_STYLES.body, styles.input, inputProps.multiline && styles.multiline]}
      />
    </View>
  );
}

/** `countLimit` shows a character counter. It does not truncate, so pasted text is never lost. */
export function TextField({ label, accessibleLabel = label, hint, countLimit, ...boxProps }) {
  const counter = countLimit && `${formatNumber(boxProps.value.length)} / ${formatNumber(countLimit)}`;
  return (
    <Field label={label} hint={hint ?? counter} error={boxProps.error}>
      <TextBox label={accessibleLabel} {...boxProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: COLORS.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: 0,
    color: COLORS.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: SIZE.field * 2,
    maxHeight: SIZE.field * 4,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
