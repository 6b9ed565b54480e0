import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { Dialog } from '../../components/Dialog';
import { DateField } from '../../components/form/DateTimeField';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useRoster } from '../../hooks/useRosters';
import { useInstituteClock } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useIsOnline } from '../../hooks/useSession';
import { formatDate } from '../../utils/formatDates';
import { openSheet } from './sheetKeys';
import { useSheetBadges } from './useSheetBadges';
import { useSheetList, useSheetSummary } from './useSheetList';

function SheetRow({ sheet, version }) {
  const navigation = useNavigation();
  const { id: sheetId, batchId, expectedCount, unexpectedIds } = sheet;
  const progress = useSheetSummary('sheetProgress', { batchId, sheetId, unexpectedIds }, version);
  const { enteredCount = 0, unexpectedCount = 0 } = progress ?? {};
  const total = Math.max(enteredCount, expectedCount + unexpectedCount);
  const badges = useSheetBadges(sheet);
  const label =
    unexpectedIds || enteredCount === 0 ? `${enteredCount} of ${total} entered` : `${enteredCount} entered`;
  const unknownLabel = useIsOnline() ? 'Loading…' : 'Progress not loaded';
  return (
    <ListRow
      title={sheet.title}
      detail={`${formatDate(sheet.date)} · out of ${sheet.totalMarks}`}
      badges={badges}
      onPress={() => openSheet(navigation, sheet)}
    >
      <Meter value={enteredCount} total={total} label={progress ? label : unknownLabel} />
    </ListRow>
  );
}

function GeneralSheetDialog({ batchId, onClose }) {
  const navigation = useNavigation();
  const [date, setDate] = useState(useInstituteClock().date);
  function openGeneralSheet() {
    onClose();
    openSheet(navigation, { batchId, date });
  }
  return (
    <Dialog
      title="General evaluation"
      action={{ label: 'Open sheet', onPress: openGeneralSheet }}
      onClose={onClose}
    >
      <DateField label="Date" value={date} onChange={setDate} />
    </Dialog>
  );
}

function SheetList({ batch, roster }) {
  const batchId = batch.id;
  const createRouteAction = useRouteAction();
  const { query, sheets, version, loadEarlier } = useSheetList(batch, roster);
  const [dialog, setDialog] = useState(null);
  const addActions = [
    createRouteAction('Paper test', 'document-text-outline', 'ExamSetForm', { batchId }),
    { label: 'General evaluation, out of 100', icon: 'ribbon-outline', onPress: () => setDialog('general') },
  ];
  return (
    <Screen title={batch.name} subtitle="Tests and evaluations">
      <RecordList
        queries={[query]}
        items={sheets}
        header={
          sheets.length > 0 && (
            <LabelButton
              variant="secondary"
              {...createRouteAction('Batch results', 'stats-chart', 'BatchResults', { batchId })}
            />
          )
        }
        footer={
          loadEarlier && (
            <LabelButton variant="secondary" label="Show earlier general evaluations" onPress={loadEarlier} />
          )
        }
        empty={{ icon: 'ribbon-outline', message: 'No tests or evaluations yet.' }}
        addAction={{ label: 'Add sheet', onPress: () => setDialog('add') }}
        renderItem={(sheet) => <SheetRow key={sheet.id} sheet={sheet} version={version} />}
      />
      {dialog === 'add' && (
        <ActionDialog title="Add sheet" actions={addActions} onClose={() => setDialog(null)} />
      )}
      {dialog === 'general' && <GeneralSheetDialog batchId={batchId} onClose={() => setDialog(null)} />}
    </Screen>
  );
}

export function SheetListScreen({ batchId }) {
  const batch = useDocument('batches', {}, batchId);
  const roster = useRoster(batchId);
  return (
    <ScreenGate title="Evaluations" queries={[batch, roster]}>
      <SheetList batch={batch.document} roster={roster.document} />
    </ScreenGate>
  );
}
