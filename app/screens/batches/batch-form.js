import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { pickFields } from '@batchslate/functions/domain/fieldChanges';
import { requireSeatsForRoster } from '@batchslate/functions/domain/rosters';
import {
  buildPeriod,
  findNewClashes,
  getDurationMinutes,
  listMeetings,
} from '@batchslate/functions/domain/schedule';
import { batchFieldsSchema } from '@batchslate/functions/domain/schemas/batches';
import { MutedText } from '../../components/AppText';
import { FieldPair } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { Panel } from '../../components/Panel';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { useInstitute } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formatSchedule, formatWeeklyLoad } from '../../utils/formatSchedule';
import { joinDetails } from '../../utils/formatText';
import { BATCH_STATUS_LABELS } from './batchLabels';
import { CourseField } from '../courses/CourseField';
import { JoinCode } from './JoinCode';
import { ScheduleFields } from './ScheduleFields';
import { useClashConfirmation } from './useClashConfirmation';
import { useDescribeBatchChange } from './useDescribeBatchChange';

const DEFAULT_DURATION_MINUTES = 60;

/** `slot` holds what the timetable prefills; `source` is a batch to duplicate. */
function buildDefaults({ courses, slot, source }) {
  const defaults = {
    name: '',
    courseId: slot.courseId ?? (courses.length === 1 ? courses[0].id : ''),
    days: slot.day ? [Number(slot.day)] : [],
    ...buildPeriod(slot.startTime ?? '16:00', DEFAULT_DURATION_MINUTES),
    instructorIds: slot.instructorId ? [slot.instructorId] : [],
    room: slot.room ?? '',
    dayOverrides: {},
    capacity: 40,
    status: 'active',
  };
  return source
    ? { ...pickFields(source, Object.keys(defaults)), name: `${source.name} (copy)`, status: 'active' }
    : defaults;
}

function WeekSummary() {
  const batch = useWatch();
  const { weekStartsOn } = useInstitute();
  const meetings = listMeetings(batch);
  if (meetings.length === 0 || meetings.some((meeting) => getDurationMinutes(meeting) <= 0)) {
    return 'Choose the days and times';
  }
  return joinDetails(formatSchedule({ ...batch, room: '' }, weekStartsOn), formatWeeklyLoad(meetings));
}

function BatchForm({ record, defaults }) {
  const navigation = useNavigation();
  const { weekStartsOn } = useInstitute();
  const { documents: batches } = useDocuments('batches');
  const saveConfirmingClashes = useClashConfirmation();

  function checkAndSave(fields, save, id) {
    requireSeatsForRoster(record, fields.capacity);
    return saveConfirmingClashes(findNewClashes(record, { id, ...fields }, batches), save);
  }

  function openDetail({ id, fields }) {
    if (!record) return navigation.replace('BatchDetail', { batchId: id });
    const hasNewSchedule = formatSchedule(record, weekStartsOn) !== formatSchedule(fields, weekStartsOn);
    navigation.popTo('BatchDetail', { batchId: id, ...(hasNewSchedule && { hasNewSchedule }) });
  }

  const form = useRecordForm({
    saveName: 'saveBatch',
    schema: batchFieldsSchema,
    noun: 'Batch',
    record,
    defaults,
    linkedFields: ['startTime', 'endTime'],
    wrapSave: checkAndSave,
    onSaved: openDetail,
  });

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit batch' : 'New batch'}
      subtitle={<WeekSummary />}
      submitLabel="Save batch"
      describeChange={useDescribeBatchChange()}
    >
      <FieldPair>
        <FormField
          name="name"
          label="Name"
          placeholder="Physics A"
          autoCapitalize="words"
          autoFocus={!record}
        />
        <FormField name="courseId" label="Course" component={CourseField} />
      </FieldPair>
      <ScheduleFields batchId={form.origin.id} />
      <FieldPair>
        <FormField name="room" label="Room (optional)" icon="location-outline" />
        <FormField
          name="capacity"
          label="Capacity"
          icon="people-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldPair>
      <FormField name="status" label="Status" component={SegmentedField} labels={BATCH_STATUS_LABELS} />
      {record ? (
        <Panel>
          <JoinCode batch={record} />
        </Panel>
      ) : (
        <MutedText>The join code is made when you save.</MutedText>
      )}
    </FormScreen>
  );
}

export function BatchFormScreen({ batchId, sourceBatchId, ...slot }) {
  const batch = useDocument('batches', {}, batchId);
  const source = useDocument('batches', {}, sourceBatchId);
  const courses = useDocuments('courses');
  return (
    <ScreenGate title="Batch" queries={[batch, source, courses]}>
      <BatchForm
        record={batch.document}
        defaults={buildDefaults({ courses: courses.documents, slot, source: source.document })}
      />
    </ScreenGate>
  );
}
