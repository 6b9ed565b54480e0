import { groupBy } from './collections.js';
import { getPercentage, roundToHundredths } from './scores.js';
import { findSheet, sortSheetsByDate } from './sheets.js';

const DROP_THRESHOLD_POINTS = 15;
const BUCKET_LABELS = ['0–19%', '20–39%', '40–59%', '60–79%', '80–100%'];

export function isEntered(evaluation) {
  return Boolean(evaluation) && evaluation.status !== 'blank';
}

function listScored(evaluations) {
  return evaluations.filter(({ status }) => status === 'scored');
}

function getMean(numbers) {
  if (numbers.length === 0) return null;
  return roundToHundredths(numbers.reduce((total, number) => total + number, 0) / numbers.length);
}

/** Summarizes one sheet. Zero counts as a score; absent and blank rows do not. Ties rank 1, 2, 2, 4. */
export function summarize(evaluations) {
  const ranked = listScored(evaluations).sort((first, second) => second.score - first.score);
  const scores = ranked.map(({ score }) => score);
  const ranks = {};
  ranked.forEach(({ studentId, score }, index) => {
    const previous = ranked[index - 1];
    ranks[studentId] = previous?.score === score ? ranks[previous.studentId] : index + 1;
  });
  const middleIndex = (scores.length - 1) / 2;
  return {
    sat: scores.length,
    absent: evaluations.filter(({ status }) => status === 'absent').length,
    mean: getMean(scores),
    median: getMean(scores.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1)),
    highest: scores[0] ?? null,
    lowest: scores.at(-1) ?? null,
    ranks,
  };
}

export function getDistribution(evaluations, totalMarks) {
  const buckets = BUCKET_LABELS.map((label) => ({ label, count: 0 }));
  for (const { score } of listScored(evaluations)) {
    buckets[Math.min(Math.floor(getPercentage(score, totalMarks) / 20), buckets.length - 1)].count += 1;
  }
  return buckets;
}

/** A mark is an evaluation with its `sheet` and `percentage` (null unless scored). */
function buildMark(evaluation, sheet) {
  const percentage =
    evaluation.status === 'scored' ? getPercentage(evaluation.score, sheet.totalMarks) : null;
  return { ...evaluation, sheet, percentage };
}

/** Returns one sheet's marks, each with its `rank`: best first, absentees last. */
export function listRankedMarks(evaluations, sheet) {
  const { ranks } = summarize(evaluations);
  return evaluations
    .filter(isEntered)
    .map((evaluation) => ({ ...buildMark(evaluation, sheet), rank: ranks[evaluation.studentId] ?? null }))
    .sort((first, second) => (second.score ?? -1) - (first.score ?? -1));
}

/** Returns the marks among `evaluations` of any sheets, oldest sheet first. A remark alone is listed too. */
export function listMarks(evaluations, examSetsById) {
  const evaluationsBySheetId = groupBy(
    evaluations.filter((evaluation) => isEntered(evaluation) || evaluation.remark),
    ({ sheetId }) => sheetId,
  );
  const sheets = [...evaluationsBySheetId.values()].map(([evaluation]) =>
    findSheet(evaluation, examSetsById),
  );
  return sortSheetsByDate(sheets.filter(Boolean)).flatMap((sheet) =>
    evaluationsBySheetId.get(sheet.id).map((evaluation) => buildMark(evaluation, sheet)),
  );
}

function findConcern(marks, percentages, average) {
  if (marks.length >= 2 && marks.slice(-2).every(({ status }) => status === 'absent')) {
    return 'Missed the last two tests';
  }
  if (percentages.length === 0) return null;
  const drop = roundToHundredths(average - percentages.at(-1));
  return drop >= DROP_THRESHOLD_POINTS ? `Latest is ${Math.round(drop)} points under their average` : null;
}

/** Summarizes one student's marks, oldest first. A sheet with no entry for them is not counted. */
export function summarizeStudent(listedMarks) {
  const marks = listedMarks.filter(isEntered);
  const percentages = listScored(marks).map(({ percentage }) => percentage);
  const average = getMean(percentages);
  return {
    average,
    satCount: percentages.length,
    testCount: marks.length,
    concern: findConcern(marks, percentages, average),
  };
}

/** Pairs each of a student's `marks` with the batch's mean and their rank on that sheet. */
export function compareWithBatch(marks, batchEvaluations) {
  const evaluationsBySheetId = groupBy(batchEvaluations, ({ sheetId }) => sheetId);
  return marks.map((mark) => {
    const { mean, ranks } = summarize(evaluationsBySheetId.get(mark.sheetId) ?? []);
    const meanPercentage = mean === null ? null : getPercentage(mean, mark.sheet.totalMarks);
    return { ...mark, meanPercentage, rank: ranks[mark.studentId] ?? null };
  });
}
