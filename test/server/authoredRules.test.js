import { Timestamp as AdminTimestamp } from 'firebase-admin/firestore';
import { Timestamp } from 'firebase/firestore';
import { AUTHORED_TYPES } from '@batchslate/functions/domain/authoredDocuments';
import { contentFieldsSchema } from '@batchslate/functions/domain/schemas/content';
import { examItemFieldsSchema } from '@batchslate/functions/domain/schemas/exams';
import { findScoreError } from '@batchslate/functions/domain/scores';
import { buildExamSheet, buildGeneralSheet } from '@batchslate/functions/domain/sheets';
import {
  addTopic,
  buildCreateInput,
  buildInstitute,
  buildMcqFields,
  buildScoreRow,
  buildScoresInput,
} from '../factories.js';
import { backend, updateDocument } from '../support/backend.js';
import { isAllowed, writeAuthored } from './rulesClient.js';

const { dataset, teacher, admin, course, batch, students } = buildInstitute({ studentCount: 200 });
const topic = addTopic(dataset, course);
const otherBatch = dataset.addBatch(course, { name: 'Chemistry A' });
const splitSheet = buildExamSheet(dataset.addExamSet(batch, { split: { creative: 12, mcq: 8 } }));
const bulkSheet = buildExamSheet(dataset.addExamSet(batch, { split: { creative: 12, mcq: 8 } }));
const otherBatchSet = dataset.addExamSet(otherBatch);
const generalSheet = buildGeneralSheet({ batchId: batch.id, date: dataset.today });
const storedRows = students
  .slice(100)
  .map((student) => dataset.addEvaluation(splitSheet, student, teacher, { score: 10 }));
const unusedStudents = students.slice(0, 100);
const contentFields = contentFieldsSchema.parse(
  dataset.addContentItem(topic, teacher, { batchIds: [batch.id] }),
);

function writeRows(sheet, rows, options) {
  return isAllowed(
    writeAuthored(teacher, AUTHORED_TYPES.saveEvaluations, buildScoresInput(sheet, rows), options),
  );
}

function rewriteRow(stored, tamperedFields) {
  const row = buildScoreRow({ id: stored.studentId }, 15, { parts: { creative: 10, mcq: 5 } });
  return writeRows(splitSheet, [row], { stored, tamperedFields });
}

beforeAll(() => backend.storeDataset(dataset));

describe('evaluations', () => {
  test('200 rows pass in one write batch', async () => {
    const rows = students.map((student) => buildScoreRow(student, 15, { parts: { creative: 10, mcq: 5 } }));
    expect(await writeRows(bulkSheet, rows)).toBe(true);
  });

  test.each([
    [true, splitSheet, { score: 0 }],
    [true, splitSheet, { score: 20 }],
    [true, splitSheet, { score: 4.13 }],
    [true, splitSheet, { score: 0.8, parts: { creative: 0.1, mcq: 0.7 } }],
    [true, splitSheet, { status: 'absent', score: null }],
    [true, generalSheet, { score: 100 }],
    [false, generalSheet, { score: 100.01 }],
    [false, generalSheet, { score: 2, parts: { creative: 1, mcq: 1 } }],
    [false, splitSheet, { score: 25 }],
    [false, splitSheet, { score: -1 }],
    [false, splitSheet, { score: 7.125 }],
    [false, splitSheet, { score: null }],
    [false, splitSheet, { status: 'absent', score: 0 }],
    [false, splitSheet, { score: 13, parts: { creative: 13, mcq: 0 } }],
    [false, splitSheet, { score: 9, parts: { creative: 5, mcq: 5 } }],
  ])('the rules and the domain both give %s (case %#)', async (expected, sheet, fields) => {
    const row = buildScoreRow(unusedStudents.pop(), null, fields);
    expect({ rules: await writeRows(sheet, [row]), domain: findScoreError(row, sheet) === null }).toEqual({
      rules: expected,
      domain: expected,
    });
  });

  test.each([
    ['an extra field', { grade: 'A' }],
    ['a forged history', { history: [{ score: 1 }] }],
    ['a remark past 500 characters', { remark: 'x'.repeat(501) }],
    ['a client clock', { updatedAt: new Date() }],
    ['a correction mark', { correctedBy: teacher.id }],
    ['another date than its set', { date: '2020-01-01' }],
    ['another sheet than its id', { sheetId: bulkSheet.id, examSetId: bulkSheet.id }],
  ])('a new row with %s is denied', async (_label, tamperedFields) => {
    expect(await writeRows(splitSheet, [buildScoreRow(unusedStudents.pop(), 10)], { tamperedFields })).toBe(
      false,
    );
  });

  test('a row for a student outside the roster is denied', async () => {
    expect(await writeRows(generalSheet, [buildScoreRow({ id: 'stranger' }, 10)])).toBe(false);
  });

  test('a row on another batch’s exam set is denied', async () => {
    expect(
      await writeRows({ ...buildExamSheet(otherBatchSet), batchId: batch.id }, [
        buildScoreRow(students[0], 10),
      ]),
    ).toBe(false);
  });

  test('the owner updates a row with parts', async () => {
    expect(await rewriteRow(storedRows.pop())).toBe(true);
  });

  test('an update cannot drop the history', async () => {
    expect(await rewriteRow(storedRows.pop(), { history: [] })).toBe(false);
  });

  test('the owner cannot update a corrected row', async () => {
    const stored = storedRows.pop();
    await updateDocument('evaluations', stored.id, { correctedBy: admin.id });
    expect(await rewriteRow(stored)).toBe(false);
  });

  test.each([
    [123456000, true],
    [123000000, false],
  ])('staleness is compared to the microsecond: base %d ns is allowed: %s', async (nanoseconds, expected) => {
    const stored = storedRows.pop();
    await updateDocument('evaluations', stored.id, { updatedAt: new AdminTimestamp(1700000000, 123456000) });
    expect(await rewriteRow({ ...stored, updatedAt: new Timestamp(1700000000, nanoseconds) })).toBe(expected);
  });
});

async function judgeItem(type, schema, fields) {
  return {
    rules: await isAllowed(writeAuthored(teacher, type, buildCreateInput(fields))),
    domain: schema.safeParse(fields).success,
  };
}

test.each([
  [true, { options: ['a', 'b', 'c', 'd', 'e', 'f'], correctIndex: 5, marks: 100 }],
  [false, { correctIndex: null }],
  [false, { correctIndex: 2 }],
  [false, { options: ['a'], correctIndex: 0 }],
  [false, { options: ['a', ' '] }],
  [false, { options: ['a', 'b', 'c', 'd', 'e', 'f', 'g'] }],
  [false, { marks: 0 }],
  [false, { marks: 100.5 }],
  [false, { question: '' }],
])('exam item: the rules and the schema both give %s for %j', async (expected, fields) => {
  const verdicts = await judgeItem(
    AUTHORED_TYPES.saveExamItem,
    examItemFieldsSchema,
    buildMcqFields({ topicId: topic.id, ...fields }),
  );
  expect(verdicts).toEqual({ rules: expected, domain: expected });
});

test.each([
  [true, { published: true }],
  [true, { documentUrl: null, fileName: 'notes.pdf', sizeBytes: 50 * 1024 * 1024 }],
  [false, { documentUrl: null, fileName: 'notes.pdf', sizeBytes: 50 * 1024 * 1024 + 1 }],
  [false, { documentUrl: null, fileName: 'notes.pdf', sizeBytes: 10, published: true }],
  [false, { documentUrl: 'javascript:alert(1)' }],
  [false, { published: true, batchIds: [] }],
  [false, { type: 'video' }],
  [false, { title: '' }],
])('content item: the rules and the schema both give %s for %j', async (expected, fields) => {
  const verdicts = await judgeItem(AUTHORED_TYPES.saveContentItem, contentFieldsSchema, {
    ...contentFields,
    ...fields,
  });
  expect(verdicts).toEqual({ rules: expected, domain: expected });
});
