import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { LAYOUT, SHADOWS, SPACING } from '../constants/theme';
import { KeyboardAvoidingView, KeyboardStickyView } from './keyboard';
import { ScreenHeader } from './ScreenHeader';
import { SyncBanner } from './SyncBanner';

/**
 * The frame of every working screen, whose `footer` stays above the keyboard. The body shrinks for
 * that, unless it `isKeyboardAware` and so makes its own room.
 */
export function Screen({
  exit,
  headerContent,
  footer,
  hidesUnsentSaves,
  isKeyboardAware = false,
  children,
  ...headerProps
}) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      enabled={!isKeyboardAware}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} exit={exit ?? (isTab ? 'menu' : 'back')}>
        {headerContent}
      </ScreenHeader>
      <View style={[LAYOUT.fill, LAYOUT.content, !footer && { paddingBottom: bottomInset }]}>
        <SyncBanner hidesUnsentSaves={hidesUnsentSaves} style={styles.banner} />
        {children}
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={isKeyboardAware}
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View style={[LAYOUT.content, styles.footerContent]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

export function ScrollBody(props) {
  return (
    <ScrollView
      contentContainerStyle={LAYOUT.page}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}

/** Holds controls, such as a SegmentedControl, that stay above a scrolling body. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm, zIndex: 1 },
  footer: { backgroundColor: COLORS.surface, ...SHADOWS.soft },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
