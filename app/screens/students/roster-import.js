import { formatCount, formatNumber } from '@batchslate/functions/domain/text';
import { ImportPreview, REFUSED_BADGE } from '../../components/ImportPreview';
import { LabelButton } from '../../components/LabelButton';
import { ProgressLine } from '../../components/ProgressLine';
import { Screen } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRosters } from '../../hooks/useRosters';
import { useOfflineReason } from '../../hooks/useSession';
import { formatNames, joinDetails } from '../../utils/formatText';
import { ROSTER_COLUMN_LABELS } from '../../utils/rosterImport';
import { findMatchingBlocker } from './studentDirectory';
import { useRosterImport } from './useRosterImport';

const BADGES_BY_OUTCOME = {
  new: { label: 'New', tone: 'success' },
  known: { label: 'Known', tone: 'info' },
  enrolled: { label: 'Already here' },
  rejected: REFUSED_BADGE,
};

function describeRow({ reason, roll, phone, student }, batchesById) {
  const knownNote =
    student && `Already a student in ${formatNames(student.batchIds, batchesById) || 'this institute'}`;
  return reason ?? joinDetails(roll && `Roll ${roll}`, phone, knownNote);
}

function RosterImport({ batch, rosters }) {
  const batchesById = useDocumentsById('batches');
  const waitReason = useOfflineReason() ?? findMatchingBlocker(rosters);
  const { importer, plannedRows, problems, enrollCount, progress, startImport } = useRosterImport(
    batch,
    rosters.documents,
  );
  const footer = progress ? (
    <ProgressLine
      label={`Added ${formatNumber(progress.addedCount)} of ${formatNumber(enrollCount)}`}
      fraction={progress.addedCount / enrollCount}
    />
  ) : (
    <LabelButton
      label={`Add ${formatCount(enrollCount, 'student')}`}
      disabledReason={waitReason ?? (enrollCount === 0 && 'Nobody new to add yet')}
      onPress={startImport}
    />
  );
  return (
    <Screen
      exit="close"
      title="Import students"
      subtitle={`${batch.name} · ${formatCount(batch.capacity - batch.enrolledCount, 'free seat')}`}
      footer={footer}
    >
      <ImportPreview
        importer={importer}
        columnLabels={ROSTER_COLUMN_LABELS}
        hint="Copy the names from a spreadsheet, with rolls and phones if you have them."
        rows={plannedRows.map((row) => ({
          ...row,
          detail: describeRow(row, batchesById),
          badge: BADGES_BY_OUTCOME[row.outcome],
        }))}
        problems={problems}
      />
    </Screen>
  );
}

export function RosterImportScreen({ batchId }) {
  const batch = useDocument('batches', {}, batchId);
  const rosters = useRosters({ loadsUnenrolled: true });
  return (
    <ScreenGate title="Import students" queries={[batch, rosters]}>
      <RosterImport batch={batch.document} rosters={rosters} />
    </ScreenGate>
  );
}
