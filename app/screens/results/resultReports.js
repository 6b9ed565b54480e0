import { summarizeStudent } from '@batchslate/functions/domain/results';
import { formatDate } from '../../utils/formatDates';
import { formatParts, formatPercentage, formatScoreOutOf } from '../../utils/formatMarks';
import { joinDetails } from '../../utils/formatText';

export function listSheetStats({ mean, median, highest, lowest, absent }) {
  return { Mean: mean, Median: median, Highest: highest, Lowest: lowest, Absent: absent };
}

export function listStudentStats(marks) {
  const { average, satCount, testCount } = summarizeStudent(marks);
  return { Average: formatPercentage(average), 'Tests sat': `${satCount} of ${testCount}` };
}

function formatStats(stats) {
  return joinDetails(...Object.entries(stats).map(([label, value]) => `${label} ${value ?? '–'}`));
}

const MARK_COLUMNS = ['Score', 'Percent', 'Remark'];

function listMarkCells(mark) {
  return [
    joinDetails(formatScoreOutOf(mark), formatParts(mark.parts)),
    formatPercentage(mark.percentage),
    mark.remark,
  ];
}

/** Each of `marks` has its `rank` and roster `member`. */
export function buildResultSheet({ sheet, subtitle, summary, marks, blankMembers }) {
  return {
    title: `${sheet.title} results`,
    notes: [
      subtitle,
      joinDetails(
        formatStats(listSheetStats(summary)),
        blankMembers.length > 0 && `Not entered ${blankMembers.length}`,
      ),
    ],
    columns: ['Rank', 'Roll', 'Name', ...MARK_COLUMNS],
    rows: [
      ...marks.map((mark) => [mark.rank, mark.member.roll, mark.member.name, ...listMarkCells(mark)]),
      ...blankMembers.map(({ roll, name }) => [null, roll, name, 'Not entered', null, null]),
    ],
  };
}

export function buildReportCard({ student, subtitle, marks, batchesById }) {
  return {
    title: `Report card of ${student.name}`,
    notes: [subtitle, formatStats(listStudentStats(marks))],
    columns: ['Date', 'Batch', 'Test', ...MARK_COLUMNS],
    rows: marks.map((mark) => [
      formatDate(mark.sheet.date),
      batchesById.get(mark.batchId)?.name,
      mark.sheet.title,
      ...listMarkCells(mark),
    ]),
  };
}
