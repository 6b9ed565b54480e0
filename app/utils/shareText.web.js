import { setStringAsync } from 'expo-clipboard';
import { showSuccessToast } from './toasts';

/** Many desktop browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message) {
  await setStringAsync(message);
  showSuccessToast('Copied, ready to paste');
}
