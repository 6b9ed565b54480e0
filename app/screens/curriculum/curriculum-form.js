import { getChildLevel } from '@batchslate/functions/domain/curriculum';
import { curriculumFieldsSchema } from '@batchslate/functions/domain/schemas/content';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useRecordForm } from '../../hooks/useRecordForm';
import { capitalize } from '../../utils/formatText';

function CurriculumForm({ courseId, record, parent }) {
  const level = record?.level ?? getChildLevel(parent);
  const form = useRecordForm({
    saveName: 'saveCurriculumNode',
    schema: curriculumFieldsSchema,
    noun: capitalize(level),
    record,
    defaults: { courseId, parentId: parent?.id ?? null, title: '' },
  });
  return (
    <FormScreen
      form={form}
      title={`${record ? 'Rename' : 'New'} ${level}`}
      subtitle={parent && `In ${parent.title}`}
      submitLabel={`Save ${level}`}
    >
      <FormField name="title" label="Title" autoFocus onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

export function CurriculumFormScreen({ courseId, nodeId, parentId }) {
  const node = useDocument('curriculum', { courseId }, nodeId);
  const parent = useDocument('curriculum', { courseId }, parentId);
  return (
    <ScreenGate title="Content" queries={[node, parent]}>
      <CurriculumForm courseId={courseId} record={node.document} parent={parent.document} />
    </ScreenGate>
  );
}
