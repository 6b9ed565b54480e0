import { useMemo, useState } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { listTaughtBatches, planHandover } from '@batchslate/functions/domain/handover';
import { formatCount } from '@batchslate/functions/domain/text';
import { SelectField } from '../../components/form/SelectField';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { useOfflineReason } from '../../hooks/useSession';
import { formatClash, formatSchedule } from '../../utils/formatSchedule';
import { formatStaffName } from '../../utils/formatText';
import { buildOptions } from '../../utils/options';
import { useScheduleCommand } from './useClashConfirmation';

export function HandoverScreen({ staffId: fromStaffId }) {
  const closeScreen = useCloseScreen();
  const { weekStartsOn } = useInstitute();
  const batches = useDocuments('batches');
  const staffById = useDocumentsById('staff');
  const command = useScheduleCommand('handOverBatches');
  const offlineReason = useOfflineReason();
  const [toStaffId, setToStaffId] = useState(null);

  const taughtBatches = useMemo(
    () => sortByText(listTaughtBatches(batches.documents, fromStaffId), 'name'),
    [batches.documents, fromStaffId],
  );
  const clashes = toStaffId ? planHandover(batches.documents, { fromStaffId, toStaffId }).clashes : [];
  const candidates = [...staffById.values()].filter(({ id, active }) => active && id !== fromStaffId);
  const hasBatches = taughtBatches.length > 0;

  async function handOver() {
    if (await command.run({ fromStaffId, toStaffId }, { clashes, successMessage: 'Batches handed over' })) {
      closeScreen();
    }
  }

  const header = (
    <>
      <SelectField
        label="Hand over to"
        options={buildOptions(candidates, 'name')}
        value={toStaffId}
        onChange={setToStaffId}
      />
      {toStaffId && clashes.length === 0 && <Notice tone="success" title="Free at all of these times" />}
      {clashes.length > 0 && (
        <Notice
          title={formatCount(clashes.length, 'clash')}
          lines={clashes.map((clash) => formatClash(clash, staffById))}
        />
      )}
    </>
  );
  const submitButton = (
    <LabelButton
      label={`Hand over ${formatCount(taughtBatches.length, 'batch')}`}
      disabledReason={offlineReason ?? (toStaffId ? null : 'Choose who takes them')}
      isBusy={command.isRunning}
      onPress={handOver}
    />
  );
  return (
    <Screen
      title="Hand over batches"
      subtitle={`From ${formatStaffName(staffById, fromStaffId)}`}
      footer={hasBatches && submitButton}
    >
      <RecordList
        queries={[batches]}
        items={taughtBatches}
        header={hasBatches && header}
        empty={{ icon: 'swap-horizontal-outline', message: 'This person teaches no active batch.' }}
        renderItem={(batch) => <ListRow title={batch.name} detail={formatSchedule(batch, weekStartsOn)} />}
      />
    </Screen>
  );
}
