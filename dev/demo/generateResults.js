import { buildExamSheet, buildGeneralSheet } from '@batchslate/functions/domain/sheets';

const REMARKS = ['Clear working', 'Check the units', 'Much better', 'Needs more practice'];
const ABSENCE_RATE = 0.08;
const REMARK_RATE = 0.12;

function generateResult(random, sheet, ability) {
  if (random.getFraction() < ABSENCE_RATE) return { score: null };
  const generateMarks = (maxMarks) =>
    Math.round(Math.min(1, ability + (random.getFraction() - 0.5) * 0.35) * maxMarks * 2) / 2;
  const remark = random.getFraction() < REMARK_RATE ? random.pickItem(REMARKS) : '';
  if (!sheet.split) return { score: generateMarks(sheet.totalMarks), remark };
  const parts = { creative: generateMarks(sheet.split.creative), mcq: generateMarks(sheet.split.mcq) };
  return { score: parts.creative + parts.mcq, parts, remark };
}

/** Adds past tests to `batch` and one for today; returns the sheets of the past ones. */
export function addTests(dataset, batch) {
  dataset.addExamSet(batch, { title: 'Weekly test 4' });
  const examSets = [
    dataset.addExamSet(batch, {
      title: 'Model test',
      date: dataset.getDate(-28),
      totalMarks: 100,
      split: { creative: 70, mcq: 30 },
    }),
    ...[1, 2, 3].map((number) =>
      dataset.addExamSet(batch, { title: `Weekly test ${number}`, date: dataset.getDate((number - 4) * 7) }),
    ),
  ];
  return [
    buildGeneralSheet({ batchId: batch.id, date: dataset.getDate(-35) }),
    ...examSets.map(buildExamSheet),
  ];
}

export function addResults(dataset, random, { sheets, students, author }) {
  for (const student of students) {
    const ability = 0.3 + (random.getFraction() + random.getFraction()) * 0.33;
    for (const sheet of sheets) {
      dataset.addEvaluation(sheet, student, author, generateResult(random, sheet, ability));
    }
  }
}
