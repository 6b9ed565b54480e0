import { buildInstitute } from '../factories.js';
import { listDocuments, readDocument } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

async function openRequestsTab(openApp, { dataset, batch }, staff) {
  const device = await openApp(dataset, staff, buildPath('BatchDetail', { batchId: batch.id }));
  await device.tapTab('Requests (1)');
  return device;
}

test('check 4: accepting a request enrolls the student and is audited', async ({ openApp }) => {
  const institute = buildInstitute({ batchFields: { capacity: 2 } });
  const request = institute.dataset.addRequest(institute.batch);
  const device = await openRequestsTab(openApp, institute, institute.admin);
  await device.tapButton('Accept Rafi Ahmed');
  await expect(device.findText(/^Accepted$/)).toBeVisible();
  await device.tapTab('Roster');
  await expect(device.findButton('Rafi Ahmed Roll 1')).toBeVisible();
  expect(await listDocuments('auditLogs', { entityId: request.id })).toMatchObject([
    { action: 'accept', staffId: institute.admin.id },
  ]);
});

test('check 5: Accept is disabled with "Batch full"', async ({ openApp }) => {
  const institute = buildInstitute({ studentCount: 2, batchFields: { capacity: 2 } });
  institute.dataset.addRequest(institute.batch);
  const device = await openRequestsTab(openApp, institute, institute.admin);
  await expect(device.findButton('Accept Rafi Ahmed')).toBeDisabled();
  await expect(device.findButton('Accept Rafi Ahmed')).toContainText('Batch full');
  await device.expectAccessible('RequestsFull');
});

test('check 6: Accept is blocked after the enrollment deadline', async ({ openApp }) => {
  const institute = buildInstitute();
  institute.course.enrollDeadline = institute.dataset.getDate(-1);
  institute.dataset.addRequest(institute.batch);
  const device = await openRequestsTab(openApp, institute, institute.teacher);
  await expect(device.findButton('Accept Rafi Ahmed')).toBeDisabled();
  await expect(device.findButton('Accept Rafi Ahmed')).toContainText('The enrollment deadline has passed');
});

test('an assistant declines with a reason', async ({ openApp }) => {
  const institute = buildInstitute();
  institute.dataset.addRequest(institute.batch);
  const device = await openRequestsTab(openApp, institute, institute.assistant);
  await device.tapButton('Decline Rafi Ahmed');
  await device.fillField('Reason (optional)', 'Wrong year');
  await device.tapButton('Decline');
  await expect(device.findText('Tania Akter · Wrong year')).toBeVisible();
  await expect(device.findText(/^Declined$/)).toBeVisible();
});

test('an acceptance can carry a reason', async ({ openApp }) => {
  const institute = buildInstitute();
  const request = institute.dataset.addRequest(institute.batch);
  const device = await openRequestsTab(openApp, institute, institute.teacher);
  await device.tapButton('Add a reason for Rafi Ahmed');
  await device.fillField('Reason (optional)', 'Fee paid');
  await device.tapButton('Accept Rafi Ahmed');
  await expect
    .poll(() => readDocument('joinRequests', request.id))
    .toMatchObject({ status: 'accepted', reason: 'Fee paid' });
});

test('Home’s count opens the pending requests in the person’s scope', async ({ openApp }) => {
  const { dataset, teacher, batch, course } = buildInstitute();
  dataset.addRequest(batch);
  dataset.addRequest(dataset.addBatch(course), { name: 'Out Of Scope' });
  const device = await openApp(dataset, teacher);
  await device.tapButton('Pending requests: 1');
  await expect(device.findButton(/^Accept /)).toHaveAccessibleName('Accept Rafi Ahmed');
});

test('an admin links a request to the student who has no login', async ({ openApp }) => {
  const institute = buildInstitute({ studentCount: 1 });
  const [student] = institute.students;
  const request = institute.dataset.addRequest(institute.batch, {
    name: student.name.toUpperCase(),
    phone: student.phone,
  });
  const device = await openRequestsTab(openApp, institute, institute.admin);
  await expect(device.findText('Matches a student who has no login')).toBeVisible();
  await device.tapButton('Link the two');
  await device.tapButton('Link');
  await expect(device.findText(/^Accepted$/)).toBeVisible();
  expect(await listDocuments('students', { instituteId: institute.instituteId })).toMatchObject([
    { authUserId: request.authUserId },
  ]);
});

test('accepting a namesake of someone on the roster asks first', async ({ openApp }) => {
  const { dataset, assistant, batch, students } = buildInstitute({ studentCount: 1 });
  dataset.addRequest(batch, { name: students[0].name });
  const device = await openApp(dataset, assistant, '/requests');
  await device.findText('Matches a student who has no login').waitFor();
  await device.tapButton('Accept Ayesha Siddiqua');
  await expect(device.findText('Add a second Ayesha Siddiqua?')).toBeVisible();
});
