import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@batchslate/functions/domain/collections';
import { getSheetId } from '@batchslate/functions/domain/sheets';
import { formatCount } from '@batchslate/functions/domain/text';
import { REJECTED_BADGE, WAITING_BADGE } from '../../components/Badge';
import { forgetFailedUpload, getUploadDraftKey } from '../../services/saves/contentUploads';
import { discardSaves, retrySave } from '../../services/saves/outbox';
import { listSendableSaves } from '../../services/saves/saveDependencies';
import { countSavedRows } from '../../services/saves/saveTypes';
import { removeDraft } from '../../services/storage/drafts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useDraftStore } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { useUploadStore } from '../../stores/uploadStore';
import { joinDetails } from '../../utils/formatText';

const IN_FLIGHT_REASON = 'Already on its way';
// These causes can pass without any change to the save itself.
const RETRYABLE_CODES = ['server-error', 'forbidden', 'not-authorized'];

/** The saves of one record or sheet build on each other, so they are listed and discarded together. */
function getRecordKey({ name, input }) {
  return [name, input.batchId, input.id ?? getSheetId(input)].join();
}

function describeSize(recordSaves) {
  const rowCount = countSavedRows(recordSaves);
  if (rowCount > 0) return formatCount(rowCount, 'row');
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
  const uploadsByItemId = useUploadStore();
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
      badge: rejection ? REJECTED_BADGE : WAITING_BADGE,
      open: rejection && (() => navigation.navigate(route.name, params)),
      retry: RETRYABLE_CODES.includes(rejection?.code) && (() => retrySave(save)),
      discard: () => confirmAndDiscard(label, () => discardSaves(recordSaves)),
      discardBlocker: recordSaves.some((each) => each.saveId === inFlightSaveId) && IN_FLIGHT_REASON,
    };
  }

  function describeDraft([key, { label, route }]) {
    const itemId = route.params?.itemId;
    const isUpload = key === getUploadDraftKey(itemId);
    const isUploading = isUpload && uploadsByItemId[itemId]?.hasFailed === false;
    return {
      id: key,
      label,
      detail: 'Open it to finish and send it',
      badge: { label: 'Draft on this phone' },
      open: () => navigation.navigate(route.name, route.params),
      discard: () =>
        confirmAndDiscard(label, () => (isUpload ? forgetFailedUpload(itemId) : removeDraft(key))),
      discardBlocker: isUploading && IN_FLIGHT_REASON,
    };
  }

  const saveGroups = [...groupBy(saves, getRecordKey).values()];
  return [...saveGroups.map(describeSaves), ...Object.entries(draftsByKey).map(describeDraft)];
}
