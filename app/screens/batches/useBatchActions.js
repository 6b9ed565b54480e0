import { findClashes } from '@batchslate/functions/domain/schedule';
import { batchFieldsSchema } from '@batchslate/functions/domain/schemas/batches';
import { getBaseVersion } from '@batchslate/functions/domain/versions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useOfflineReason, usePermission } from '../../hooks/useSession';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useScheduleCommand } from './useClashConfirmation';

function useStatusAction(batch) {
  const { documents: batches } = useDocuments('batches');
  const command = useScheduleCommand('saveBatch');
  const disabledReason = useOfflineReason() ?? (batch.isWaiting ? 'Waiting to sync' : null);
  if (!usePermission('manageBatches')) return null;

  function setStatus(status, successMessage) {
    const changedBatch = { ...batch, status };
    const input = {
      id: batch.id,
      base: getBaseVersion(batch),
      fields: batchFieldsSchema.parse(changedBatch),
    };
    command.run(input, { clashes: findClashes(changedBatch, batches), successMessage });
  }

  async function archiveBatch() {
    const message =
      'It leaves the timetable and takes no requests. Its roster and results stay, and you can restore it.';
    if (await requestConfirmation({ title: `Archive ${batch.name}?`, message, confirmLabel: 'Archive' })) {
      setStatus('archived', 'Batch archived');
    }
  }

  if (batch.status === 'active') {
    return { label: 'Archive', icon: 'archive-outline', disabledReason, onPress: archiveBatch };
  }
  return {
    label: 'Restore',
    icon: 'arrow-undo-outline',
    disabledReason,
    onPress: () => setStatus('active', 'Batch restored'),
  };
}

export function useBatchActions(batch) {
  const closeScreen = useCloseScreen();
  const createRouteAction = useRouteAction();
  const batchId = batch.id;
  return [
    createRouteAction('Evaluations', 'ribbon-outline', 'Sheets', { batchId }),
    createRouteAction('Announce', 'megaphone-outline', 'AnnouncementForm', { batchId }),
    createRouteAction('Duplicate', 'copy-outline', 'BatchForm', { sourceBatchId: batchId }),
    createRouteAction('History', 'time-outline', 'BatchHistory', { batchId }),
    createRouteAction('Export', 'download-outline', 'Export', { batchId }),
    useStatusAction(batch),
    useDeleteAction('deleteBatch', { record: batch, name: batch.name, onDeleted: closeScreen }),
  ];
}
