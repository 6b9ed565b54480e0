import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_LIMITS } from '@batchslate/functions/domain/limits';
import { normalizeDigits } from '@batchslate/functions/domain/text';
import { InverseText } from '../../components/AppText';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SIZE } from '../../constants/theme';

const { codeLength } = SIGN_IN_LIMITS;

/** One transparent input lies over the boxes, so that paste and autofill work as usual. */
export function CodeInput({ value, onChange, onComplete }) {
  function handleChange(text) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, codeLength);
    onChange(digits);
    if (digits.length === codeLength && digits !== value) onComplete(digits);
  }

  return (
    <View>
      <View aria-hidden style={LAYOUT.row}>
        {Array.from({ length: codeLength }, (_, index) => (
          <View key={index} style={[LAYOUT.center, styles.box, index === value.length && styles.activeBox]}>
            <InverseText variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </InverseText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={handleChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: SIZE.addButton,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: COLORS.translucentBorder,
    backgroundColor: COLORS.translucentFaint,
  },
  activeBox: { borderColor: COLORS.highlight },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: COLORS.transparent },
});
