import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { groupBy, indexById } from '@batchslate/functions/domain/collections';
import { addDays } from '@batchslate/functions/domain/dates';
import { isEntered, listMarks, summarizeStudent } from '@batchslate/functions/domain/results';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { DateField } from '../../components/form/DateTimeField';
import { QueryGate } from '../../components/QueryGate';
import { Screen, Toolbar } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { LAYOUT } from '../../constants/theme';
import { useDocument, useDocuments } from '../../hooks/useDocuments';
import { getSortedMembers, useRoster } from '../../hooks/useRosters';
import { useInstituteClock } from '../../hooks/useLookups';
import { formatShortDate } from '../../utils/formatDates';
import { ResultsMatrix } from './ResultsMatrix';

const DEFAULT_RANGE_DAYS = 90;

function RangeDialog({ initialRange, onChoose, onClose }) {
  const [range, setRange] = useState(initialRange);
  const disabledReason = range.fromDate > range.toDate && 'The end is before the start';
  function applyRange() {
    onChoose(range);
    onClose();
  }
  return (
    <Dialog title="Dates" action={{ label: 'Show', disabledReason, onPress: applyRange }} onClose={onClose}>
      <DateField
        label="From"
        value={range.fromDate}
        onChange={(fromDate) => setRange({ ...range, fromDate })}
      />
      <DateField label="To" value={range.toDate} onChange={(toDate) => setRange({ ...range, toDate })} />
    </Dialog>
  );
}

function buildMatrix(roster, marks) {
  const marksByStudentId = groupBy(marks, (mark) => mark.studentId);
  const students = getSortedMembers(roster)
    .filter(({ id, leftOn }) => !leftOn || marksByStudentId.has(id))
    .map((member) => {
      const ownMarks = marksByStudentId.get(member.id) ?? [];
      return {
        ...member,
        ...summarizeStudent(ownMarks),
        marksBySheetId: new Map(ownMarks.map((mark) => [mark.sheetId, mark])),
      };
    });
  return { students, sheets: [...new Set(marks.map((mark) => mark.sheet))].reverse() };
}

function MatrixBody({ roster, evaluations, examSets, showsOnlyFlagged }) {
  const { sheets, students } = useMemo(
    () => buildMatrix(roster, listMarks(evaluations.filter(isEntered), indexById(examSets))),
    [roster, evaluations, examSets],
  );
  const shownStudents = showsOnlyFlagged ? students.filter(({ concern }) => concern) : students;
  if (sheets.length === 0) {
    return <StateMessage icon="stats-chart-outline" message="No scores were saved for these dates." />;
  }
  if (shownStudents.length === 0) {
    return <StateMessage icon="happy-outline" message="Nobody is flagged for these dates." />;
  }
  return <ResultsMatrix sheets={sheets} students={shownStudents} />;
}

export function BatchResultsScreen({ batchId }) {
  const { date: today } = useInstituteClock();
  const [range, setRange] = useState({ fromDate: addDays(today, -DEFAULT_RANGE_DAYS), toDate: today });
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const [showsOnlyFlagged, setShowsOnlyFlagged] = useState(false);
  const batch = useDocument('batches', {}, batchId);
  const roster = useRoster(batchId);
  const examSets = useDocuments('batchExamSets', { batchId });
  const evaluations = useDocuments('batchEvaluations', { batchId, ...range });

  return (
    <Screen title="Batch results" subtitle={batch.document?.name}>
      <Toolbar>
        <View style={LAYOUT.wrap}>
          <Chip
            label={`Dates: ${formatShortDate(range.fromDate)} – ${formatShortDate(range.toDate)}`}
            icon="calendar-outline"
            onPress={() => setIsChoosingRange(true)}
          />
          <Chip
            label="Flagged"
            isSelected={showsOnlyFlagged}
            onPress={() => setShowsOnlyFlagged(!showsOnlyFlagged)}
          />
        </View>
      </Toolbar>
      <QueryGate queries={[batch, roster, examSets, evaluations]}>
        <MatrixBody
          roster={roster.document}
          evaluations={evaluations.documents}
          examSets={examSets.documents}
          showsOnlyFlagged={showsOnlyFlagged}
        />
      </QueryGate>
      {isChoosingRange && (
        <RangeDialog initialRange={range} onChoose={setRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </Screen>
  );
}
