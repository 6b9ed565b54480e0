import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@batchslate/functions/domain/collections';
import { getSheetId } from '@batchslate/functions/domain/sheets';
import { formatCount } from '@batchslate/functions/domain/text';
import { WAITING_BADGE } from '../../components/Badge';
import { discardSaves, retrySave } from '../../services/saves/outbox';
import { listSendableSaves } from '../../services/saves/saveDependencies';
import { removeDraft } from '../../services/storage/drafts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { joinDetails } from '../../utils/formatText';

// These causes can pass without any change to the save itself.
const RETRYABLE_CODES = ['server-error', 'forbidden', 'not-authorized'];

/** The saves of one record or sheet build on each other, so they are listed and discarded together. */
function getRecordKey({ name, input }) {
  return [name, input.batchId, input.id ?? getSheetId(input)].join();
}

function describeSize(recordSaves) {
  const rows = recordSaves.flatMap(({ input }) => input.rows ?? []);
  if (rows.length > 0) return formatCount(new Set(rows.map(({ studentId }) => studentId)).size, 'row');
  return recordSaves.length > 1 && formatCount(recordSaves.length, 'edit');
}

async function confirmAndDiscard(label, discard) {
  const confirmation = {
    title: 'Discard this?',
    message: `${label}\nWhat has not reached the server will be lost.`,
    confirmLabel: 'Discard',
    isDestructive: true,
  };
  if (await requestConfirmation(confirmation)) await discard();
}

/** Lists the outbox's saves, then the drafts, each with what the person can do about it. */
export function useUnsentWork() {
  const navigation = useNavigation();
  const { saves, inFlightSaveId } = useOutboxStore();
  const draftsByKey = useDraftStore((state) => state.draftsByKey);
  const sendableSaves = listSendableSaves(saves);

  function describeSaves(recordSaves) {
    const { label } = recordSaves.at(-1);
    const save = recordSaves.find((candidate) => candidate.rejection) ?? recordSaves[0];
    const { saveId, input, route, rejection } = save;
    const isHeld = !rejection && !sendableSaves.includes(save);
    const params = { ...route.params, ...(input.base === null && { newId: input.id }) };
    return {
      id: saveId,
      label,
      detail: joinDetails(
        describeSize(recordSaves),
        rejection?.message,
        isHeld && 'Waits for an earlier save that was not stored',
      ),
      badge: rejection ? { label: 'Not stored', tone: 'error' } : WAITING_BADGE,
      open: rejection && (() => navigation.navigate(route.name, params)),
      retry: RETRYABLE_CODES.includes(rejection?.code) && (() => retrySave(save)),
      discard: () => confirmAndDiscard(label, () => discardSaves(recordSaves)),
      discardBlocker: recordSaves.some((each) => each.saveId === inFlightSaveId) && 'Already on its way',
    };
  }

  function describeDraft([key, { label, route }]) {
    return {
      id: key,
      label,
      detail: 'Open it to finish and send it',
      badge: { label: 'Draft on this phone' },
      open: () => navigation.navigate(route.name, route.params),
      discard: () => confirmAndDiscard(label, () => removeDraft(key)),
    };
  }

  const saveGroups = [...groupBy(saves, getRecordKey).values()];
  return [...saveGroups.map(describeSaves), ...Object.entries(draftsByKey).map(describeDraft)];
}
