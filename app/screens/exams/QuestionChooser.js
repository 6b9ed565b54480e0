import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { indexById, toggleItem } from '@batchslate/functions/domain/collections';
import { listAncestry } from '@batchslate/functions/domain/curriculum';
import { buildItemMarks, getItemTotals } from '@batchslate/functions/domain/examSets';
import { shortenText } from '@batchslate/functions/domain/text';
import { AppText, MutedText } from '../../components/AppText';
import { FieldError } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { OptionRow } from '../../components/OptionPicker';
import { Panel } from '../../components/Panel';
import { QueryGate } from '../../components/QueryGate';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { formatQuestionMarks } from '../../utils/formatMarks';
import { buildOptions } from '../../utils/options';
import { useTopicQuestions } from './useTopicQuestions';

// Questions often open with the same instructions, so enough is shown to tell them apart.
const QUESTION_LENGTH = 400;

function useTopicOptions(batchId) {
  const courseId = useDocumentsById('batches').get(batchId)?.courseId;
  const { documents: nodes } = useDocuments('curriculum', courseId ? { courseId } : null);
  const topics = nodes.filter(({ level }) => level === 'topic');
  return buildOptions(
    topics.map(({ id }) => ({
      id,
      path: listAncestry(nodes, id)
        .map(({ title }) => title)
        .join(' › '),
    })),
    'path',
  );
}

/** Lists the chosen questions, then the rest of one topic. `savedItemMarks` keep their saved marks. */
export function QuestionChooser({ savedItemMarks }) {
  const [batchId, itemIds, itemMarks, totalMarks, split] = useWatch({
    name: ['batchId', 'itemIds', 'itemMarks', 'totalMarks', 'split'],
  });
  // What was typed before the first question replaced it.
  const [paperTotals, setPaperTotals] = useState({ totalMarks: '', split: null });
  const { errors } = useFormState();
  const setValues = useSetFormValues();
  const topicOptions = useTopicOptions(batchId);
  const [topicId, setTopicId] = useState(null);
  const { query, questions } = useTopicQuestions(topicId);
  const questionsById = indexById(questions);

  function toggleQuestion(id) {
    const nextIds = toggleItem(itemIds, id);
    const nextMarks = buildItemMarks(nextIds, questionsById, { ...savedItemMarks, ...itemMarks });
    if (itemIds.length === 0) setPaperTotals({ totalMarks, split });
    setValues({
      itemMarks: nextMarks,
      itemIds: nextIds,
      ...(nextIds.length > 0 ? getItemTotals(nextMarks) : paperTotals),
    });
  }

  function renderQuestion(id) {
    const item = itemMarks[id] ?? questionsById.get(id);
    const option = {
      label: shortenText((questionsById.get(id) ?? item).question, QUESTION_LENGTH),
      detail: formatQuestionMarks(item),
    };
    return (
      <OptionRow
        key={id}
        role="checkbox"
        option={option}
        isSelected={itemIds.includes(id)}
        onPress={() => toggleQuestion(id)}
      />
    );
  }

  return (
    <Panel>
      <AppText variant="strong">Questions from the bank (optional)</AppText>
      {itemIds.filter((id) => !questionsById.has(id)).map(renderQuestion)}
      <SelectField
        label="Topic"
        options={topicOptions}
        value={topicId}
        onChange={setTopicId}
        hint={batchId ? null : 'Choose the batch first.'}
      />
      <QueryGate queries={[query]}>
        {questions.map(({ id }) => renderQuestion(id))}
        {topicId && questions.length === 0 && <MutedText>This topic has no questions yet.</MutedText>}
      </QueryGate>
      <FieldError error={errors.itemIds?.message} />
    </Panel>
  );
}
