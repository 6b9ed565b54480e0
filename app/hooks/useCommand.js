import { runCommand } from '../services/saves/runCommand';
import { requestConfirmation } from '../stores/confirmationStore';
import { showSuccessToast, showWaitFor } from '../utils/toasts';
import { useAction } from './useAction';
import { useOfflineReason } from './useSession';

/** Binds a command that needs the server. `run` resolves to true once it has succeeded. */
export function useCommand(name) {
  const action = useAction();
  const disabledReason = useOfflineReason();

  async function run(input, { confirmation, successMessage, obsoleteFileKeys } = {}) {
    if (confirmation && !(await requestConfirmation(confirmation))) return false;
    const result = await action.run(() => showWaitFor(runCommand(name, input, { obsoleteFileKeys })));
    if (result && successMessage) showSuccessToast(successMessage);
    return Boolean(result);
  }
  return { run, isRunning: action.isRunning, disabledReason };
}
