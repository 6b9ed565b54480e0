import { openUrl } from '../services/files/localFiles';
import { showErrorToast } from '../utils/toasts';
import { useAction } from './useAction';

export function useOpenUrl() {
  const action = useAction();
  return (url) =>
    action.run(() => openUrl(url).catch(() => showErrorToast('No app on this phone can open this')));
}
