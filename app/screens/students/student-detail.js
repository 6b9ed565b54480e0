import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { summarizeStudent } from '@batchslate/functions/domain/results';
import { Avatar } from '../../components/Avatar';
import { WAITING_BADGE } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { findUnreadyQuery } from '../../components/QueryGate';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { StatTiles } from '../../components/StatTiles';
import { StatusLine } from '../../components/StatusLine';
import { LAYOUT } from '../../constants/theme';
import { usePickedDocument } from '../../hooks/useDocuments';
import { useDocumentsById } from '../../hooks/useLookups';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useReportSharing } from '../../hooks/useReportSharing';
import { useRosters } from '../../hooks/useRosters';
import { formatDate } from '../../utils/formatDates';
import { formatParts, formatRank, formatScoreOutOf } from '../../utils/formatMarks';
import { joinDetails } from '../../utils/formatText';
import { openSheet } from '../evaluations/sheetKeys';
import { MarkText } from '../results/MarkText';
import { buildReportCard, listStudentStats } from '../results/resultReports';
import { TrendChart } from '../results/TrendChart';
import { StudentActions } from './StudentActions';
import { describeEnrollments, listEnrollmentTexts, listStudents } from './studentDirectory';
import { useStudentResults } from './useStudentResults';

function ContactRow({ student: { id, name, phone, guardianPhone, isWaiting } }) {
  const openUrl = useOpenUrl();
  const calledPhone = phone ?? guardianPhone;
  return (
    <ListRow
      title={phone ?? 'No phone'}
      detail={guardianPhone ? `Guardian ${guardianPhone}` : 'No guardian phone'}
      badges={[isWaiting && WAITING_BADGE]}
      leading={<Avatar id={id} name={name} />}
      trailing={
        calledPhone && (
          <IconButton
            variant="soft"
            icon="call"
            label={`Call ${calledPhone}`}
            onPress={() => openUrl(`tel:${calledPhone}`)}
          />
        )
      }
    />
  );
}

function Progress({ results: { marks, trend, batchIds, trendBatchId, setTrendBatchId }, batchesById }) {
  const latestRank = trend.findLast(({ rank }) => rank)?.rank;
  // Judged within each batch, as that batch's results are.
  const concerns = batchIds.map((id) => {
    const { concern } = summarizeStudent(marks.filter(({ batchId }) => batchId === id));
    return (
      concern && (
        <StatusLine
          key={id}
          tone="error"
          icon="flag-outline"
          message={joinDetails(batchIds.length > 1 && batchesById.get(id)?.name, concern)}
        />
      )
    );
  });
  return (
    <>
      <StatTiles
        stats={{ ...listStudentStats(marks), 'Latest rank': latestRank && formatRank(latestRank) }}
      />
      {concerns}
      {batchIds.length > 1 && (
        <View style={LAYOUT.wrap}>
          {batchIds.map((id) => (
            <Chip
              key={id}
              role="radio"
              label={batchesById.get(id)?.name}
              isSelected={id === trendBatchId}
              onPress={() => setTrendBatchId(id)}
            />
          ))}
        </View>
      )}
      {trend.length > 1 && <TrendChart points={trend} />}
    </>
  );
}

function StudentDetail({ student }) {
  const navigation = useNavigation();
  const batchesById = useDocumentsById('batches');
  const results = useStudentResults(student.id);
  const sharing = useReportSharing();
  const subtitle = describeEnrollments(student, batchesById);
  const hasSeveralBatches = student.batchIds.length > 1;
  const { marks, queries } = results;
  const hasMarks = marks.length > 0 && !findUnreadyQuery(queries);
  const shareReportCard = () =>
    sharing.share('pdf', () => buildReportCard({ student, subtitle, marks, batchesById }));

  return (
    <Screen
      title={student.name}
      subtitle={hasSeveralBatches ? `In ${student.batchIds.length} batches` : subtitle}
      actions={<StudentActions student={student} />}
      footer={
        sharing.isAllowed &&
        hasMarks && (
          <LabelButton
            icon="document-text"
            label="Report card"
            isBusy={sharing.isRunning}
            disabledReason={sharing.disabledReason}
            onPress={shareReportCard}
          />
        )
      }
    >
      <RecordList
        queries={queries}
        items={[...marks].reverse()}
        header={
          <>
            <ContactRow student={student} />
            {hasSeveralBatches && (
              <Panel>
                {listEnrollmentTexts(student, batchesById).map((text, index) => (
                  <IconLine key={student.batchIds[index]} icon="albums-outline">
                    {text}
                  </IconLine>
                ))}
              </Panel>
            )}
            {hasMarks && <Progress results={results} batchesById={batchesById} />}
          </>
        }
        empty={{ icon: 'ribbon-outline', message: 'No marks yet.' }}
        renderItem={(mark) => (
          <ListRow
            title={mark.sheet.title}
            detail={joinDetails(
              formatDate(mark.sheet.date),
              results.batchIds.length > 1 && batchesById.get(mark.batchId)?.name,
              formatParts(mark.parts),
              mark.remark,
            )}
            trailing={<MarkText mark={mark}>{formatScoreOutOf(mark)}</MarkText>}
            onPress={() => openSheet(navigation, mark.sheet)}
          />
        )}
      />
    </Screen>
  );
}

export function StudentDetailScreen({ studentId }) {
  const rosters = useRosters({ loadsUnenrolled: true });
  const students = useMemo(
    () => listStudents(rosters.documents, (id) => id === studentId),
    [rosters.documents, studentId],
  );
  const student = usePickedDocument({ ...rosters, documents: students }, studentId);
  return (
    <ScreenGate title="Student" queries={[student]}>
      <StudentDetail student={student.document} />
    </ScreenGate>
  );
}
