import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { getDistribution, listRankedMarks, summarize } from '@batchslate/functions/domain/results';
import { AppText, MutedText } from '../../components/AppText';
import { NumberBadge } from '../../components/Badge';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { StatTiles } from '../../components/StatTiles';
import { StatusLine } from '../../components/StatusLine';
import { LAYOUT } from '../../constants/theme';
import { useReportSharing } from '../../hooks/useReportSharing';
import { formatPercentage, formatScore } from '../../utils/formatMarks';
import { joinDetails } from '../../utils/formatText';
import { SheetTabs } from '../evaluations/SheetTabs';
import { DistributionChart } from './DistributionChart';
import { MarkText } from './MarkText';
import { buildResultSheet, listSheetStats } from './resultReports';

const HIGHLIGHTED_RANKS = [1, 2, 3];

function RankRow({ mark }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={mark.member.name}
      leading={
        <NumberBadge
          value={mark.rank ?? '–'}
          tone={HIGHLIGHTED_RANKS.includes(mark.rank) ? 'selected' : 'info'}
        />
      }
      trailing={
        <View style={LAYOUT.row}>
          <MutedText>{formatPercentage(mark.percentage)}</MutedText>
          <MarkText mark={mark}>{formatScore(mark)}</MarkText>
        </View>
      }
      onPress={() => navigation.navigate('StudentDetail', { studentId: mark.studentId })}
    />
  );
}

export function SheetResults({ sheet, subtitle, members, evaluations, hasDraft, onChangeView }) {
  const sharing = useReportSharing();
  const { documents } = evaluations;
  const summary = useMemo(() => summarize(documents), [documents]);
  const marks = useMemo(() => {
    const evaluationsByStudentId = new Map(documents.map((evaluation) => [evaluation.studentId, evaluation]));
    const inRollOrder = members
      .filter(({ id }) => evaluationsByStudentId.has(id))
      .map((member) => ({ ...evaluationsByStudentId.get(member.id), member }));
    return listRankedMarks(inRollOrder, sheet);
  }, [documents, members, sheet]);
  const enteredIds = new Set(marks.map(({ studentId }) => studentId));
  const blankMembers = members.filter(({ id, isExpected }) => isExpected && !enteredIds.has(id));

  const header = (
    <>
      <SheetTabs value="results" onChange={onChangeView} />
      {hasDraft && (
        <StatusLine
          tone="warning"
          icon="phone-portrait-outline"
          message="Your draft counts here once you save it"
        />
      )}
      {marks.length > 0 && (
        <>
          <StatTiles stats={listSheetStats(summary)} />
          <Panel>
            <AppText variant="label">
              {joinDetails(
                'Score distribution',
                `${summary.sat} sat`,
                blankMembers.length > 0 && `${blankMembers.length} not entered`,
              )}
            </AppText>
            <DistributionChart buckets={getDistribution(documents, sheet.totalMarks)} />
          </Panel>
        </>
      )}
    </>
  );
  const shareButton = (
    <LabelButton
      icon="share-outline"
      label="Result sheet"
      isBusy={sharing.isRunning}
      disabledReason={sharing.disabledReason}
      onPress={() =>
        sharing.share('pdf', () => buildResultSheet({ sheet, subtitle, summary, marks, blankMembers }))
      }
    />
  );
  return (
    <Screen
      title={sheet.title}
      subtitle={subtitle}
      footer={sharing.isAllowed && marks.length > 0 && shareButton}
    >
      <RecordList
        queries={[evaluations]}
        items={marks}
        header={header}
        empty={{ icon: 'stats-chart-outline', message: 'Results appear once scores are saved.' }}
        renderItem={(mark) => <RankRow mark={mark} />}
      />
    </Screen>
  );
}
