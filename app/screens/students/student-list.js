import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { formatCount, formatNumber } from '@batchslate/functions/domain/text';
import { FilterChips, SearchAndFilterBar } from '../../components/Filters';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useDocumentsById } from '../../hooks/useLookups';
import { useRosters } from '../../hooks/useRosters';
import { useSearch } from '../../hooks/useSearch';
import { usePermission } from '../../hooks/useSession';
import { useBatchFilter, useCourseFilter } from '../../hooks/useSharedFilters';
import { joinDetails } from '../../utils/formatText';
import { getStudentSearchText } from '../../utils/search';
import { SeatPicker } from './SeatPicker';
import { describeEnrollments, getStudentDirectory } from './studentDirectory';
import { StudentRow } from './StudentRow';

export function StudentListScreen() {
  const navigation = useNavigation();
  const canEnroll = usePermission('enrollStudents');
  const rosters = useRosters({ loadsUnenrolled: true });
  const batchesById = useDocumentsById('batches');
  const [isAdding, setIsAdding] = useState(false);
  const [values, setValues] = useState({});
  const filterProps = { filters: [useCourseFilter(), useBatchFilter()], values, onChange: setValues };
  const { courseId, batchId } = values;

  const directory = getStudentDirectory(rosters.documents);
  const enrolledStudents = useMemo(
    () => directory.filter(({ batchIds }) => batchIds.length > 0),
    [directory],
  );
  const students = useMemo(() => {
    // Admins also see who is in no batch, so that they can add them to another.
    if (!courseId && !batchId) return canEnroll ? directory : enrolledStudents;
    const matchesBatch = (id) =>
      (!batchId || id === batchId) && (!courseId || batchesById.get(id)?.courseId === courseId);
    return enrolledStudents.filter(({ batchIds }) => batchIds.some(matchesBatch));
  }, [directory, enrolledStudents, canEnroll, courseId, batchId, batchesById]);
  const search = useSearch(students, getStudentSearchText);
  const isFiltered = Boolean(courseId || batchId || search.searchText);
  const renderStudent = useCallback(
    (student) => (
      <StudentRow
        student={student}
        detail={joinDetails(describeEnrollments(student, batchesById), student.phone)}
      />
    ),
    [batchesById],
  );

  return (
    <Screen
      title="Students"
      subtitle={
        rosters.status === 'ready' &&
        !rosters.isPartial &&
        `${formatNumber(enrolledStudents.length)} enrolled`
      }
      headerContent={
        <SearchAndFilterBar search={search} placeholder="Name, phone or roll" {...filterProps} />
      }
    >
      <RecordList
        queries={[rosters]}
        items={search.results}
        isFiltered={isFiltered}
        header={
          isFiltered && (
            <FilterChips {...filterProps} summary={formatCount(search.results.length, 'student')} />
          )
        }
        empty={{
          icon: 'people-outline',
          message: 'No students yet. They appear here once they are in a batch.',
        }}
        addAction={canEnroll && { label: 'Add student', onPress: () => setIsAdding(true) }}
        renderItem={renderStudent}
      />
      {isAdding && (
        <SeatPicker
          onChoose={(chosenId) => navigation.navigate('NewStudentForm', { batchId: chosenId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
