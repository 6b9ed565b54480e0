import { useWatch } from 'react-hook-form';
import { examItemFieldsSchema } from '@batchslate/functions/domain/schemas/exams';
import { PART_LABELS } from '@batchslate/functions/domain/scores';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument } from '../../hooks/useDocuments';
import { useRecordForm } from '../../hooks/useRecordForm';
import { OptionFields } from './OptionFields';

function ExamItemForm({ record, topicId }) {
  const form = useRecordForm({
    saveName: 'saveExamItem',
    schema: examItemFieldsSchema,
    noun: 'Question',
    record,
    linkedFields: ['type', 'options', 'correctIndex'],
    defaults: { topicId, type: 'mcq', question: '', options: ['', ''], correctIndex: null, marks: 1 },
  });
  const type = useWatch({ control: form.methods.control, name: 'type' });
  return (
    <FormScreen form={form} title={record ? 'Edit question' : 'New question'} submitLabel="Save question">
      <FormField name="type" label="Type" component={SegmentedField} labels={PART_LABELS} />
      <FormField name="question" label="Question" multiline />
      {type === 'mcq' && <OptionFields />}
      <FormField name="marks" label="Marks" inputMode="decimal" />
    </FormScreen>
  );
}

export function ExamItemFormScreen({ topicId, itemId }) {
  const item = useDocument('topicExamItems', { topicId }, itemId);
  return (
    <ScreenGate title="Question" queries={[item]}>
      <ExamItemForm record={item.document} topicId={topicId} />
    </ScreenGate>
  );
}
