import { useWatch } from 'react-hook-form';
import { addDays } from '@batchslate/functions/domain/dates';
import { bannerFieldsSchema } from '@batchslate/functions/domain/schemas/banners';
import { DateField } from '../../components/form/DateTimeField';
import { FieldPair } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ImageField } from '../../components/form/ImageField';
import { LinkField } from '../../components/form/LinkField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchField } from '../../components/form/SwitchField';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { CourseField } from '../courses/CourseField';
import { BANNER_KIND_LABELS } from './bannerLabels';

const DEFAULT_DURATION_DAYS = 30;

function BannerForm({ record }) {
  const { date } = useInstituteClock();
  const form = useRecordForm({
    saveName: 'saveBanner',
    schema: bannerFieldsSchema,
    noun: 'Banner',
    record,
    defaults: {
      kind: 'course',
      title: '',
      text: '',
      imageKey: null,
      courseId: null,
      linkUrl: null,
      activeFrom: date,
      activeTo: addDays(date, DEFAULT_DURATION_DAYS),
      active: true,
    },
    fileField: 'imageKey',
  });
  const kind = useWatch({ control: form.methods.control, name: 'kind' });
  return (
    <FormScreen form={form} title={record ? 'Edit banner' : 'New banner'} submitLabel="Save banner">
      <FormField name="imageKey" label="Picture" component={ImageField} />
      <FormField name="title" label="Title" />
      <FormField name="text" label="Text (optional)" multiline />
      <FormField name="kind" label="Kind" component={SegmentedField} labels={BANNER_KIND_LABELS} />
      {kind === 'course' && <FormField name="courseId" label="Course" component={CourseField} />}
      {kind === 'ad' && <FormField name="linkUrl" label="Link" component={LinkField} />}
      <FieldPair>
        <FormField name="activeFrom" pairedName="activeTo" label="First day" component={DateField} />
        <FormField name="activeTo" label="Last day" component={DateField} />
      </FieldPair>
      <FormField name="active" label="Active" component={SwitchField} />
    </FormScreen>
  );
}

export function BannerFormScreen({ bannerId }) {
  const banner = useDocument('banners', {}, bannerId);
  return (
    <ScreenGate title="Banner" queries={[banner]}>
      <BannerForm record={banner.document} />
    </ScreenGate>
  );
}
