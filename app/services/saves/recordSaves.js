import { DomainError } from '@batchslate/functions/domain/errors';
import { useConnectionStore } from '../../stores/connectionStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { enqueueSave } from './outbox';
import { runCommand } from './runCommand';
import { listSendableSaves } from './saveDependencies';
import { SAVE_TYPES } from './saveTypes';
import { ANSWER_TIMEOUT_MS } from './sendSave';

/** Returns the rejected save of record `id`, followed by the later saves of it that this holds up. */
export function listRejectedRecordSaves(id) {
  const recordSaves = useOutboxStore.getState().saves.filter((save) => id && save.input.id === id);
  return recordSaves[0]?.rejection ? recordSaves : [];
}

/** A form waits briefly for a rejection that it can show in place; then the save waits in the outbox. */
function waitForAnswer(saveId) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => finish(resolve, { isWaiting: true }), ANSWER_TIMEOUT_MS);
    const unsubscribers = [useOutboxStore, useConnectionStore].map((store) => store.subscribe(checkSave));

    function finish(settle, value) {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      settle(value);
    }

    function checkSave() {
      const { saves } = useOutboxStore.getState();
      const save = saves.find((candidate) => candidate.saveId === saveId);
      if (!save) return finish(resolve, { isWaiting: false });
      const { rejection } = save;
      if (rejection) {
        return finish(reject, new DomainError(rejection.code, rejection.message, rejection.details));
      }
      const isSendable =
        useConnectionStore.getState().areFunctionsReachable && listSendableSaves(saves).includes(save);
      if (!isSendable) finish(resolve, { isWaiting: true });
    }

    checkSave();
  });
}

/**
 * Submits a form's save, and calls `onKept` once it no longer depends on the form's draft.
 * Resolves to the command's result, with `isWaiting` if the save is still in the outbox.
 */
export async function submitRecordSave(save, onKept) {
  if (!SAVE_TYPES[save.name]?.isQueued) {
    const result = await runCommand(save.name, save.input, save);
    await onKept();
    return result;
  }
  const saveId = await enqueueSave(save, listRejectedRecordSaves(save.input.id));
  await onKept();
  return waitForAnswer(saveId);
}
