import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../constants/theme';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { InverseText } from './AppText';
import { FadeIn } from './FadeIn';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

function getTitleVariant(title) {
  if (title.length <= 16) return 'title';
  return title.length <= 24 ? 'heading' : 'strong';
}

export function DrawerButton() {
  const navigation = useNavigation();
  if (useIsWideScreen()) return null;
  return (
    <IconButton
      variant="translucent"
      icon="menu"
      label="Open menu"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function HeaderButton(props) {
  return <IconButton variant="translucent" {...props} />;
}

/** `exit` is "menu", "back" or "close". `isCompact` shortens long titles, to leave room above the keyboard. */
export function ScreenHeader({ title, subtitle, exit, onExit, isCompact, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const textProps = { maxFontSizeMultiplier: 1.4, numberOfLines: isCompact ? 1 : undefined };
  return (
    <Gradient name="header" style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}>
      <FadeIn direction="down" style={[LAYOUT.content, styles.content]}>
        <View style={[LAYOUT.row, styles.titleRow]}>
          {exit === 'menu' ? (
            <DrawerButton />
          ) : (
            <HeaderButton {...EXIT_BUTTONS[exit]} onPress={onExit ?? (() => navigation.goBack())} />
          )}
          <View style={[LAYOUT.fill, styles.titles]}>
            <InverseText role="heading" variant={getTitleVariant(title)} {...textProps}>
              {title}
            </InverseText>
            {Boolean(subtitle) && (
              <InverseText variant="detail" {...textProps}>
                {subtitle}
              </InverseText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </FadeIn>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  titleRow: { minHeight: SIZE.touchTarget },
  titles: { paddingLeft: SPACING.xs },
});
