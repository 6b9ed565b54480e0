import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from './keyboard';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SHADOWS, SIZE, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { LabelButton } from './LabelButton';

/**
 * Shown while mounted. It has no native animation, because iOS cannot present a modal while
 * another is still being dismissed. With `hasOwnScroll`, `children` bring their own list.
 * `action` holds the props of the main LabelButton.
 */
export function Dialog({ title, action, closeLabel = 'Cancel', hasOwnScroll, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[LAYOUT.fill, LAYOUT.center, styles.frame]}>
          <View style={styles.dialog}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {hasOwnScroll ? (
              children
            ) : (
              <ScrollView contentContainerStyle={LAYOUT.stack} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            )}
            <ButtonRow>
              <LabelButton variant="secondary" label={closeLabel} onPress={onClose} />
              {action && <LabelButton {...action} />}
            </ButtonRow>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  frame: { padding: SPACING.lg, pointerEvents: 'box-none' },
  dialog: {
    width: '100%',
    maxWidth: SIZE.dialog,
    maxHeight: '88%',
    backgroundColor: COLORS.surface,
    borderRadius: RADIUS.tile,
    padding: SPACING.lg,
    gap: SPACING.md,
    ...SHADOWS.raised,
  },
});
