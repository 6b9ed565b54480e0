import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { buildExamSheet } from '@batchslate/functions/domain/sheets';
import { formatCount } from '@batchslate/functions/domain/text';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { WAITING_BADGE } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen, Toolbar } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { usePagedDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { CurriculumBrowser } from '../curriculum/CurriculumBrowser';
import { openSheet } from '../evaluations/sheetKeys';

const VIEW_LABELS = { questions: 'Questions', sets: 'Exam sets' };

function ExamSetRow({ examSet }) {
  const navigation = useNavigation();
  const { id, batchId, title, date, itemIds, totalMarks, isWaiting } = examSet;
  const batch = useDocumentsById('batches').get(batchId);
  const editAction = useRouteAction()('Edit', 'create-outline', 'ExamSetForm', { batchId, examSetId: id });
  const deleteAction = useDeleteAction('deleteExamSet', { record: examSet, name: title });
  return (
    <ListRow
      title={title}
      detail={joinDetails(
        batch?.name,
        formatDate(date),
        itemIds.length > 0 && formatCount(itemIds.length, 'question'),
        formatCount(totalMarks, 'mark'),
      )}
      badges={[isWaiting && WAITING_BADGE]}
      leading={<Avatar id={batchId} icon="document-text" />}
      trailing={<ActionMenu title={title} actions={[editAction, deleteAction]} />}
      onPress={() => openSheet(navigation, buildExamSheet(examSet))}
    />
  );
}

function ExamSetList() {
  const examSets = usePagedDocuments('latestExamSets');
  const createRouteAction = useRouteAction();
  return (
    <RecordList
      queries={[examSets]}
      items={examSets.documents}
      onEndReached={examSets.loadMore}
      empty={{ icon: 'document-text-outline', message: 'No exam sets yet.' }}
      addAction={createRouteAction('Add exam set', 'add', 'ExamSetForm')}
      renderItem={(examSet) => <ExamSetRow examSet={examSet} />}
    />
  );
}

export function ExamHubScreen() {
  const navigation = useNavigation();
  const [view, setView] = useState('questions');
  return (
    <Screen title="Exams" subtitle="Questions by topic, and exam sets">
      <Toolbar>
        <SegmentedControl label="Exam views" labels={VIEW_LABELS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'sets' ? (
        <ExamSetList />
      ) : (
        <CurriculumBrowser onOpenTopic={(params) => navigation.navigate('TopicQuestions', params)} />
      )}
    </Screen>
  );
}
