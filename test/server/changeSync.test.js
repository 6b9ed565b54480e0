import storage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@batchslate/functions/domain/dates';
import { readMirroredQuery, writeMirroredQuery } from '../../app/services/reads/queryMirror.js';
import { getCurrentStaff } from '../../app/stores/sessionStore.js';
import { buildBatchFields, buildCreateInput, buildRosterRow } from '../factories.js';
import { buildEditInput, runCommand, updateDocument } from '../support/backend.js';
import { TEST_PORTS } from '../support/testBackend.js';
import { waitUntil } from '../support/waitUntil.js';
import { startHeadlessApp } from './headlessApp.js';
import { dispatchInProcess } from './parallelCalls.js';
import { storeInstitute } from './storeInstitute.js';

// More than one listener holds before it starts again from the latest revision.
const OTHER_BATCH_COUNT = 31;

let institute, app;

async function listBatchNames() {
  return (await app.readDocuments('batches')).map(({ name }) => name);
}

async function listMemberNames() {
  const rosters = await app.readDocuments('rosters');
  return rosters.flatMap(({ members }) => Object.values(members).map(({ name }) => name));
}

async function renameBatch(batch, name) {
  await runCommand(institute.owner, 'saveBatch', await buildEditInput('batches', batch, { name }));
}

function addStudent(name) {
  const input = { batchId: institute.batch.id, rows: [buildRosterRow(name)], knownStudentIds: [] };
  return runCommand(institute.owner, 'importStudents', input);
}

/** Mirrors the batches and rosters of `staff`, and runs `changeData` between that run and the next. */
async function restartAround(staff, changeData) {
  app = await startHeadlessApp(staff, TEST_PORTS);
  for (const name of ['batches', 'rosters']) {
    await app.readDocuments(name);
    await waitUntil(async () => (await readMirroredQuery(name, {}))?.cursor);
  }
  await app.kill();
  await changeData();
  app = await startHeadlessApp(staff, TEST_PORTS);
}

beforeEach(async () => {
  storage.values.clear();
  institute = await storeInstitute({}, ({ dataset, course, assistant }) => {
    const otherBatches = Array.from({ length: OTHER_BATCH_COUNT }, (_, index) =>
      dataset.addBatch(course, { name: `Other ${index}` }),
    );
    otherBatches.forEach((batch) => dataset.grantBatch(assistant, batch));
    return { otherBatches };
  });
});

afterEach(() => app.kill());

describe.each(['admin', 'assistant'])('for an %s', (role) => {
  test('a restart downloads no batch whose revision is unchanged', async () => {
    await restartAround(institute[role], () =>
      updateDocument('batches', institute.batch.id, { name: 'Unstamped' }),
    );
    expect(await listBatchNames()).toContain('Physics A');
  });

  test('an edit made while the app was closed arrives beside the unchanged batches', async () => {
    await restartAround(institute[role], () => renameBatch(institute.batch, 'Renamed'));
    const expectedNames = ['Renamed', ...institute.otherBatches.map(({ name }) => name)];
    expect((await listBatchNames()).sort()).toEqual(expectedNames.sort());
  });

  test('a batch deleted while the app was closed goes', async () => {
    await restartAround(institute[role], () =>
      runCommand(institute.owner, 'deleteBatch', { id: institute.batch.id }),
    );
    await waitUntil(() => !getCurrentStaff().batchIds.includes(institute.batch.id));
    expect(await listBatchNames()).toHaveLength(OTHER_BATCH_COUNT);
  });

  test('a student added while the app was closed arrives', async () => {
    await restartAround(institute[role], () => addStudent('Mitu Das'));
    expect(await listMemberNames()).toEqual(['Mitu Das']);
  });
});

test('a granted batch arrives although its revision is old', async () => {
  const { owner, teacher, otherBatches } = institute;
  await renameBatch(institute.batch, 'Renamed');
  const input = await buildEditInput('staff', teacher, { grantedBatchIds: [otherBatches[0].id] });
  await restartAround(teacher, () => runCommand(owner, 'saveStaff', input));
  await waitUntil(() => getCurrentStaff().batchIds.length === 2);
  expect((await listBatchNames()).sort()).toEqual(['Other 0', 'Renamed']);
});

test('a roster whose latest copy was not stored is read again', async () => {
  await addStudent('Mitu Das');
  const outdatedRoster = { id: institute.batch.id, members: {}, revision: 1 };
  await restartAround(institute.admin, () =>
    writeMirroredQuery('roster', { batchId: outdatedRoster.id }, { documents: [outdatedRoster] }),
  );
  expect(await listMemberNames()).toEqual(['Mitu Das']);
});

test('after a week everything is read again', async () => {
  await restartAround(institute.admin, async () => {
    await updateDocument('batches', institute.batch.id, { name: 'Unstamped' });
    const { documents, cursor } = await readMirroredQuery('batches', {});
    await writeMirroredQuery(
      'batches',
      {},
      { documents, cursor: { ...cursor, createdAt: Date.now() - 7 * DAY_MS } },
    );
  });
  expect(await listBatchNames()).toContain('Unstamped');
});

test('an open app misses none of many quick changes', async () => {
  app = await startHeadlessApp(institute.admin, TEST_PORTS);
  await app.readDocuments('batches');
  const names = Array.from({ length: 25 }, (_, index) => `New ${index}`);
  for (const name of names) {
    const fields = buildBatchFields({ name, courseId: institute.course.id });
    await dispatchInProcess(institute.owner, 'saveBatch', buildCreateInput(fields));
  }
  await waitUntil(async () => (await listBatchNames()).includes(names.at(-1)));
  expect(await listBatchNames()).toEqual(expect.arrayContaining(names));
});
