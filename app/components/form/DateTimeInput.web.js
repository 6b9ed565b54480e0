import { useState } from 'react';
import { View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { SIZE, TEXT_STYLES } from '../../constants/theme';
import { getInputBoxStyle } from './Field';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: SIZE.touchTarget,
  padding: 0,
  border: 0,
  outline: 0,
  background: COLORS.transparent,
  color: COLORS.text,
  fontFamily: 'Roboto, system-ui',
  fontSize: TEXT_STYLES.body.fontSize,
};
const DATE_RANGE = { min: '2000-01-01', max: '2999-12-31' };

export function DateTimeInput({ mode, label, value, onChange, error }) {
  // A half-typed value stays in the input; the form only ever holds a complete one.
  const [incompleteText, setIncompleteText] = useState(null);

  function handleChange({ target }) {
    setIncompleteText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <View style={getInputBoxStyle(error)}>
      <input
        type={mode}
        {...(mode === 'date' && DATE_RANGE)}
        required
        aria-label={label}
        value={incompleteText ?? value}
        onChange={handleChange}
        onBlur={() => setIncompleteText(null)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
