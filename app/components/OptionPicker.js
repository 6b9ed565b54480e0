import { FlatList, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { useSearch } from '../hooks/useSearch';
import { AppText, MutedText } from './AppText';
import { Badge } from './Badge';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const SEARCH_THRESHOLD = 8;
const ICONS_BY_ROLE = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

function getOptionLabel(option) {
  return option.label;
}

/** An option is `{ value, label, detail?, badge?, disabledReason? }`. */
export function OptionRow({ option: { label, detail, badge, disabledReason }, role, isSelected, onPress }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={[LAYOUT.row, styles.row]}
    >
      <Icon
        name={ICONS_BY_ROLE[role][Number(isSelected)]}
        color={isSelected ? COLORS.primary : COLORS.borderStrong}
      />
      <View style={LAYOUT.fill}>
        <AppText color={disabledReason ? COLORS.textMuted : COLORS.text}>{label}</AppText>
        {Boolean(disabledReason || detail) && <MutedText>{disabledReason || detail}</MutedText>}
      </View>
      {badge && <Badge {...badge} />}
    </Touchable>
  );
}

/** Chooses among `options`. It closes after a choice unless `isMultiple`. */
export function OptionPicker({
  title,
  options,
  selectedValues = [],
  isMultiple,
  isSearchable = options.length > SEARCH_THRESHOLD,
  action,
  onPressOption,
  onClose,
}) {
  const search = useSearch(options, getOptionLabel);

  function chooseOption(value) {
    if (!isMultiple) onClose();
    onPressOption(value);
  }
  function runAction() {
    onClose();
    action.onPress();
  }

  return (
    <Dialog
      title={title}
      hasOwnScroll
      closeLabel={isMultiple ? 'Done' : 'Cancel'}
      action={action && { ...action, onPress: runAction }}
      onClose={onClose}
    >
      {isSearchable && <SearchField search={search} placeholder="Name" />}
      <FlatList
        data={search.results}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <MutedText>
            {options.length === 0 ? 'There is nothing to choose yet.' : 'Nothing matches.'}
          </MutedText>
        }
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => chooseOption(item.value)}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.field, paddingVertical: SPACING.xs, gap: SPACING.md },
});
