import { buildGeneralSheet } from '@batchslate/functions/domain/sheets';
import { createSheetStore } from '../../app/screens/evaluations/sheetStore.js';
import { buildInstitute } from '../factories.js';

const { teacher, assistant } = buildInstitute();

function createStore() {
  return createSheetStore({
    sheet: buildGeneralSheet({ batchId: 'batch', date: '2027-01-08' }),
    staff: teacher,
    evaluationsByStudentId: new Map(),
  });
}

function deliverScore(store, score, seconds) {
  const evaluation = {
    status: 'scored',
    score,
    parts: null,
    remark: '',
    evaluatedBy: assistant.id,
    updatedAt: { seconds, nanoseconds: 0 },
  };
  store.setState({ evaluationsByStudentId: new Map([['mitu', evaluation]]) });
}

function typeScore(store, score) {
  store.editRows([['mitu', { score }]], 'mitu/score');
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
