import { buildBatchFields, buildCreateInput, buildScoreRow, buildScoresInput } from '../factories.js';
import { buildEditInput, listDocuments, readDocument, runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { TEST_PORTS } from '../support/testBackend.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

const OFFLINE_BANNER = 'Offline – showing saved data; changes will sync';

function isBackendUrl(url) {
  return Number(url.port) !== TEST_PORTS.app;
}

/** Visits only Home while online, then starts the app again at `path` with the server unreachable. */
async function startOffline(openApp, fixture, staff, path = '/') {
  const device = await openApp(fixture.dataset, staff);
  await expect
    .poll(() => device.readStorage())
    .toMatch(/^(?=.*Weekly test)(?=.*Ayesha)(?=.*HSC Science)(?=.*Shirin)(?=.*pendingRequests)/s);
  await device.context.route(isBackendUrl, (route) => route.abort());
  await device.page.goto(path);
  await expect(device.findText(OFFLINE_BANNER)).toBeVisible();
  return device;
}

function startOfflineAtBatch(openApp, fixture) {
  return startOffline(
    openApp,
    fixture,
    fixture.admin,
    buildPath('BatchDetail', { batchId: fixture.batch.id }),
  );
}

function restoreNetwork(device) {
  return device.context.unroute(isBackendUrl);
}

async function editBatch(device, fieldLabel, text) {
  await device.tapButton('Edit batch');
  await device.fillField(fieldLabel, text);
  await device.tapButton('Save batch');
  await device.findButton('Edit batch').waitFor();
}

test('check 11: offline, the saved list and the banner show, and Accept is disabled', async ({ openApp }) => {
  const { dataset, admin, batch } = buildSheetFixture();
  dataset.addRequest(batch);
  const device = await openApp(dataset, admin, '/requests');
  await expect(device.findButton('Accept Rafi Ahmed')).toBeEnabled();
  await device.context.setOffline(true);
  await device.tapButton('Back');
  await device.tapTab('Batches');
  await expect(device.findText(OFFLINE_BANNER)).toBeVisible();
  await device.tapButton(/Physics A.*seats/);
  await device.tapTab('Requests (1)');
  await expect(device.findButton('Accept Rafi Ahmed')).toBeDisabled();
  await expect(device.findButton('Accept Rafi Ahmed')).toContainText('Needs a connection');
});

test('sign-in is disabled when the server does not answer', async ({ openApp }) => {
  const device = await openApp(null);
  await device.context.route(isBackendUrl, () => {});
  await device.page.reload();
  await expect(device.findText(OFFLINE_BANNER)).toBeVisible();
  await expect(device.findButton('Send code')).toBeDisabled();
});

test('a cold start offline has Home, the timetable and student search', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(openApp, fixture, fixture.teacher);
  await device.tapButton('Timetable');
  await expect(device.findText('1 batch · 3 h a week')).toBeVisible();
  await device.tapButton('Back');
  await device.tapButton('Students: 8');
  await device.fillSearch('mitu');
  await expect(device.findButton(/ roll \d/)).toHaveText([/Mitu Das/]);
});

test('what was never loaded says so', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(openApp, fixture, fixture.admin, '/audit-log');
  await expect(device.findText('This is not saved on this phone yet')).toBeVisible();
});

test('a sheet that was never opened is marked offline, survives a restart, and syncs', async ({
  openApp,
}) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(openApp, fixture, fixture.teacher, '/evaluations');
  await device.tapButton(/Physics A/);
  await device.tapButton(/Weekly test/);
  await fixture.findCell(device, 2).fill('17');
  await device.tapButton('Save');
  await expect(device.findText('Saved on this phone · waiting to sync')).toBeVisible();
  await device.page.reload();
  await expect(fixture.findCell(device, 2)).toHaveValue('17');
  await restoreNetwork(device);
  await expect(device.findText('All saved')).toBeVisible();
  expect(await fixture.readScoresByRoll()).toEqual({ 2: 17 });
});

test('a new paper test and its scores both land', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(
    openApp,
    fixture,
    fixture.teacher,
    buildPath('ExamSetForm', { batchId: fixture.batch.id }),
  );
  await device.fillField('Title', 'Surprise quiz');
  await device.fillField('Total marks', '10');
  await device.tapButton('Save test');
  await fixture.findCell(device, 1).fill('9');
  await device.tapButton('Save');
  await restoreNetwork(device);
  await expect.poll(fixture.readScoresByRoll).toEqual({ 1: 9 });
});

test('queued scores that turn out stale come back into the grid as a conflict', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(openApp, fixture, fixture.teacher, fixture.path);
  for (const [roll, score] of [
    [1, '13'],
    [2, '9'],
    [1, '14'],
  ]) {
    await fixture.findCell(device, roll).fill(score);
    await device.tapButton('Save');
    await expect(device.findText('waiting to sync')).toBeVisible();
  }
  await runCommand(
    fixture.assistant,
    'saveEvaluations',
    buildScoresInput(fixture.sheet, [buildScoreRow(fixture.students[0], 12)]),
  );
  await restoreNetwork(device);
  await device.tapButton('Use mine: 14');
  await saveSheet(device);
  expect(await fixture.readScoresByRoll()).toEqual({ 1: 14, 2: 9 });
});

test('two queued edits of one batch show at once and both land', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOfflineAtBatch(openApp, fixture);
  await editBatch(device, 'Capacity', '50');
  await editBatch(device, 'Name', 'Physics Prime');
  await expect(device.findText('8 of 50 seats')).toBeVisible();
  await expect(device.findText('2 saves waiting to sync')).toBeVisible();
  await restoreNetwork(device);
  await expect
    .poll(() => readDocument('batches', fixture.batch.id))
    .toMatchObject({ capacity: 50, name: 'Physics Prime' });
});

test('a new batch waits for its code, and a clash found on syncing is fixed from "Waiting to sync"', async ({
  openApp,
}) => {
  const fixture = buildSheetFixture();
  const device = await startOffline(openApp, fixture, fixture.admin, '/batches');
  await device.tapButton('Add batch');
  await device.fillField('Name', 'Physics B');
  await device.findRole('checkbox', 'Sunday').click();
  await device.fillField('Room (optional)', 'Lab');
  await device.tapButton('Save batch');
  await device.tapButton('Back');
  await expect(device.findButton(/Physics B.*Its code comes when it syncs.*Waiting to sync/)).toBeVisible();
  await device.expectAccessible('BatchesOffline');

  const rivalFields = buildBatchFields({
    name: 'Rival',
    courseId: fixture.course.id,
    days: [7],
    startTime: '16:00',
    endTime: '17:00',
    room: 'Lab',
  });
  await runCommand(fixture.owner, 'saveBatch', buildCreateInput(rivalFields));
  await restoreNetwork(device);
  await device.tapButton('1 save could not be stored');
  await expect(device.findText('Physics B clashes with Rival')).toBeVisible();
  await device.expectAccessible('UnsentWorkRejected');
  await device.tapButton('Open Batch: Physics B');
  await device.tapButton('17:00–18:00');
  await device.tapButton('Save batch');
  await expect(device.findButton('Copy code')).toBeVisible();
  await device.tapButton('Back');
  await expect(device.findText('Everything has reached the server')).toBeVisible();
});

test('a refused save holds up no unrelated save, and can be discarded', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOfflineAtBatch(openApp, fixture);
  await editBatch(device, 'Capacity', '50');
  await device.page.goto('/course-form');
  await device.fillField('Title', 'Spoken English');
  await device.tapButton('Save course');
  await device.tapButton('2 saves waiting to sync');
  await runCommand(
    fixture.owner,
    'saveBatch',
    await buildEditInput('batches', fixture.batch, { room: 'Room 9' }),
  );
  await restoreNetwork(device);

  await expect(device.findText('Changed by someone else – reload')).toBeVisible();
  await expect.poll(() => listDocuments('courses', { instituteId: fixture.instituteId })).toHaveLength(2);
  await device.tapButton('Discard Batch: Physics A');
  await device.tapButton('Discard');
  await expect(device.findText('Everything has reached the server')).toBeVisible();
});

test('signing out warns of unsent work, then clears the phone', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('17');
  await device.tapButton('Back');
  await device.tapButton('Settings');
  await device.tapButton('Sign out');
  await expect(device.findRole('dialog')).toContainText('This phone has 1 draft');
  await device.tapButton('Sign out');
  await expect(device.findButton('Send code')).toBeVisible();
  await expect.poll(() => device.readStorage()).toBe('');
});

test('a deactivated person’s draft is kept, and another account sees none of it', async ({ openApp }) => {
  const { dataset, owner, teacher, assistant, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('17.25');
  await runCommand(owner, 'setStaffActive', { id: teacher.id, active: false });
  await expect(device.findText('Kept on this phone: 1 draft')).toBeVisible();
  await device.signIn(assistant);
  await device.page.goto(path);
  await expect(findCell(device, 1)).toHaveValue('');
  expect(await device.readStorage()).toContain('17.25');
});

test('losing a batch clears it from the phone and keeps what was typed', async ({ openApp }) => {
  const { dataset, owner, teacher, batch, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('17.25');
  await expect.poll(() => device.readStorage()).toContain('Ayesha Siddiqua');
  await runCommand(owner, 'saveBatch', await buildEditInput('batches', batch, { instructorIds: [] }));
  await expect(
    device.findText('You no longer have access to some batches. Kept on this phone: 1 draft.'),
  ).toBeVisible();
  await expect(findCell(device, 1)).toBeHidden();
  await expect.poll(() => device.readStorage()).not.toContain('Ayesha Siddiqua');
  expect(await device.readStorage()).toContain('17.25');
});

test('a draft that cannot be stored is not reported as kept', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).waitFor();
  await device.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });
  await findCell(device, 1).fill('17');
  await expect(device.findText('Not kept: this phone’s storage is full')).toBeVisible();
});

test('a queued edit of a student shows in the list, marked as waiting', async ({ openApp }) => {
  const { dataset, teacher, students } = buildSheetFixture();
  const device = await openApp(dataset, teacher, buildPath('StudentForm', { studentId: students[0].id }));
  await device.fillField('Name', 'Ayesha Khan');
  await expect.poll(() => device.readStorage()).toContain('joinedOn');
  await device.context.setOffline(true);
  await device.tapButton('Save student');
  await device.tapTab('Students');
  await expect(device.findButton(/^Ayesha Khan/)).toContainText('Waiting to sync');
});

test('two queued edits of one batch are discarded together', async ({ openApp }) => {
  const fixture = buildSheetFixture();
  const device = await startOfflineAtBatch(openApp, fixture);
  await editBatch(device, 'Capacity', '55');
  await editBatch(device, 'Capacity', '60');
  await device.tapButton('2 saves waiting to sync');
  await device.tapButton('Discard Batch: Physics A');
  await device.tapButton('Discard');
  await expect(device.findText('Everything has reached the server')).toBeVisible();
});

test('a capacity below the roster is refused offline too', async ({ openApp }) => {
  const fixture = buildSheetFixture({ studentCount: 3 });
  const device = await startOffline(
    openApp,
    fixture,
    fixture.admin,
    buildPath('BatchForm', { batchId: fixture.batch.id }),
  );
  await device.fillField('Capacity', '2');
  await device.tapButton('Save batch');
  await expect(device.findText('The batch already has 3 students')).toBeVisible();
});
