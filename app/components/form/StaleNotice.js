import { STALE_MESSAGE } from '@batchslate/functions/domain/errors';
import { listFieldChanges, pickFields } from '@batchslate/functions/domain/fieldChanges';
import { useDocumentsById } from '../../hooks/useLookups';
import { formatStaffName } from '../../utils/formatText';
import { ButtonRow } from '../ButtonRow';
import { LabelButton } from '../LabelButton';
import { Notice } from '../Notice';

/** `describeChange({ field, from, to })`, if given, words each of the colleague's changes. */
export function StaleNotice({ form: { record, origin, reloadRecord }, describeChange }) {
  const staffById = useDocumentsById('staff');
  const editorName = formatStaffName(staffById, record.updatedBy ?? record.correctedBy ?? record.createdBy);
  const changes = listFieldChanges(origin.baseValues, pickFields(record, Object.keys(origin.baseValues)));
  const lines = [
    `${editorName} saved this while you were editing.`,
    ...(describeChange ? changes.map(describeChange) : []),
  ];
  return (
    <Notice title={STALE_MESSAGE} lines={lines}>
      <ButtonRow>
        <LabelButton
          variant="plain"
          label="Reload and drop my edits"
          onPress={() => reloadRecord({ shouldKeepEdits: false })}
        />
        <LabelButton
          variant="plain"
          label="Keep my edits on top"
          onPress={() => reloadRecord({ shouldKeepEdits: true })}
        />
      </ButtonRow>
    </Notice>
  );
}
