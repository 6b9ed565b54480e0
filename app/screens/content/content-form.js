import { useWatch } from 'react-hook-form';
import { formatFileSize, UPLOAD_KINDS } from '@batchslate/functions/domain/media';
import { getNextOrder } from '@batchslate/functions/domain/ordering';
import { Chip } from '../../components/Chip';
import { BatchSelectField } from '../../components/form/BatchSelectField';
import { Field } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { LinkField, NO_STORAGE_HINT } from '../../components/form/LinkField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchField } from '../../components/form/SwitchField';
import { LabelButton } from '../../components/LabelButton';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { useHasMediaStore } from '../../hooks/useMedia';
import { capitalize } from '../../utils/formatText';
import { useContentForm } from './useContentForm';

const TYPE_LABELS = { video: 'Video', document: 'Document' };

function FileField({ type, value: fileName, error, onPick, onRemove }) {
  const { description, maxBytes } = UPLOAD_KINDS[type];
  return (
    <Field label="File" hint={`${capitalize(description)}, up to ${formatFileSize(maxBytes)}.`} error={error}>
      {fileName && (
        <Chip label={fileName} accessibleLabel={`Remove ${fileName}`} icon="close" onPress={onRemove} />
      )}
      <LabelButton
        variant="secondary"
        icon="cloud-upload-outline"
        label={fileName ? 'Choose another file' : 'Choose file'}
        onPress={onPick}
      />
    </Field>
  );
}

function ContentForm(props) {
  const { form, changeType, pickFile, removeFile } = useContentForm(props);
  const hasMediaStore = useHasMediaStore();
  const [type, fileName] = useWatch({ control: form.methods.control, name: ['type', 'fileName'] });
  return (
    <FormScreen form={form} title={form.record ? 'Edit item' : 'New item'} submitLabel="Save item">
      <SegmentedField label="Type" labels={TYPE_LABELS} value={type} onChange={changeType} />
      <FormField name="title" label="Title" />
      <FormField name="description" label="Description" multiline />
      {hasMediaStore && (
        <FormField
          name="fileName"
          component={FileField}
          type={type}
          onPick={pickFile}
          onRemove={removeFile}
        />
      )}
      {!fileName && (
        <FormField
          key={type}
          name={`${type}Url`}
          label={hasMediaStore ? 'Or a link' : 'Link'}
          component={LinkField}
          hint={hasMediaStore ? null : NO_STORAGE_HINT}
        />
      )}
      <FormField name="batchIds" label="Batches" component={BatchSelectField} isMultiple />
      <FormField name="published" label="Published" component={SwitchField} />
    </FormScreen>
  );
}

export function ContentFormScreen({ topicId, itemId }) {
  const item = useDocument('topicContent', { topicId }, itemId);
  const siblings = useDocuments('topicContent', { topicId });
  return (
    <ScreenGate title="Content" queries={[item, siblings]}>
      <ContentForm record={item.document} topicId={topicId} order={getNextOrder(siblings.documents)} />
    </ScreenGate>
  );
}
