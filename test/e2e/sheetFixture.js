import { buildExamSheet } from '@batchslate/functions/domain/sheets';
import { buildInstitute } from '../factories.js';
import { listDocuments } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect } from './fixtures.js';

/** An institute with a test out of 20. Its functions name students by roll. */
export function buildSheetFixture({ studentCount = 8, examSetFields, ...options } = {}) {
  const institute = buildInstitute({ studentCount, ...options });
  const { dataset, batch, students } = institute;
  const sheet = buildExamSheet(dataset.addExamSet(batch, examSetFields));
  return {
    ...institute,
    sheet,
    path: buildPath('Sheet', { batchId: batch.id, examSetId: sheet.id }),
    findCell: (device, roll) => device.findField(`Score for ${students[roll - 1].name}`),
    addScore: (roll, author, score, fields) =>
      dataset.addEvaluation(sheet, students[roll - 1], author, { score, ...fields }),
    async readScoresByRoll() {
      const evaluations = await listDocuments('evaluations', { batchId: batch.id });
      return Object.fromEntries(
        evaluations.map(({ studentId, score, status }) => [
          students.findIndex(({ id }) => id === studentId) + 1,
          score ?? status,
        ]),
      );
    },
  };
}

export async function saveSheet(device) {
  await device.tapButton('Save');
  await expect(device.findText('All saved')).toBeVisible();
}
