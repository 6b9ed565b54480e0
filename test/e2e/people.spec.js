import { randomUUID } from 'node:crypto';
import { buildInstitute } from '../factories.js';
import { listDocuments, readDocument, runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { readLatestMail } from '../support/testBackend.js';
import { expect, test } from './fixtures.js';

test('students are found by any part of a name, phone or roll, in any script', async ({ openApp }) => {
  const { dataset, assistant } = buildInstitute({ studentCount: 8 });
  const device = await openApp(dataset, assistant, '/students');
  for (const [text, expectedName] of [
    ['BBIR', /Sabbir Khan/],
    ['আহমে', /রাফি আহমেদ/],
    ['০০০০৫', /Priya Sen/],
    ['8', /Omar Faruk/],
  ]) {
    await device.fillSearch(text);
    await expect(device.findButton(/ roll \d/)).toHaveText([expectedName]);
  }
});

for (const [filter, option] of [
  ['Course', 'Spoken English'],
  ['Batch', 'English Evening'],
]) {
  test(`students are filtered by ${filter}`, async ({ openApp }) => {
    const { dataset, admin } = buildInstitute({ studentCount: 3 });
    dataset.addStudent(
      dataset.addBatch(dataset.addCourse({ title: 'Spoken English' }), { name: 'English Evening' }),
      { name: 'Joya Roy' },
    );
    const device = await openApp(dataset, admin, '/students');
    await device.chooseFilter(filter, option);
    await expect(device.findButton(/ roll \d/)).toHaveText([/Joya Roy/]);
  });
}

test('a teacher edits a student’s details', async ({ openApp }) => {
  const { dataset, teacher, students } = buildInstitute({ studentCount: 1 });
  const device = await openApp(dataset, teacher, buildPath('StudentDetail', { studentId: students[0].id }));
  await device.tapButton('Edit student');
  await device.fillField('Name', 'Ayesha S. Noor');
  await device.fillField('Guardian phone (optional)', '01800-000 001');
  await device.tapButton('Save student');
  await expect(device.findRole('heading', 'Ayesha S. Noor')).toBeVisible();
  await expect(device.findText('Guardian 01800000001')).toBeVisible();
});

test('an admin removes a student from a roster and adds them to another batch', async ({ openApp }) => {
  const { dataset, admin, batch, course } = buildInstitute({ studentCount: 1 });
  dataset.addBatch(course, { name: 'Physics B' });
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  await device.chooseAction('Ayesha Siddiqua', 'Remove from Physics A');
  await device.tapButton('Remove');
  await expect(device.findText('0 of 40 seats')).toBeVisible();
  await device.page.goto('/students');
  await device.tapButton('Ayesha Siddiqua Not in a batch · 01700000001');
  await device.chooseAction('Ayesha Siddiqua', 'Add to a batch');
  await device.findRole('radio', 'Physics B').click();
  await expect(device.findText('Physics B · roll 1')).toBeVisible();
});

test('an admin adds one student, who gets the next roll', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute({ studentCount: 2 });
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  await device.tapButton('Add students');
  await device.tapButton('Add one student');
  await device.fillField('Name', 'Joya Roy');
  await device.tapButton('Add student');
  await device.findRole('searchbox').pressSequentially('joya');
  await expect(device.findButton(/ Roll \d/)).toHaveAccessibleName('Joya Roy Roll 3');
});

test('a roster import previews each row’s outcome and adds the accepted ones', async ({ openApp }) => {
  const { dataset, instituteId, admin, batch, course } = buildInstitute({
    studentCount: 1,
    batchFields: { capacity: 3 },
  });
  dataset.addStudent(dataset.addBatch(course, { name: 'Chemistry A' }), {
    name: 'Joya Roy',
    phone: '01900000001',
  });
  const device = await openApp(dataset, admin, buildPath('RosterImport', { batchId: batch.id }));
  const lines = [
    'Class list',
    'NAME\tMobile',
    'Ayesha Siddiqua\t01700000001',
    'joya roy\t01900000001',
    'Dipto Roy\t01900000001',
    'Late Comer\t',
  ];
  await device.fillField('Paste cells', lines.join('\n'));
  for (const text of [
    '1 already here',
    '1 known',
    '1 new',
    'Row 6 · Batch full',
    'Already a student in Chemistry A',
  ]) {
    await expect(device.findText(text)).toBeVisible();
  }
  await device.expectAccessible('RosterImportPreview');
  await device.tapButton('Add 2 students');
  await expect.poll(() => readDocument('batches', batch.id)).toMatchObject({ enrolledCount: 3 });
  expect(await listDocuments('students', { instituteId })).toHaveLength(3);
});

test('an invited person gets a mail, signs in and sees their batch', async ({ openApp }) => {
  const { dataset, owner } = buildInstitute();
  const email = `${randomUUID()}@example.com`;
  const device = await openApp(dataset, owner, '/staff');
  await device.tapButton('Invite staff');
  await device.fillField('Name', 'Joya Roy');
  await device.fillField('E-mail', email);
  await device.chooseOption('Role', /^Assistant/);
  await device.chooseOptions('Batches', ['Physics A']);
  await device.tapButton('Send invitation');
  await expect(device.findButton(/Joya Roy.*Assistant 1 batch/)).toBeVisible();
  expect(readLatestMail(email).subject).toBe('You are invited to Northgate Academy on Batchslate');
  const invitedDevice = await openApp(dataset, { email });
  await expect(invitedDevice.findButton('Active batches: 1')).toBeVisible();
});

test('a role change reaches the person’s open app', async ({ openApp }) => {
  const { dataset, owner, admin } = buildInstitute();
  const adminDevice = await openApp(dataset, admin);
  await expect(adminDevice.findButton('Active batches: 1')).toBeVisible();
  const device = await openApp(dataset, owner, buildPath('StaffForm', { staffId: admin.id }));
  await device.chooseOption('Role', /^Teacher/);
  await device.tapButton('Save changes');
  await expect(adminDevice.findButton('Active batches: 0')).toBeVisible();
  await expect(adminDevice.findButton('Export')).toHaveCount(0);
});

test('deactivating an instructor offers to hand over their batches', async ({ openApp }) => {
  const { dataset, owner } = buildInstitute();
  const device = await openApp(dataset, owner, '/staff');
  await expect(device.findButton(/Imran Hossain.*1 batch/)).toBeVisible();
  await device.tapButton('Actions for Imran Hossain');
  await device.findButton('Hand over batches').waitFor();
  await device.tapButton('Deactivate');
  await device.tapButton('Deactivate');
  await device.tapButton('Hand over');
  await expect(device.findText('From Imran Hossain')).toBeVisible();
});

test('a deactivated person is reactivated', async ({ openApp }) => {
  const { dataset, owner, assistant } = buildInstitute();
  assistant.active = false;
  const device = await openApp(dataset, owner, '/staff');
  await device.chooseAction('Tania Akter', 'Reactivate');
  await expect.poll(() => readDocument('staff', assistant.id)).toMatchObject({ active: true });
});

test('the super admin sets the name, logo, time zone and first weekday', async ({ openApp }) => {
  const { dataset, instituteId, owner } = buildInstitute();
  const device = await openApp(dataset, owner, '/settings');
  await device.tapButton('Edit institute');
  await device.fillField('Name', 'Eastgate Academy');
  await device.chooseFile('Choose logo', 'assets/icon.png');
  await device.findButton('Change logo').waitFor();
  await device.tapButton(/^Time zone: /);
  await device.fillSearch('kolkata');
  await device.findRole('radio', 'Kolkata (Asia)').click();
  await device.chooseOption('First day of the week', 'Saturday');
  await device.tapButton('Save settings');
  await expect(device.findText('Kolkata (Asia) time · weeks start on Saturday')).toBeVisible();
  const { name, logoUrl } = await readDocument('institutes', instituteId);
  const logoWidth = Buffer.from(logoUrl.split(',')[1], 'base64').readUInt32BE(16);
  expect({ name, logoWidth }).toEqual({ name: 'Eastgate Academy', logoWidth: 192 });
});

test('the audit log, opened from the drawer, loads older entries on scrolling', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  for (let number = 1; number <= 25; number += 1) {
    dataset.addDocument('auditLogs', {
      staffId: admin.id,
      summary: `deleted the banner No ${number}`,
      at: new Date(2027, 0, number),
    });
  }
  const device = await openApp(dataset, admin);
  await device.tapButton('Open menu');
  await expect(device.findButton('Audit log')).toBeInViewport({ ratio: 1 });
  await device.expectAccessible('Drawer');
  await device.tapButton('Audit log');
  await device.findText('Nadia Rahman deleted the banner No 25.').hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 2000);
    await expect(device.findText('Nadia Rahman deleted the banner No 1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

async function openWithRemovedStudent(openApp, buildStartPath) {
  const { dataset, admin, batch, students } = buildInstitute({ studentCount: 1 });
  const params = { batchId: batch.id, studentId: students[0].id };
  const device = await openApp(dataset, admin, buildStartPath(params));
  await runCommand(admin, 'removeStudentFromBatch', params);
  return device;
}

test('a student who is in no batch is recognized when imported again', async ({ openApp }) => {
  const device = await openWithRemovedStudent(openApp, ({ batchId }) =>
    buildPath('RosterImport', { batchId }),
  );
  await device.fillField('Paste cells', '1\tAyesha Siddiqua\t01700000001');
  await expect(device.findText('Already a student in this institute')).toBeVisible();
});

test('a student who is in no batch shows their current name and phone', async ({ openApp }) => {
  const device = await openWithRemovedStudent(openApp, ({ studentId }) =>
    buildPath('StudentDetail', { studentId }),
  );
  await device.tapButton('Edit student');
  await device.fillField('Name', 'Ayesha Khan');
  await device.tapButton('Save student');
  await device.findText('Student saved').waitFor();
  await device.page.reload();
  await expect(device.findRole('heading', 'Ayesha Khan')).toBeVisible();
  await expect(device.findText('01700000001')).toBeVisible();
});
