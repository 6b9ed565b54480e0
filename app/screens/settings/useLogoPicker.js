import { useAction } from '../../hooks/useAction';
import { pickLogo } from '../../services/files/pickFiles';

export function useLogoPicker(onPicked) {
  const action = useAction();
  return async () => {
    const logoUrl = await action.run(pickLogo);
    if (logoUrl) onPicked(logoUrl);
  };
}
