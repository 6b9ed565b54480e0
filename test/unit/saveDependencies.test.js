import { listSendableSaves } from '../../app/services/saves/saveDependencies.js';
import { buildScoreRow, buildScoresInput } from '../factories.js';

const STORED_BASE = { updatedAt: { seconds: 1, nanoseconds: 0 } };

function buildRecordSave(name, id, base, fields = {}) {
  return { name, input: { id, base, fields } };
}

function buildScoresSave(studentId) {
  return {
    name: 'saveEvaluations',
    input: buildScoresInput({ batchId: 'batch', examSetId: 'quiz', date: '2027-01-08' }, [
      buildScoreRow({ id: studentId }, 5),
    ]),
  };
}

test.each([
  [
    'an edit of the same record',
    buildRecordSave('saveBatch', 'batch', STORED_BASE),
    buildRecordSave('saveBatch', 'batch', { saveId: 'first' }),
    false,
  ],
  [
    'an edit of another record',
    buildRecordSave('saveBatch', 'batch', STORED_BASE),
    buildRecordSave('saveBatch', 'other', STORED_BASE),
    true,
  ],
  [
    'a batch in the uncreated course',
    buildRecordSave('saveCourse', 'course', null),
    buildRecordSave('saveBatch', 'batch', null, { courseId: 'course' }),
    false,
  ],
  [
    'scores on the uncreated test',
    buildRecordSave('saveExamSet', 'quiz', null),
    buildScoresSave('mitu'),
    false,
  ],
  [
    'scores on a test whose edit was rejected',
    buildRecordSave('saveExamSet', 'quiz', STORED_BASE),
    buildScoresSave('mitu'),
    true,
  ],
  ['the same student’s score', buildScoresSave('mitu'), buildScoresSave('mitu'), false],
  ['another student’s score', buildScoresSave('mitu'), buildScoresSave('omar'), true],
])('behind a rejected save: %s', (_label, rejectedSave, laterSave, isSendable) => {
  expect(listSendableSaves([{ ...rejectedSave, rejection: { code: 'stale' } }, laterSave])).toEqual(
    isSendable ? [laterSave] : [],
  );
});
