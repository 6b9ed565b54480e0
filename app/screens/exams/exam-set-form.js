import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { requireScoresStayValid } from '@batchslate/functions/domain/examSets';
import { examSetFieldsSchema } from '@batchslate/functions/domain/schemas/exams';
import { formatCount } from '@batchslate/functions/domain/text';
import { matchesBaseVersion } from '@batchslate/functions/domain/versions';
import { BatchSelectField } from '../../components/form/BatchSelectField';
import { DateField } from '../../components/form/DateTimeField';
import { FieldPair } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { ScreenGate } from '../../components/ScreenGate';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRoster } from '../../hooks/useRosters';
import { joinDetails } from '../../utils/formatText';
import { getSheetQuery } from '../evaluations/sheetKeys';
import { QuestionChooser } from './QuestionChooser';
import { TotalFields } from './TotalFields';

function ExamSetForm({ record, batchId = '' }) {
  const navigation = useNavigation();
  const { date } = useInstituteClock();
  const [evaluationsName, evaluationsParams] = getSheetQuery({ batchId, examSetId: record?.id });
  const { documents: evaluations } = useDocuments(evaluationsName, record ? evaluationsParams : null);
  const members = useRoster(record?.batchId).document?.members ?? {};

  function checkAndSave(fields, save) {
    // A stale form is left to the server, whose refusal offers to merge.
    if (record && matchesBaseVersion(record, form.origin.base)) {
      requireScoresStayValid({ stored: record, fields, evaluations, members });
    }
    // The server builds `itemMarks` itself; this copy shows while the save is queued.
    return save({ fields: { ...fields, itemMarks: form.methods.getValues('itemMarks') } });
  }

  function leaveForm({ id, fields }) {
    const sheetParams = { batchId: fields.batchId, examSetId: id };
    if (!record) navigation.replace('Sheet', sheetParams);
    else if (record.batchId !== fields.batchId) navigation.popTo('Sheet', sheetParams);
    else navigation.goBack();
  }

  const form = useRecordForm({
    saveName: 'saveExamSet',
    schema: examSetFieldsSchema,
    noun: 'Test',
    record,
    defaults: { title: '', batchId, date, itemIds: [], itemMarks: {}, totalMarks: '', split: null },
    linkedFields: ['itemIds', 'itemMarks', 'totalMarks', 'split'],
    wrapSave: checkAndSave,
    onSaved: leaveForm,
  });
  const [itemIds, totalMarks] = useWatch({ control: form.methods.control, name: ['itemIds', 'totalMarks'] });
  const subtitle = joinDetails(
    itemIds.length > 0 ? formatCount(itemIds.length, 'question') : 'Paper test',
    totalMarks && `out of ${totalMarks}`,
  );

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit test' : 'New test'}
      subtitle={subtitle}
      submitLabel="Save test"
    >
      <FormField name="title" label="Title" placeholder="Weekly test 1" />
      <FieldPair>
        <FormField name="batchId" label="Batch" component={BatchSelectField} />
        <FormField name="date" label="Date" component={DateField} />
      </FieldPair>
      <TotalFields />
      <QuestionChooser savedItemMarks={record?.itemMarks} />
    </FormScreen>
  );
}

export function ExamSetFormScreen({ batchId, examSetId }) {
  const examSet = useDocument('batchExamSets', { batchId }, examSetId);
  return (
    <ScreenGate title="Test" queries={[examSet]}>
      <ExamSetForm record={examSet.document} batchId={batchId} />
    </ScreenGate>
  );
}
