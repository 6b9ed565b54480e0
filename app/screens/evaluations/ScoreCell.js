import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PART_LABELS } from '@batchslate/functions/domain/scores';
import { COLORS, TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACING, TEXT_STYLES } from '../../constants/theme';
import { formatScore } from '../../utils/formatMarks';
import { BLANK_EDIT } from './sheetEntries';

const ROW_STEPS_BY_KEY = { ArrowUp: -1, ArrowDown: 1 };
const COLUMNS_BY_KEY = { ArrowLeft: 'creative', ArrowRight: 'mcq' };

function describeCell({ studentId, entry, values, isLocked }, column, { activeCell, arrivedSaveId }) {
  const isActive = activeCell?.studentId === studentId && activeCell.column === column;
  const isAbsent = values.status === 'absent';
  const showsReading = column === 'score' && (values.parts || (isAbsent && !isActive));
  const isInvalid =
    Boolean(values.error) &&
    !values.isIncomplete &&
    (column === 'score' || (values.column ?? column) === column);
  return {
    shownText: showsReading ? formatScore(values) : entry[column],
    isActive,
    isAbsent,
    isInvalid,
    isLocked,
    arrivedSaveId: isActive ? arrivedSaveId : null,
  };
}

function selectText(input, text) {
  if (Platform.OS === 'web') input.select();
  else input.setSelection(0, text.length);
}

export function ScoreCell({ store, focus, studentId, column, studentName }) {
  const { shownText, isActive, isAbsent, isInvalid, isLocked, arrivedSaveId } = useStore(
    store,
    useShallow((state) => describeCell(store.selectRow(state, studentId), column, state)),
  );
  const inputRef = useRef(null);
  const hasTypedRef = useRef(false);
  const { fontScale } = useWindowDimensions();
  useEffect(() => focus.registerInput({ studentId, column }, inputRef.current), [focus, studentId, column]);
  useEffect(() => {
    if (arrivedSaveId && inputRef.current.isFocused()) {
      selectText(inputRef.current, store.getRow(studentId).entry[column]);
    }
  }, [arrivedSaveId, store, studentId, column]);

  function handleChangeText(text) {
    hasTypedRef.current = true;
    store.editCell({ studentId, column }, text);
  }

  function handleFocus() {
    hasTypedRef.current = false;
    store.activateCell({ studentId, column });
    // selectTextOnFocus acts after a timer in a browser and at the next layout on Android. Either can
    // come after the first digit, which the second would then replace.
    if (Platform.OS !== 'ios') selectText(inputRef.current, shownText);
  }

  function handleKeyPress(event) {
    const { key } = event.nativeEvent;
    // An absence has no text in a part's cell that could be erased.
    const canClearAbsence = isAbsent && shownText === '' && !isLocked && !hasTypedRef.current;
    if (key === 'Backspace' && canClearAbsence) store.editRows([[studentId, BLANK_EDIT]]);
    else if (ROW_STEPS_BY_KEY[key]) focus.moveToRow(ROW_STEPS_BY_KEY[key]);
    else if (COLUMNS_BY_KEY[key] && column !== 'score') {
      focus.focusCell({ studentId, column: COLUMNS_BY_KEY[key] });
    } else return;
    event.preventDefault();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={`${PART_LABELS[column] ?? 'Score'} for ${studentName}`}
      aria-invalid={isInvalid}
      value={shownText}
      placeholder={{ creative: 'CQ', mcq: 'MCQ' }[column]}
      placeholderTextColor={COLORS.textMuted}
      readOnly={isLocked}
      keyboardType="decimal-pad"
      returnKeyType="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      autoComplete="off"
      selectTextOnFocus={Platform.OS === 'ios'}
      maxFontSizeMultiplier={1.4}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onKeyPress={handleKeyPress}
      onSubmitEditing={focus.moveToNextCell}
      style={[
        shownText ? TEXT_STYLES.subheading : TEXT_STYLES.detail,
        styles.cell,
        { width: (column === 'score' ? SIZE.scoreCell : SIZE.addButton) * Math.min(fontScale, 1.4) },
        isLocked && styles.locked,
        isActive && styles.active,
        isAbsent && [TEXT_STYLES.label, TONES.warning],
        isInvalid && styles.invalid,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: SIZE.touchTarget,
    padding: 0,
    // On Android, a swipe that starts on a centered one-line input does not scroll the list.
    ...Platform.select({ android: { paddingLeft: SPACING.sm }, default: { textAlign: 'center' } }),
    color: COLORS.text,
    backgroundColor: COLORS.field,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: COLORS.transparent,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  locked: { color: COLORS.textMuted, backgroundColor: COLORS.surface },
  active: { borderColor: COLORS.primary, backgroundColor: COLORS.surface },
  invalid: { ...TONES.error, borderColor: COLORS.error },
});
