import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SHADOWS, SIZE, SPACING } from '../constants/theme';
import { Notice } from './Notice';

function renderToast({ type, text1, isVisible }) {
  return (
    isVisible && (
      <Notice tone={type} title={text1} style={[styles.toast, type !== 'error' && styles.narrow]} />
    )
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.lg} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: SIZE.dialog, ...SHADOWS.raised },
  // Leaves the header's buttons uncovered.
  narrow: { width: '62%' },
});
