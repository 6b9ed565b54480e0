import { AppText } from '../../components/AppText';
import { BadgeRow } from '../../components/Badge';
import { DetailActions } from '../../components/DetailActions';
import { IconLine } from '../../components/IconLine';
import { MediaImage } from '../../components/MediaImage';
import { Panel } from '../../components/Panel';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDocument } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { formatDate } from '../../utils/formatDates';
import { listCourseBadges } from './courseLabels';
import { useSubjectTitles } from './useSubjectTitles';

function LinePanel({ title, icon, lines }) {
  if (lines.length === 0) return null;
  return (
    <Panel>
      <AppText variant="strong">{title}</AppText>
      {lines.map((line, index) => (
        <IconLine key={index} icon={icon}>
          {line}
        </IconLine>
      ))}
    </Panel>
  );
}

function CourseDetail({ course }) {
  const closeScreen = useCloseScreen();
  const { id, title, details, coverUrl } = course;
  const subjectTitles = useSubjectTitles(id);
  const editAction = useRouteAction()('Edit course', 'create-outline', 'CourseForm', { courseId: id });
  const deleteAction = useDeleteAction('deleteCourse', {
    record: course,
    name: title,
    fileKey: coverUrl,
    onDeleted: closeScreen,
  });
  return (
    <Screen
      title={title}
      subtitle="Course"
      actions={<DetailActions title={title} editAction={editAction} actions={[deleteAction]} />}
    >
      <ScrollBody>
        {coverUrl && <MediaImage source={coverUrl} label={`Cover of ${title}`} />}
        <Panel>
          <BadgeRow badges={listCourseBadges(course)} />
          <IconLine icon="calendar-outline">{`Starts on ${formatDate(course.startDate)}`}</IconLine>
          <IconLine icon="hourglass-outline">{`Enroll by ${formatDate(course.enrollDeadline)}`}</IconLine>
          {details !== '' && <AppText>{details}</AppText>}
        </Panel>
        <LinePanel title="Facilities" icon="checkmark-circle-outline" lines={course.facilities} />
        <LinePanel title="Subjects" icon="book-outline" lines={subjectTitles} />
      </ScrollBody>
    </Screen>
  );
}

export function CourseDetailScreen({ courseId }) {
  const course = useDocument('courses', {}, courseId);
  return (
    <ScreenGate title="Course" queries={[course]}>
      <CourseDetail course={course.document} />
    </ScreenGate>
  );
}
