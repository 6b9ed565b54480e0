import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SPACING } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { SelectField } from './form/SelectField';
import { LabelButton } from './LabelButton';
import { HeaderButton } from './ScreenHeader';
import { SearchField } from './SearchField';

// A filter is `{ key, label, options }`, and `values` maps each key to a chosen value or null.

const ANY_OPTION = { value: null, label: 'Any' };

// The library's own background and handle announce themselves as sliders without a value.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

function FilterSheet({ filters, values, onChange, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Filters"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[LAYOUT.content, LAYOUT.page, { paddingBottom: insets.bottom + SPACING.lg }]}>
              <AppText role="heading" variant="heading">
                Filters
              </AppText>
              {filters.map(({ key, label, options }) => (
                <SelectField
                  key={key}
                  label={label}
                  options={[ANY_OPTION, ...options]}
                  value={values[key] ?? null}
                  onChange={(value) => onChange({ ...values, [key]: value })}
                />
              ))}
              <ButtonRow>
                <LabelButton variant="secondary" label="Clear all" onPress={() => onChange({})} />
                <LabelButton label="Show results" onPress={onClose} />
              </ButtonRow>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

export function FilterButton(props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon="options-outline" label="Filters" onPress={() => setIsOpen(true)} />
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SearchAndFilterBar({ search, placeholder, ...filterProps }) {
  return (
    <View style={LAYOUT.row}>
      <SearchField search={search} placeholder={placeholder} style={LAYOUT.fill} />
      <FilterButton {...filterProps} />
    </View>
  );
}

export function FilterChips({ filters, values, onChange, summary }) {
  return (
    <View style={LAYOUT.wrap}>
      {filters
        .filter(({ key }) => values[key])
        .map(({ key, label: filterLabel, options }) => {
          const label = options.find(({ value }) => value === values[key])?.label ?? filterLabel;
          return (
            <Chip
              key={key}
              label={label}
              accessibleLabel={`Remove filter ${label}`}
              icon="close"
              onPress={() => onChange({ ...values, [key]: null })}
            />
          );
        })}
      {Boolean(summary) && <MutedText>{summary}</MutedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  background: {
    backgroundColor: COLORS.surface,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  handle: {
    alignSelf: 'center',
    width: SPACING.xxl,
    height: SPACING.xs,
    marginTop: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.borderStrong,
  },
});
