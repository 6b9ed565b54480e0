import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { formatCount } from '@batchslate/functions/domain/text';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useStoredDocuments } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useSearch } from '../../hooks/useSearch';
import { joinDetails } from '../../utils/formatText';
import { getBatchSearchText } from '../../utils/search';

export function EvaluationBatchesScreen() {
  const navigation = useNavigation();
  const createRouteAction = useRouteAction();
  const batches = useStoredDocuments('batches');
  const coursesById = useDocumentsById('courses');
  const sortedBatches = useMemo(
    () => sortByText(sortByText(batches.documents, 'name'), 'status'),
    [batches.documents],
  );
  const search = useSearch(sortedBatches, getBatchSearchText);
  return (
    <Screen
      title="Evaluations"
      subtitle="Pick a batch to mark"
      headerContent={<SearchField search={search} placeholder="Batch name or code" />}
    >
      <RecordList
        queries={[batches]}
        items={search.results}
        isFiltered={sortedBatches.length > 0}
        empty={{ icon: 'ribbon-outline', message: 'There is no batch to evaluate yet.' }}
        addAction={sortedBatches.length === 0 && createRouteAction('Add batch', 'add', 'BatchForm')}
        renderItem={({ id, name, courseId, enrolledCount, status }) => (
          <ListRow
            title={name}
            detail={joinDetails(
              coursesById.get(courseId)?.title,
              formatCount(enrolledCount, 'student'),
              status === 'archived' && 'Archived',
            )}
            leading={<Avatar id={id} icon="ribbon" />}
            onPress={() => navigation.navigate('Sheets', { batchId: id })}
          />
        )}
      />
    </Screen>
  );
}
