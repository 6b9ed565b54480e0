import { listFieldChanges, pickFields } from '@batchslate/functions/domain/fieldChanges';
import { listMeetings } from '@batchslate/functions/domain/schedule';
import { AppText, MutedText } from '../../components/AppText';
import { TextField } from '../../components/form/TextField';
import { Panel } from '../../components/Panel';
import { useInstitute } from '../../hooks/useLookups';
import { formatDayName } from '../../utils/formatDates';
import { sortDays } from '../../utils/formatSchedule';
import { InstructorField } from './InstructorField';
import { PeriodFields } from './PeriodFields';

const FIELD_GROUPS = [['startTime', 'endTime'], ['instructorIds'], ['room']];

/** Keeps only what differs from `batch`, so that the rest of the day still follows the batch. */
function buildOverride(batch, meeting) {
  const differingGroups = FIELD_GROUPS.filter(
    (fieldNames) => listFieldChanges(batch, pickFields(meeting, fieldNames)).length > 0,
  );
  return pickFields(meeting, differingGroups.flat());
}

export function DayOverrideFields({ batch, errors, onChange }) {
  const { weekStartsOn } = useInstitute();
  if (batch.days.length === 0) return <MutedText>Choose the days first.</MutedText>;

  return listMeetings({ ...batch, days: sortDays(batch.days, weekStartsOn) }).map((meeting) => {
    const { day } = meeting;
    const labelPrefix = `${formatDayName(day)}: `;
    const getError = (fieldName) => errors?.[day]?.[fieldName]?.message;
    const changeMeeting = (fields) =>
      onChange({ ...batch.dayOverrides, [day]: buildOverride(batch, { ...meeting, ...fields }) });
    return (
      <Panel key={day}>
        <AppText variant="strong">{formatDayName(day)}</AppText>
        <PeriodFields
          labelPrefix={labelPrefix}
          period={meeting}
          error={getError('endTime')}
          onChange={changeMeeting}
        />
        <InstructorField
          labelPrefix={labelPrefix}
          batchId={batch.id}
          meetings={[meeting]}
          value={meeting.instructorIds}
          error={getError('instructorIds')}
          onChange={(instructorIds) => changeMeeting({ instructorIds })}
        />
        <TextField
          label="Room"
          accessibleLabel={`${labelPrefix}Room`}
          value={meeting.room}
          error={getError('room')}
          onChange={(room) => changeMeeting({ room })}
        />
      </Panel>
    );
  });
}
