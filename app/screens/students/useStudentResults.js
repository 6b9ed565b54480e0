import { useMemo, useState } from 'react';
import { indexById, removeDuplicates } from '@batchslate/functions/domain/collections';
import { compareWithBatch, listMarks } from '@batchslate/functions/domain/results';
import { useDocuments } from '../../hooks/useDocuments';

// A batch mean costs the reads of a whole sheet, so the trend covers only the latest ones.
const TREND_SHEET_COUNT = 6;

/** Returns the student's `marks`, oldest first, and their `trend` against one batch's means. */
export function useStudentResults(studentId) {
  const evaluations = useDocuments('studentEvaluations', { studentId });
  const batchIds = removeDuplicates(evaluations.documents.map(({ batchId }) => batchId)).sort();
  const examSets = useDocuments('examSetsOfBatches', { batchIds });
  const marks = useMemo(
    () => listMarks(evaluations.documents, indexById(examSets.documents)),
    [evaluations.documents, examSets.documents],
  );

  const [chosenBatchId, setTrendBatchId] = useState(null);
  const trendBatchId = chosenBatchId ?? marks.at(-1)?.batchId;
  const trendMarks = marks.filter(({ batchId }) => batchId === trendBatchId).slice(-TREND_SHEET_COUNT);
  const trendParams = { batchId: trendBatchId, sheetIds: trendMarks.map(({ sheetId }) => sheetId) };
  const batchEvaluations = useDocuments(
    'evaluationsOfSheets',
    trendBatchId && examSets.status === 'ready' ? trendParams : null,
  );

  return {
    queries: [evaluations, examSets],
    marks,
    batchIds,
    trendBatchId,
    setTrendBatchId,
    trend: compareWithBatch(
      trendMarks,
      batchEvaluations.status === 'ready' ? batchEvaluations.documents : [],
    ),
  };
}
