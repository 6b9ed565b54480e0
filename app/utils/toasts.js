import Toast from 'react-native-toast-message';

const WAIT_NOTICE_DELAY_MS = 1000;

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: 7000 });
}

/** Resolves as `request` does, and says that the app is waiting if that takes long. */
export async function showWaitFor(request) {
  let isShown = false;
  const timer = setTimeout(() => {
    isShown = true;
    Toast.show({ type: 'info', text1: 'Waiting for the server…', autoHide: false });
  }, WAIT_NOTICE_DELAY_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timer);
    if (isShown) Toast.hide();
  }
}
