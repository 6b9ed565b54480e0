import Toast from 'react-native-toast-message';
import { announceText } from './announceText';

const WAIT_NOTICE_DELAY_MS = 1000;

function showToast(message, options) {
  Toast.show({ ...options, text1: message });
  announceText(message);
}

export function showSuccessToast(message) {
  showToast(message, { type: 'success', visibilityTime: 2500 });
}

export function showErrorToast(message) {
  showToast(message, { type: 'error', visibilityTime: 7000 });
}

/** Resolves as `request` does, and says that the app is waiting if that takes long. */
export async function showWaitFor(request) {
  let isShown = false;
  const timer = setTimeout(() => {
    isShown = true;
    showToast('Waiting for the server…', { type: 'info', autoHide: false });
  }, WAIT_NOTICE_DELAY_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timer);
    if (isShown) Toast.hide();
  }
}
