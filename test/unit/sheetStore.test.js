import { buildHistoryEntry } from '@batchslate/functions/domain/authoredDocuments';
import { createSheetStore } from '../../app/screens/evaluations/sheetStore.js';
import { buildInstitute } from '../factories.js';

const { teacher, assistant } = buildInstitute();

const SCORE_CELL = { studentId: 'mitu', column: 'score' };
const CREATIVE_CELL = { studentId: 'mitu', column: 'creative' };

function createStore() {
  return createSheetStore({
    sheet: { totalMarks: 100, split: { creative: 70, mcq: 30 } },
    staff: teacher,
    evaluationsByStudentId: new Map(),
    isLive: true,
  });
}

function deliverScore(store, score, seconds, fields) {
  const { evaluation: previous } = store.getRow('mitu');
  const evaluation = {
    status: 'scored',
    score,
    parts: null,
    remark: '',
    evaluatedBy: assistant.id,
    saveId: `save-${seconds}`,
    updatedAt: { seconds, nanoseconds: 0 },
    history: previous ? [buildHistoryEntry(previous)] : [],
    ...fields,
  };
  store.applyContext({ evaluationsByStudentId: new Map([['mitu', evaluation]]) });
}

function typeScore(store, score) {
  store.editCell(SCORE_CELL, score);
}

test('a colleague’s equal value is no conflict', () => {
  const store = createStore();
  typeScore(store, '12');
  deliverScore(store, 12, 1);
  expect(store.getRow('mitu')).toMatchObject({ hasConflict: false, isChanged: false });
});

test('typing on in a conflicting row does not resolve the conflict', () => {
  const store = createStore();
  typeScore(store, '1');
  deliverScore(store, 12, 1);
  typeScore(store, '14');
  expect(store.getRow('mitu').hasConflict).toBe(true);
});

test('retyping the saved value leaves no draft', () => {
  const store = createStore();
  deliverScore(store, 12, 1);
  typeScore(store, '1');
  typeScore(store, '12');
  expect(store.getState().entries).toEqual({});
});

test('a digit typed while a save is being stored stays, on top of that save', () => {
  const store = createStore();
  typeScore(store, '1');
  const submittedEntries = store.getState().entries;
  typeScore(store, '15');
  store.clearSubmitted(submittedEntries, { saveId: 'first', savedStudentIds: ['mitu'] });
  expect(store.getState().entries).toMatchObject({ mitu: { score: '15', base: { saveId: 'first' } } });
});

test('keeping my remark in a conflict keeps the colleague’s score', () => {
  const store = createStore();
  store.editRows([['mitu', { remark: 'Neat work' }]]);
  deliverScore(store, 17, 1);
  store.resolveConflicts(['mitu'], { shouldKeepMine: true });
  expect(store.getRow('mitu')).toMatchObject({
    hasConflict: false,
    values: { score: 17, remark: 'Neat work' },
  });
});

test('a score typed after a colleague’s arrived in the active row is a conflict', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  deliverScore(store, 7, 1);
  typeScore(store, '8');
  expect(store.getRow('mitu').hasConflict).toBe(true);
});

test('a score typed after keeping the colleague’s is no conflict', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  deliverScore(store, 7, 1);
  typeScore(store, '8');
  store.resolveConflicts(['mitu'], { shouldKeepMine: false });
  typeScore(store, '9');
  expect(store.getRow('mitu').hasConflict).toBe(false);
});

test('a score typed after my own save of the active row is no conflict', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  deliverScore(store, 7, 1, { pendingSaveId: 'save-1', isWaiting: true });
  deliverScore(store, 7, 1);
  typeScore(store, '8');
  expect(store.getRow('mitu').hasConflict).toBe(false);
});

test('keeping my creative marks in a conflict keeps the colleague’s MCQ marks', () => {
  const store = createStore();
  deliverScore(store, 60, 1, { parts: { creative: 40, mcq: 20 } });
  store.editCell(CREATIVE_CELL, '45');
  deliverScore(store, 64, 2, { parts: { creative: 40, mcq: 24 } });
  store.resolveConflicts(['mitu'], { shouldKeepMine: true });
  expect(store.getRow('mitu').values.parts).toEqual({ creative: 45, mcq: 24 });
});

test('erasing a mistyped part restores the saved total', () => {
  const store = createStore();
  deliverScore(store, 55, 1);
  store.editCell(CREATIVE_CELL, '4');
  store.editCell(CREATIVE_CELL, '');
  expect(store.getState().entries).toEqual({});
});

test('undo after returning to a cell restores its earlier score', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  typeScore(store, '12');
  store.activateCell(null);
  store.activateCell(SCORE_CELL);
  typeScore(store, '5');
  store.undoEdit();
  expect(store.getRow('mitu').values.score).toBe(12);
});

test.each([
  ['leaves the draft when it equals the server’s', true, []],
  ['stays in the draft when it equals a copy that may be outdated', false, ['mitu']],
])('a typed score %s', (_, isLive, expectedIds) => {
  const store = createStore();
  store.setState({ isLive });
  typeScore(store, '12');
  deliverScore(store, 12, 1);
  store.dropRedundantEntries();
  expect(Object.keys(store.getState().entries)).toEqual(expectedIds);
});

test('keeping my score in a conflict keeps it even when it equals the earlier one', () => {
  const store = createStore();
  deliverScore(store, 10, 1);
  store.activateCell(SCORE_CELL);
  deliverScore(store, 15, 2);
  typeScore(store, '10');
  store.resolveConflicts(['mitu'], { shouldKeepMine: true });
  expect(store.getRow('mitu')).toMatchObject({ hasConflict: false, values: { score: 10 } });
});

test('a colleague’s correction of my unconfirmed save conflicts with my next edit', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  deliverScore(store, 5, 1, { pendingSaveId: 'save-1', isWaiting: true });
  deliverScore(store, 7, 2);
  typeScore(store, '6');
  expect(store.getRow('mitu').hasConflict).toBe(true);
});

test('my own earlier score that loads under the cursor is no conflict', () => {
  const store = createStore();
  store.activateCell(SCORE_CELL);
  deliverScore(store, 10, 1, { evaluatedBy: teacher.id });
  typeScore(store, '11');
  expect(store.getRow('mitu').hasConflict).toBe(false);
});

test('erasing a mistyped part restores a total that is only in the draft', () => {
  const store = createStore();
  deliverScore(store, 50, 1);
  typeScore(store, '65');
  store.editCell(CREATIVE_CELL, '4');
  store.editCell(CREATIVE_CELL, '');
  expect(store.getRow('mitu').values.score).toBe(65);
});

test('undo does not bring back a score that a colleague’s equal one made redundant', () => {
  const store = createStore();
  typeScore(store, '12');
  store.editRows([['rafi', { score: '5' }]]);
  deliverScore(store, 12, 1);
  store.dropRedundantEntries();
  store.undoEdit();
  expect(store.getState().entries).toEqual({});
});
