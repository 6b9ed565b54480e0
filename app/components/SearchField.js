import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING, TEXT_STYLES } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** `search` is the result of useSearch. */
export function SearchField({ search, placeholder, style, ...inputProps }) {
  const { searchText, setSearchText } = search;
  return (
    <View style={[LAYOUT.row, styles.box, style]}>
      <Icon name="search" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textMuted}
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[TEXT_STYLES.body, styles.input]}
      />
      {searchText !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => setSearchText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    color: COLORS.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
