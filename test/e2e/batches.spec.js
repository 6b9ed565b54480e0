import { getWeekday } from '@batchslate/functions/domain/dates';
import { buildInstitute } from '../factories.js';
import { readDocument, runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

function buildTwoBatches(secondFields) {
  const institute = buildInstitute();
  const secondCourse = institute.dataset.addCourse({ title: 'Spoken English' });
  const secondBatch = institute.dataset.addBatch(secondCourse, {
    name: 'English Evening',
    days: [2],
    ...secondFields,
  });
  return { ...institute, secondBatch };
}

function findCards(device) {
  return device.findButton(/seats$/);
}

test('check 7: a teacher sees only their batch and no Delete or Export, which an admin does see', async ({
  openApp,
}) => {
  const { dataset, teacher, admin, batch } = buildTwoBatches();
  const teacherDevice = await openApp(dataset, teacher);
  await expect(teacherDevice.findButton('Timetable')).toBeVisible();
  await expect(teacherDevice.findButton('Export')).toHaveCount(0);
  await teacherDevice.tapTab('Batches');
  await expect(findCards(teacherDevice)).toHaveText([/Physics A/]);
  await expect(teacherDevice.findButton('Add batch')).toHaveCount(0);
  await findCards(teacherDevice).click();
  await teacherDevice.tapButton('Actions for Physics A');
  await expect(teacherDevice.findRole('dialog').getByRole('button')).toHaveText([
    /Evaluations/,
    /Announce/,
    /Cancel/,
  ]);

  const adminDevice = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  await adminDevice.tapButton('Actions for Physics A');
  await expect(adminDevice.findButton('Delete')).toBeVisible();
  await expect(adminDevice.findButton('Export')).toBeVisible();
  await adminDevice.expectAccessible('BatchActions');
});

for (const batchCount of [0, 31]) {
  test(`a teacher with ${batchCount} batches has that many`, async ({ openApp }) => {
    const { dataset, course } = buildInstitute();
    const teacher = dataset.addStaff({ role: 'teacher' });
    for (let index = 0; index < batchCount; index += 1) {
      dataset.addStudent(dataset.addBatch(course, { instructorIds: [teacher.id] }));
    }
    const device = await openApp(dataset, teacher);
    await expect(device.findButton(`Active batches: ${batchCount}`)).toBeVisible();
    await expect(device.findButton(`Students: ${batchCount}`)).toBeVisible();
  });
}

test('search finds a batch by its code in any letter case', async ({ openApp }) => {
  const { dataset, admin, secondBatch } = buildTwoBatches();
  const device = await openApp(dataset, admin, '/batches');
  await device.fillSearch(secondBatch.code.toLowerCase());
  await expect(findCards(device)).toHaveText([/English Evening/]);
});

for (const [filter, option, expectedName] of [
  ['Course', 'Spoken English', /English Evening/],
  ['Instructor', 'Imran Hossain', /Physics A/],
  ['Day', 'Tuesday', /English Evening/],
]) {
  test(`the ${filter} filter narrows the list until its chip is removed`, async ({ openApp }) => {
    const { dataset, admin } = buildTwoBatches();
    const device = await openApp(dataset, admin, '/batches');
    await device.chooseFilter(filter, option);
    await expect(findCards(device)).toHaveText([expectedName]);
    await device.tapButton(`Remove filter ${option}`);
    await expect(findCards(device)).toHaveCount(2);
  });
}

test('an archived batch is found under its status', async ({ openApp }) => {
  const { dataset, admin } = buildTwoBatches();
  const device = await openApp(dataset, admin, '/batches', { reducedMotion: 'no-preference' });
  await device.tapButton(/English Evening/);
  await device.chooseAction('English Evening', 'Archive');
  await device.tapButton('Archive');
  await expect(device.findText(/^Archived$/)).toBeVisible();
  await device.tapButton('Back');
  await device.tapButton('Filters');
  await device.chooseOption('Status', 'Archived');
  await device.expectAccessible('FilterSheet');
  await device.tapButton('Show results');
  await expect(findCards(device)).toHaveText([/English Evening/]);
});

test('a search offers the archived batch that the status filter hides', async ({ openApp }) => {
  const { dataset, admin, secondBatch } = buildTwoBatches({ status: 'archived' });
  const device = await openApp(dataset, admin, '/batches');
  await device.fillSearch(secondBatch.code);
  await device.expectAccessible('BatchSearchHidden');
  await device.tapButton('Show 1 match that the filters hide');
  await expect(findCards(device)).toHaveText([/English Evening/]);
});

test('restoring checks for clashes again', async ({ openApp }) => {
  const { dataset, admin, secondBatch } = buildTwoBatches({ status: 'archived', days: [1], room: 'room 2' });
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: secondBatch.id }));
  await device.chooseAction('English Evening', 'Restore');
  await device.tapButton('Save anyway');
  await expect(device.findText('Booked twice')).toBeVisible();
});

test('a duplicate starts from the batch’s schedule', async ({ openApp }) => {
  const { dataset, admin, secondBatch } = buildTwoBatches();
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: secondBatch.id }));
  await device.chooseAction('English Evening', 'Duplicate');
  await device.tapButton('Save batch');
  await expect(device.findRole('heading', 'English Evening (copy)')).toBeVisible();
  await expect(device.findText('Tue · 16:00–17:30')).toBeVisible();
});

test('an unused batch is deleted after a confirmation', async ({ openApp }) => {
  const { dataset, admin } = buildTwoBatches();
  const device = await openApp(dataset, admin, '/batches');
  await device.tapButton(/English Evening/);
  await device.chooseAction('English Evening', 'Delete');
  await device.tapButton('Delete');
  await expect(findCards(device)).toHaveText([/Physics A/]);
});

for (const button of ['Copy code', 'Share code']) {
  test(`"${button}" puts the join code on the clipboard`, async ({ openApp }) => {
    const { dataset, assistant, batch } = buildInstitute();
    const device = await openApp(dataset, assistant, buildPath('BatchDetail', { batchId: batch.id }));
    await device.tapButton(button);
    await expect.poll(() => device.page.evaluate(() => navigator.clipboard.readText())).toContain(batch.code);
  });
}

test('a new code is made after a confirmation, and the history shows both codes', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  await device.tapButton('New code');
  await device.tapButton('Make a new code');
  await expect(device.findText(batch.code)).toBeHidden();
  const { code } = await readDocument('batches', batch.id);
  await device.chooseAction('Physics A', 'History');
  await expect(device.findText(`Join code: from ${batch.code} to ${code}`)).toBeVisible();
});

test('a batch whose only instructor is deactivated keeps the name and asks for another', async ({
  openApp,
}) => {
  const { dataset, owner, teacher } = buildInstitute();
  const device = await openApp(dataset, owner, '/batches');
  await runCommand(owner, 'setStaffActive', { id: teacher.id, active: false });
  await expect(findCards(device)).toHaveText([/Imran Hossain.*Needs an instructor/]);
});

for (const [timezoneId, locale, expectedPeriod] of [
  ['Europe/London', 'en-GB', '16:00–17:30'],
  ['America/Los_Angeles', 'en-US', '4:00–5:30 pm'],
]) {
  test(`times and dates saved in Dhaka read the same in ${timezoneId}`, async ({ openApp }) => {
    const { dataset, admin, batch } = buildInstitute();
    dataset.addExamSet(batch, { date: '2027-01-01' });
    const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }), {
      timezoneId,
      locale,
    });
    await expect(device.findText(`Mon, Thu · ${expectedPeriod}`)).toBeVisible();
    await device.chooseAction('Physics A', 'Evaluations');
    await expect(device.findText('1 Jan 2027')).toBeVisible();
  });
}

test('Home lists today’s classes', async ({ openApp }) => {
  const { dataset, admin, course } = buildInstitute();
  dataset.addBatch(course, {
    name: 'All day',
    days: [getWeekday(dataset.today)],
    startTime: '00:00',
    endTime: '23:59',
  });
  const device = await openApp(dataset, admin);
  await device.page.clock.setFixedTime(`${dataset.today}T12:00+06:00`);
  await device.page.reload();
  await expect(device.findButton(/00:00 23:59 All day/)).toBeVisible();
});

test('the week grid puts overlapping classes side by side', async ({ openApp }) => {
  const { dataset, admin } = buildTwoBatches({
    days: [1],
    startTime: '17:00',
    endTime: '18:00',
    room: 'Room 2',
  });
  const device = await openApp(dataset, admin, '/timetable');
  await device.tapTab('Week');
  const first = await device.findButton('Physics A, Monday 16:00–17:30, clash').boundingBox();
  const second = await device.findButton('English Evening, Monday 17:00–18:00, clash').boundingBox();
  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
  await expect(device.findText('Swipe sideways')).toBeVisible();
  await device.expectAccessible('TimetableWeek');
});

test('a free slot starts a batch there, in the filtered room', async ({ openApp }) => {
  const { dataset, admin } = buildTwoBatches();
  const device = await openApp(dataset, admin, '/timetable');
  await device.tapTab('Week');
  await device.chooseFilter('Room', 'Room 2');
  await device.tapButton('New batch on Tuesday at 16:00');
  await expect(device.findText('Tue · 16:00–17:00')).toBeVisible();
  await expect(device.findField('Room (optional)')).toHaveValue('Room 2');
});

test('a teacher’s timetable holds only their batches', async ({ openApp }) => {
  const { dataset, teacher } = buildTwoBatches();
  const device = await openApp(dataset, teacher, '/timetable');
  await expect(device.findText('1 batch · 3 h a week')).toBeVisible();
});

test('an instructor’s batches are handed over in one step, with the clashes shown first', async ({
  openApp,
}) => {
  const { dataset, admin, assistant, course, batch } = buildInstitute();
  dataset.addBatch(course, { name: 'Chemistry A', days: [1], instructorIds: [assistant.id] });
  const device = await openApp(dataset, admin, '/timetable');
  await device.tapTab('Instructors');
  await expect(device.findText('1 h 30 min a week')).toBeVisible();
  await device.expectAccessible('TimetableInstructors');
  await device.chooseAction('Imran Hossain', 'Hand over batches');
  await device.chooseOption('Hand over to', 'Tania Akter');
  await expect(
    device.findText('Tania Akter: Chemistry A and Physics A on Monday, 16:00–17:30'),
  ).toBeVisible();
  await device.tapButton('Hand over 1 batch');
  await device.tapButton('Save anyway');
  await expect.poll(() => readDocument('batches', batch.id)).toMatchObject({ instructorIds: [assistant.id] });
});
