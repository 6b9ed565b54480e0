import { AUTHORED_TYPES, canEditAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { formatCount, shortenText } from '@batchslate/functions/domain/text';
import { ActionMenu } from '../../components/ActionMenu';
import { WAITING_BADGE } from '../../components/Badge';
import { IconLine } from '../../components/IconLine';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { COLORS } from '../../constants/colors';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { formatQuestionMarks } from '../../utils/formatMarks';
import { formatStaffName, joinDetails } from '../../utils/formatText';
import { useTopicQuestions } from './useTopicQuestions';

function QuestionRow({ item }) {
  const staffById = useDocumentsById('staff');
  const canEdit = canEditAuthoredDocument(AUTHORED_TYPES.saveExamItem, item, useCurrentStaff());
  const editAction = useRouteAction()('Edit', 'create-outline', 'ExamItemForm', {
    topicId: item.topicId,
    itemId: item.id,
  });
  const deleteAction = useDeleteAction('deleteExamItem', { record: item, name: 'this question' });
  return (
    <ListRow
      title={item.question}
      detail={joinDetails(formatQuestionMarks(item), formatStaffName(staffById, item.createdBy))}
      badges={[item.isWaiting && WAITING_BADGE]}
      trailing={
        <ActionMenu title={shortenText(item.question)} actions={[canEdit && editAction, deleteAction]} />
      }
    >
      {item.options.map((option, index) =>
        index === item.correctIndex ? (
          <IconLine
            key={index}
            icon="checkmark-circle"
            color={COLORS.success}
          >{`${option} (correct)`}</IconLine>
        ) : (
          <IconLine key={index} icon="ellipse-outline">
            {option}
          </IconLine>
        ),
      )}
    </ListRow>
  );
}

export function TopicQuestionsScreen({ courseId, topicId }) {
  const createRouteAction = useRouteAction();
  const topic = useDocument('curriculum', { courseId }, topicId);
  const { query, questions } = useTopicQuestions(topicId);
  return (
    <Screen
      title={topic.document?.title ?? 'Topic'}
      subtitle={query.status === 'ready' && formatCount(questions.length, 'question')}
    >
      <RecordList
        queries={[topic, query]}
        items={questions}
        empty={{ icon: 'help-circle-outline', message: 'No questions in this topic yet.' }}
        addAction={createRouteAction('Add question', 'add', 'ExamItemForm', { topicId })}
        renderItem={(item) => <QuestionRow item={item} />}
      />
    </Screen>
  );
}
