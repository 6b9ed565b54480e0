import { getClashKey } from '@batchslate/functions/domain/schedule';
import { useAction } from '../../hooks/useAction';
import { useDocumentsById } from '../../hooks/useLookups';
import { runCommand } from '../../services/saves/runCommand';
import { requestConfirmation } from '../../stores/confirmationStore';
import { formatClash } from '../../utils/formatSchedule';
import { showSuccessToast, showWaitFor } from '../../utils/toasts';

/**
 * Returns a function that asks about `clashes` and then calls `save({ confirmedClashKeys })`.
 * It asks again if the server finds others, and resolves to null if the person declines.
 */
export function useClashConfirmation() {
  const staffById = useDocumentsById('staff');

  return async function saveConfirmingClashes(clashes, save) {
    const message = clashes.map((clash) => formatClash(clash, staffById)).join('\n\n');
    const confirmation = {
      title: 'Save with a clash?',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    };
    if (clashes.length > 0 && !(await requestConfirmation(confirmation))) return null;
    try {
      return await save({ confirmedClashKeys: clashes.map(getClashKey) });
    } catch (error) {
      if (error.code !== 'clash') throw error;
      return saveConfirmingClashes(error.details.clashes, save);
    }
  };
}

/** Like useCommand, for a command that can cause `clashes`. */
export function useScheduleCommand(name) {
  const action = useAction();
  const saveConfirmingClashes = useClashConfirmation();

  async function run(input, { clashes, successMessage }) {
    const result = await action.run(() =>
      saveConfirmingClashes(clashes, (confirmation) =>
        showWaitFor(runCommand(name, { ...input, ...confirmation })),
      ),
    );
    if (result) showSuccessToast(successMessage);
    return Boolean(result);
  }
  return { run, isRunning: action.isRunning };
}
