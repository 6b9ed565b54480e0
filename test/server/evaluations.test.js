import { AUTHORED_TYPES } from '@batchslate/functions/domain/authoredDocuments';
import { buildExamSheet } from '@batchslate/functions/domain/sheets';
import {
  addTopic,
  buildCreateInput,
  buildExamSetFields,
  buildScoreRow,
  buildScoresInput,
} from '../factories.js';
import {
  buildEditInput,
  listDocuments,
  readBaseVersion,
  readDocument,
  runCommand,
} from '../support/backend.js';
import { writeAuthored } from './rulesClient.js';
import { storeInstitute } from './storeInstitute.js';

/** A test out of 20, on which the assistant gave the first of two students 10. */
function storeMarkedSheet() {
  return storeInstitute({ studentCount: 2 }, ({ dataset, batch, course, students, assistant }) => {
    const sheet = buildExamSheet(dataset.addExamSet(batch));
    return {
      sheet,
      otherBatch: dataset.addBatch(course),
      evaluation: dataset.addEvaluation(sheet, students[0], assistant, { score: 10 }),
    };
  });
}

async function changeFirstScore({ sheet, students, evaluation }, staff, score) {
  const row = buildScoreRow(students[0], score, {
    base: await readBaseVersion('evaluations', evaluation.id),
  });
  return runCommand(staff, 'saveEvaluations', buildScoresInput(sheet, [row]));
}

async function editExamSet({ admin, sheet }, fields) {
  return runCommand(admin, 'saveExamSet', await buildEditInput('examSets', sheet, fields));
}

test('a correction keeps the owner, extends the history and is audited', async () => {
  const fixture = await storeMarkedSheet();
  const { teacher, assistant, evaluation, sheet } = fixture;
  await changeFirstScore(fixture, teacher, 12);
  expect(await readDocument('evaluations', evaluation.id)).toMatchObject({
    score: 12,
    evaluatedBy: assistant.id,
    correctedBy: teacher.id,
    history: [{ score: 10, by: assistant.id }],
  });
  expect(await listDocuments('auditLogs', { entityId: sheet.id })).toMatchObject([{ action: 'correct' }]);
});

test('an assistant cannot change their row after a correction', async () => {
  const fixture = await storeMarkedSheet();
  await changeFirstScore(fixture, fixture.teacher, 12);
  await expect(changeFirstScore(fixture, fixture.assistant, 14)).rejects.toMatchObject({
    details: { forbiddenIds: [fixture.evaluation.id] },
  });
});

test('a save with one stale row names it and stores nothing', async () => {
  const { teacher, sheet, students, evaluation } = await storeMarkedSheet();
  const input = buildScoresInput(sheet, [buildScoreRow(students[0], 14), buildScoreRow(students[1], 9)]);
  await expect(runCommand(teacher, 'saveEvaluations', input)).rejects.toMatchObject({
    code: 'stale',
    details: { staleIds: [evaluation.id] },
  });
  expect(await listDocuments('evaluations', { sheetId: sheet.id })).toMatchObject([{ score: 10 }]);
});

test('a direct write that is sent again as a command is recognized, even after a correction', async () => {
  const fixture = await storeMarkedSheet();
  const { assistant, teacher, sheet, students } = fixture;
  const input = buildScoresInput(sheet, [buildScoreRow(students[1], 9)]);
  await writeAuthored(assistant, AUTHORED_TYPES.saveEvaluations, input);
  const [written] = await listDocuments('evaluations', { studentId: students[1].id });
  await changeFirstScore({ sheet, students: [students[1]], evaluation: written }, teacher, 11);
  await runCommand(assistant, 'saveEvaluations', input, written.saveId);
  expect(await readDocument('evaluations', written.id)).toMatchObject({ score: 11, history: [{ score: 9 }] });
});

test('the server refuses a score past the total, naming the student', async () => {
  const fixture = await storeMarkedSheet();
  await expect(changeFirstScore(fixture, fixture.teacher, 25)).rejects.toThrow(
    'Ayesha Siddiqua: The most is 20',
  );
});

test('a queued score still saves after its student was removed', async () => {
  const fixture = await storeMarkedSheet();
  await runCommand(fixture.admin, 'removeStudentFromBatch', {
    batchId: fixture.batch.id,
    studentId: fixture.students[0].id,
  });
  await changeFirstScore(fixture, fixture.assistant, 11);
  expect(await readDocument('evaluations', fixture.evaluation.id)).toMatchObject({ score: 11 });
});

test('a test’s new date reaches its rows', async () => {
  const fixture = await storeMarkedSheet();
  await editExamSet(fixture, { date: '2026-05-01' });
  expect(await readDocument('evaluations', fixture.evaluation.id)).toMatchObject({ date: '2026-05-01' });
});

test('a test with scores keeps its batch', async () => {
  const fixture = await storeMarkedSheet();
  await expect(editExamSet(fixture, { batchId: fixture.otherBatch.id })).rejects.toThrow(
    'its batch cannot change',
  );
});

test('a test with scores keeps its split', async () => {
  await expect(editExamSet(await storeMarkedSheet(), { split: { creative: 12, mcq: 8 } })).rejects.toThrow(
    'split cannot change',
  );
});

test('a test with scores cannot be deleted', async () => {
  const { admin, sheet } = await storeMarkedSheet();
  await expect(runCommand(admin, 'deleteExamSet', { id: sheet.id })).rejects.toThrow('it is used by 1 score');
});

test('a set’s total comes from its items and ignores later edits of the bank', async () => {
  const institute = await storeInstitute({}, ({ dataset, course, teacher }) => ({
    item: dataset.addExamItem(addTopic(dataset, course), teacher, { marks: 4 }),
  }));
  const { admin, batch, item } = institute;
  const input = buildCreateInput(
    buildExamSetFields({ batchId: batch.id, itemIds: [item.id], totalMarks: 99 }),
  );
  await runCommand(admin, 'saveExamSet', input);
  await runCommand(admin, 'saveExamItem', await buildEditInput('examItems', item, { marks: 9 }));
  await editExamSet({ admin, sheet: input }, { title: 'Renamed' });
  expect(await readDocument('examSets', input.id)).toMatchObject({ title: 'Renamed', totalMarks: 4 });
});
