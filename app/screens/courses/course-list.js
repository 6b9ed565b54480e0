import { useNavigation } from '@react-navigation/native';
import { sortByText } from '@batchslate/functions/domain/collections';
import { formatCount } from '@batchslate/functions/domain/text';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { formatDate, formatShortDate } from '../../utils/formatDates';
import { listCourseBadges } from './courseLabels';

export function CourseListScreen() {
  const navigation = useNavigation();
  const createRouteAction = useRouteAction();
  const courses = useDocuments('courses');
  return (
    <Screen
      title="Courses"
      subtitle={courses.status === 'ready' && formatCount(courses.documents.length, 'course')}
    >
      <RecordList
        queries={[courses]}
        items={sortByText(courses.documents, 'title')}
        empty={{ icon: 'library-outline', message: 'No courses yet. Every batch belongs to one.' }}
        addAction={createRouteAction('Add course', 'add', 'CourseForm')}
        renderItem={(course) => (
          <ListRow
            title={course.title}
            detail={`Starts ${formatDate(course.startDate)} · enroll by ${formatShortDate(course.enrollDeadline)}`}
            badges={listCourseBadges(course)}
            leading={<Avatar id={course.id} icon="library" />}
            onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          />
        )}
      />
    </Screen>
  );
}
