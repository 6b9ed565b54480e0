import { buildBatchFields, buildCreateInput, buildInstitute } from '../factories.js';
import { buildEditInput, listDocuments, readDocument, runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

async function fillBatch(device, { days, startTime, instructor }) {
  await device.fillField('Name', 'Physics B');
  for (const day of days) await device.findRole('checkbox', day).click();
  await device.fillField('Starts', startTime);
  if (!instructor) return;
  await device.tapButton('Add instructor');
  await device.findRole('radio', new RegExp(instructor.name)).click();
}

async function readSavedBatch(device, instituteId) {
  await expect(device.findRole('heading', 'Physics B')).toBeVisible();
  await expect(device.findButton('Copy code')).toBeVisible();
  const batches = await listDocuments('batches', { instituteId, name: 'Physics B' });
  expect(batches).toHaveLength(1);
  return batches[0];
}

test('check 2: a new batch is listed with a six-character code, on a second device too', async ({
  openApp,
}) => {
  const { dataset, instituteId, admin, owner } = buildInstitute();
  const device = await openApp(dataset, admin, '/batches');
  const secondDevice = await openApp(dataset, owner, '/batches');
  await device.tapButton('Add batch');
  await fillBatch(device, { days: ['Monday', 'Wednesday'], startTime: '10:00' });
  await device.fillField('Capacity', '2');
  await device.tapButton('Save batch');

  const { code } = await readSavedBatch(device, instituteId);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
  await device.tapButton('Back');
  const cardName = new RegExp(`Physics B.*${code}.*Mon, Wed · 10:00–11:00.*0 of 2 seats`);
  await expect(device.findButton(cardName)).toBeVisible();
  await expect(secondDevice.findButton(cardName)).toBeVisible();
});

test('check 3: an end before the start is a field error and saves nothing', async ({ openApp }) => {
  const { dataset, instituteId, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday'], startTime: '10:00' });
  await device.fillField('Ends', '09:00');
  await device.tapButton('Save batch');
  await expect(device.findRole('alert')).toHaveText('The end must be after the start');
  expect(await listDocuments('batches', { instituteId, name: 'Physics B' })).toEqual([]);
});

test('a class on three days with an instructor takes at most 12 taps from Home', async ({ openApp }) => {
  const { dataset, instituteId, admin, teacher } = buildInstitute();
  dataset.addCourse({ title: 'Spoken English' });
  const device = await openApp(dataset, admin);
  await device.page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await device.tapButton('New batch');
  await expect(device.findField('Name')).toBeFocused();
  await device.chooseOption('Course', 'HSC Science');
  await device.findField('Starts').click();
  await fillBatch(device, {
    days: ['Monday', 'Wednesday', 'Friday'],
    startTime: '10:00',
    instructor: teacher,
  });
  await device.tapButton('Save batch');

  expect(await readSavedBatch(device, instituteId)).toMatchObject({
    days: [1, 3, 5],
    endTime: '11:00',
    instructorIds: [teacher.id],
  });
  // A phone's time picker adds two taps: the hour, and OK.
  expect((await device.page.evaluate(() => window.tapCount)) + 2).toBeLessThanOrEqual(12);
});

test('a double tap on Save stores one batch', async ({ openApp }) => {
  const { dataset, instituteId, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday'], startTime: '10:00' });
  await device.findButton('Save batch').dblclick();
  const { id } = await readSavedBatch(device, instituteId);
  expect(await listDocuments('auditLogs', { entityId: id })).toHaveLength(1);
});

test('day chips start on the institute’s first weekday', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute({ instituteFields: { weekStartsOn: 6 } });
  const device = await openApp(dataset, admin, '/batch-form');
  await expect(device.findRole('checkbox')).toHaveText(['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
});

test('the instructor picker shows who is busy, with what, and their weekly hours', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday'], startTime: '17:00' });
  await device.tapButton('Add instructor');
  await expect(device.findRole('radio', 'Tania Akter 0 h a week Free')).toBeVisible();
  await device.expectAccessible('InstructorPicker');
  await device.fillSearch('imr');
  await expect(device.page.getByRole('dialog').getByRole('radio')).toHaveText(
    /Imran Hossain.*Teaches Physics A then · 3 h a week.*Busy/,
  );
});

test('a clash offers the nearest free times, and one tap takes one', async ({ openApp }) => {
  const { dataset, admin, teacher } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday', 'Wednesday'], startTime: '17:00', instructor: teacher });
  await expect(device.findText('Physics A meets Mon, 16:00–17:30')).toBeVisible();
  await expect(device.findButton('15:00–16:00')).toBeVisible();
  await device.expectAccessible('BatchFormClash');
  await device.tapButton('17:30–18:30');
  await expect(device.findText('Mon, Wed · 17:30–18:30 · 2 h a week')).toBeVisible();
  await expect(device.findText('is busy on')).toBeHidden();
});

test('saving over a clash needs a confirmation, which is audited', async ({ openApp }) => {
  const { dataset, admin, teacher } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday'], startTime: '17:00', instructor: teacher });
  await device.tapButton('Save batch');
  await device.tapButton('Save anyway');
  await device.chooseAction('Physics B', 'History');
  await expect(
    device.findText('Nadia Rahman confirmed that Physics B clashes with Physics A.'),
  ).toBeVisible();
});

test('the second of two admins who book one instructor at once is asked', async ({ openApp }) => {
  const { dataset, admin, owner, teacher, course } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday'], startTime: '10:00', instructor: teacher });
  await device.page.route('**/runCommand', async (route) => {
    const rivalFields = buildBatchFields({ name: 'Rival', courseId: course.id, instructorIds: [teacher.id] });
    if (route.request().postData()?.includes('saveBatch')) {
      await runCommand(owner, 'saveBatch', buildCreateInput(rivalFields));
    }
    await route.continue();
  });
  await device.tapButton('Save batch');
  await expect(device.findRole('dialog')).toContainText(
    'Imran Hossain: Physics B and Rival on Monday, 10:00–11:00',
  );
});

test('one day gets its own time, instructor and room', async ({ openApp }) => {
  const { dataset, instituteId, admin, assistant } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Monday', 'Saturday'], startTime: '18:00' });
  await device.findRole('switch', 'Different times on some days').click();
  await device.fillField('Saturday: Starts', '14:00');
  await device.fillField('Saturday: Room', 'Lab');
  await device.tapButton('Saturday: Add instructor');
  await device.findRole('radio', /Tania Akter/).click();
  await device.expectAccessible('BatchFormOverrides');
  await device.tapButton('Save batch');
  const { dayOverrides } = await readSavedBatch(device, instituteId);
  expect(dayOverrides).toEqual({
    6: { startTime: '14:00', endTime: '15:00', room: 'Lab', instructorIds: [assistant.id] },
  });
});

test('a missing course is created without losing the form', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await device.fillField('Name', 'English Evening');
  await device.tapButton(/^Course: /);
  await device.tapButton('New course');
  await device.fillField('Title', 'Spoken English');
  await device.tapButton('Save course');
  await expect(device.findButton('Course: Spoken English')).toBeVisible();
  await expect(device.findField('Name')).toHaveValue('English Evening');
});

test('a stale save shows who changed what, and keeps this person’s edits on top', async ({ openApp }) => {
  const { dataset, admin, owner, batch } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('BatchForm', { batchId: batch.id }));
  await device.fillField('Capacity', '55');
  await runCommand(owner, 'saveBatch', await buildEditInput('batches', batch, { room: 'Room 9' }));
  await device.tapButton('Save batch');
  await expect(device.findText('Changed by someone else – reload')).toBeVisible();
  await expect(device.findText('Shirin Akhter saved this')).toBeVisible();
  await expect(device.findText('Room: from Room 2 to Room 9')).toBeVisible();
  await device.expectAccessible('BatchFormStale');

  await device.tapButton('Keep my edits on top');
  await device.tapButton('Save batch');
  await expect.poll(() => readDocument('batches', batch.id)).toMatchObject({ capacity: 55, room: 'Room 9' });
});

test('the server’s refusal of a capacity below the roster shows on the field', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute({ studentCount: 3 });
  const device = await openApp(dataset, admin, buildPath('BatchForm', { batchId: batch.id }));
  await device.fillField('Capacity', '2');
  await device.tapButton('Save batch');
  await expect(device.findRole('alert')).toHaveText('The batch already has 3 students');
});

test('a half-filled form comes back after the app is killed', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batch-form');
  await fillBatch(device, { days: ['Friday'], startTime: '09:30' });
  await expect.poll(() => device.readStorage()).toContain('10:30');
  await device.page.reload();
  await expect(device.findField('Name')).toHaveValue('Physics B');
  await expect(device.findText('Fri · 09:30–10:30')).toBeVisible();
});

test('leaving with changes asks first, and discarding drops the draft', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/batches');
  await device.tapButton('Add batch');
  await device.fillField('Name', 'Physics B');
  await device.tapButton('Close');
  await device.tapButton('Discard');
  await device.tapButton('Add batch');
  await expect(device.findField('Name')).toHaveValue('');
});
