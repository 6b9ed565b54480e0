import { addDays } from '@batchslate/functions/domain/dates';
import { courseFieldsSchema } from '@batchslate/functions/domain/schemas/courses';
import { DateField } from '../../components/form/DateTimeField';
import { FieldPair } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ImageField } from '../../components/form/ImageField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { COURSE_STATUS_LABELS } from './courseLabels';
import { useSubjectTitles } from './useSubjectTitles';

const DEFAULT_DAYS_TO_START = 30;

function LinesField({ value, onChange, ...fieldProps }) {
  return (
    <TextField
      {...fieldProps}
      multiline
      value={value.join('\n')}
      onChange={(text) => onChange(text ? text.split('\n') : [])}
    />
  );
}

function CourseForm({ record }) {
  const startDate = addDays(useInstituteClock().date, DEFAULT_DAYS_TO_START);
  const subjectTitles = useSubjectTitles(record?.id);
  const form = useRecordForm({
    saveName: 'saveCourse',
    schema: courseFieldsSchema,
    noun: 'Course',
    record,
    defaults: {
      title: '',
      details: '',
      facilities: [],
      startDate,
      enrollDeadline: startDate,
      coverUrl: null,
      status: 'open',
      newSubjects: [],
    },
    fileField: 'coverUrl',
  });
  const subjectHint =
    subjectTitles.length > 0
      ? `It has ${subjectTitles.join(', ')}. Rename or delete those in Content.`
      : null;
  return (
    <FormScreen form={form} title={record ? 'Edit course' : 'New course'} submitLabel="Save course">
      <FormField name="title" label="Title" autoCapitalize="words" />
      <FieldPair>
        <FormField name="startDate" pairedName="enrollDeadline" label="Start date" component={DateField} />
        <FormField name="enrollDeadline" label="Enrollment deadline" component={DateField} />
      </FieldPair>
      <FormField name="status" label="Status" component={SegmentedField} labels={COURSE_STATUS_LABELS} />
      <FormField name="details" label="Details" multiline />
      <FormField name="facilities" label="Facilities, one on each line" component={LinesField} />
      <FormField
        name="newSubjects"
        label="Subjects to add, one on each line"
        component={LinesField}
        hint={subjectHint}
      />
      <FormField name="coverUrl" label="Cover picture" component={ImageField} />
    </FormScreen>
  );
}

export function CourseFormScreen({ courseId }) {
  const course = useDocument('courses', {}, courseId);
  return (
    <ScreenGate title="Course" queries={[course]}>
      <CourseForm record={course.document} />
    </ScreenGate>
  );
}
