import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { announcementFieldsSchema } from '@batchslate/functions/domain/schemas/announcements';
import { BatchSelectField } from '../../components/form/BatchSelectField';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { usePermission } from '../../hooks/useSession';

const AUDIENCE_LABELS = { batches: 'Chosen batches', all: 'Everyone' };

export function AnnouncementFormScreen({ batchId, title = '', body = '' }) {
  const navigation = useNavigation();
  const canAnnounceToAll = usePermission('announceToAll');
  const form = useRecordForm({
    saveName: 'sendAnnouncement',
    schema: announcementFieldsSchema,
    noun: 'Announcement',
    successMessage: 'Announcement on its way',
    defaults: { title, body, audience: 'batches', batchIds: batchId ? [batchId] : [] },
    onSaved: () => navigation.popTo('Announcements'),
  });
  const audience = useWatch({ control: form.methods.control, name: 'audience' });
  return (
    <FormScreen form={form} title="New announcement" submitLabel="Send">
      <FormField name="title" label="Title" countLimit={LIMITS.announcementTitleLength} />
      <FormField name="body" label="Message" multiline countLimit={LIMITS.announcementBodyLength} />
      {(canAnnounceToAll || audience === 'all') && (
        <FormField name="audience" label="Audience" component={SegmentedField} labels={AUDIENCE_LABELS} />
      )}
      {audience === 'batches' && (
        <FormField name="batchIds" label="Batches" component={BatchSelectField} isMultiple />
      )}
    </FormScreen>
  );
}
