import { AUTHORED_TYPES } from '../domain/authoredDocuments.js';
import { DomainError } from '../domain/errors.js';
import { evaluationsSaveSchema } from '../domain/schemas/evaluations.js';
import { findScoreError } from '../domain/scores.js';
import { buildExamSheet, buildGeneralSheet } from '../domain/sheets.js';
import { formatCount } from '../domain/text.js';
import { saveAuthoredDocuments } from './shared/saveAuthoredDocuments.js';

async function loadSheet(context, { batchId, examSetId, date }) {
  if (!examSetId) return buildGeneralSheet({ batchId, date });
  const examSet = await context.getDocument('examSets', examSetId);
  if (examSet.batchId !== batchId) {
    throw new DomainError('conflict', 'This test now belongs to another batch');
  }
  return buildExamSheet(examSet);
}

async function saveEvaluations(context, input) {
  context.requireBatchAccess(input.batchId);
  const [sheet, { members }] = await Promise.all([
    loadSheet(context, input),
    context.getDocument('rosters', input.batchId),
  ]);
  for (const row of input.rows) {
    if (!Object.hasOwn(members, row.studentId)) {
      throw new DomainError('not-found', 'A student on this sheet is not in the batch');
    }
    const scoreError = findScoreError(row, sheet);
    if (scoreError) throw new DomainError('invalid', `${members[row.studentId].name}: ${scoreError}`);
  }

  // The test may have been given another date while this save was queued.
  const { correctedIds } = await saveAuthoredDocuments(context, AUTHORED_TYPES.saveEvaluations, {
    ...input,
    date: sheet.date,
  });
  if (correctedIds.length > 0) {
    const batch = await context.getDocument('batches', input.batchId);
    context.addAuditEntry({
      action: 'correct',
      entity: 'evaluations',
      entityId: sheet.id,
      summary: `corrected ${formatCount(correctedIds.length, 'score')} on ${sheet.title} for ${batch.name}`,
    });
  }
}

export const evaluationCommands = {
  saveEvaluations: {
    permission: 'enterEvaluations',
    schema: evaluationsSaveSchema,
    handler: saveEvaluations,
  },
};
