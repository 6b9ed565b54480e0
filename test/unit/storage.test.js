import storage from '@react-native-async-storage/async-storage';
import { MEGABYTE } from '@batchslate/functions/domain/limits';
import { StorageError } from '../../app/services/errors.js';
import {
  readMirroredQuery,
  restrictMirror,
  writeMirroredQuery,
} from '../../app/services/reads/queryMirror.js';
import { closeDrafts, getDraft, openDrafts, storeDraft } from '../../app/services/storage/drafts.js';
import { openMirror, readMirror, writeMirror } from '../../app/services/storage/mirror.js';
import { generateInstitute } from '../../dev/demo/generateInstitute.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../support/limitedStorage.js').createLimitedStorage(),
);
jest.mock('../../app/services/crashReports.js', () => ({}));

function buildDraft(text) {
  return { label: 'Batch', route: { name: 'BatchForm' }, data: { text } };
}

async function mirrorInstitute(batchCount, studentCount) {
  const institute = generateInstitute({ seed: 3, batchCount, studentCount, emailDomain: 'example.com' });
  for (const name of ['batches', 'staff', 'rosters']) {
    await writeMirroredQuery(name, {}, { documents: institute.dataset.listDocuments(name) });
  }
  return institute;
}

beforeEach(async () => {
  storage.values.clear();
  storage.capacityBytes = 6 * MEGABYTE;
  await Promise.all([openMirror('imran'), openDrafts('imran')]);
});

test('5,000 students are mirrored whole', async () => {
  await mirrorInstitute(100, 5000);
  expect(await readMirroredQuery('rosters', {})).toMatchObject({
    isPartial: false,
    documents: { length: 100 },
  });
});

test('at 50,000 students the batches and an opened roster stay, and the rest is marked partial', async () => {
  const { dataset } = await mirrorInstitute(1000, 50000);
  const openedRoster = dataset.listDocuments('rosters').at(-1);
  await writeMirroredQuery('roster', { batchId: openedRoster.id }, { documents: [openedRoster] });

  const rosters = await readMirroredQuery('rosters', {});
  expect(rosters.isPartial).toBe(true);
  expect(rosters.documents.map(({ id }) => id)).toContain(openedRoster.id);
  expect((await readMirroredQuery('batches', {})).documents).toHaveLength(1000);
  expect(storage.getUsedBytes()).toBeLessThan(4 * MEGABYTE);
});

test('the least recently used entry is evicted first', async () => {
  const clock = jest.spyOn(Date, 'now');
  for (const [index, key] of ['first', 'second', 'first', 'third'].entries()) {
    clock.mockReturnValue(index + 1);
    await writeMirror(key, 'x'.repeat(MEGABYTE / 2));
  }
  clock.mockRestore();
  const values = await Promise.all(['first', 'second', 'third'].map(readMirror));
  expect(values.map(Boolean)).toEqual([true, false, true]);
});

test('a narrower scope removes the other batches from storage', async () => {
  const { dataset, staff } = await mirrorInstitute(6, 12);
  await restrictMirror(staff.teacher);
  const storedText = [...storage.values.values()].join();
  expect(
    dataset
      .listDocuments('batches')
      .filter(({ code }) => storedText.includes(code))
      .map(({ id }) => id)
      .sort(),
  ).toEqual(staff.teacher.batchIds);
  expect(await readMirroredQuery('rosters', {})).toMatchObject({
    isPartial: false,
    documents: { length: 3 },
  });
});

test('the mirror gives way to a draft when storage is full', async () => {
  await writeMirror('sheet', 'x'.repeat(5000));
  storage.capacityBytes = storage.getUsedBytes();
  await storeDraft('form', buildDraft('typed'));
  await openDrafts('imran');
  expect([getDraft('form'), await readMirror('sheet')]).toEqual([buildDraft('typed'), undefined]);
});

test('a draft that cannot be stored rejects', async () => {
  storage.capacityBytes = 0;
  await expect(storeDraft('form', buildDraft('typed'))).rejects.toBeInstanceOf(StorageError);
});

test('the last of several quick edits is the one stored', async () => {
  ['1', '12', '123'].forEach((text) => storeDraft('form', buildDraft(text)));
  await closeDrafts({ shouldErase: false });
  await openDrafts('imran');
  expect(getDraft('form')).toEqual(buildDraft('123'));
});

test('drafts belong to one person', async () => {
  await storeDraft('form', buildDraft('typed'));
  await openDrafts('tania');
  expect(getDraft('form')).toBeUndefined();
});

test.each([
  ['damaged', '{"version":1,"val'],
  ['newer', '{"version":2,"value":{}}'],
])('a %s draft is counted and left in place', async (_label, text) => {
  storage.values.set('batchslate/imran/drafts/form', text);
  expect(await openDrafts('imran')).toBe(1);
  expect(storage.values.get('batchslate/imran/drafts/form')).toBe(text);
});

test('a damaged mirror entry reads as never loaded', async () => {
  await writeMirroredQuery('batches', {}, { documents: [] });
  storage.values.set('batchslate/imran/mirror/["batches",{}]', '{"version":1,"value":7}');
  expect(await readMirroredQuery('batches', {})).toBeUndefined();
});
