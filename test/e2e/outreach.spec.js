import { buildInstitute } from '../factories.js';
import { listDocuments } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

test('check 9: an announcement to one batch is sent to only its students', async ({ openApp }) => {
  const { dataset, instituteId, admin, course, students } = buildInstitute({ studentCount: 2 });
  dataset.addStudent(dataset.addBatch(course, { name: 'Physics B' }));
  const device = await openApp(dataset, admin, '/announcements');
  await device.tapButton('Add announcement');
  await device.fillField('Title', 'Model test');
  await device.fillField('Message', 'On Friday.');
  await expect(device.findText('10 / 80')).toBeVisible();
  await device.chooseOptions('Batches', ['Physics A']);
  await device.tapButton('Send');
  await expect(device.findText('Sent to 2 recipients')).toBeVisible();
  const notifications = await listDocuments('notifications', { instituteId });
  expect(notifications.map(({ recipientId }) => recipientId).sort()).toEqual(
    students.map(({ id }) => id).sort(),
  );
});

test('a teacher can address only their own batches', async ({ openApp }) => {
  const { dataset, teacher, course } = buildInstitute();
  dataset.addBatch(course, { name: 'Physics B' });
  const device = await openApp(dataset, teacher, '/announcement-form');
  await device.findField('Message').waitFor();
  await expect(device.findRole('radio', 'Everyone')).toHaveCount(0);
  await device.tapButton(/^Batches: /);
  await expect(device.findRole('checkbox')).toHaveAccessibleName('Physics A');
});

test('a failed announcement is retried', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute({ studentCount: 1 });
  dataset.addAnnouncement(admin, { status: 'failed' });
  const device = await openApp(dataset, admin, '/announcements');
  await device.tapButton('Retry');
  await expect(device.findText('Sent to 5 recipients')).toBeVisible();
});

test('an announcement sent without a push gateway says so', async ({ openApp }) => {
  const { dataset, admin, assistant } = buildInstitute();
  dataset.addAnnouncement(admin, { isPushed: false });
  const device = await openApp(dataset, assistant, '/announcements');
  await expect(device.findText('Sent in app only – push is not connected')).toBeVisible();
});

test('changing a schedule offers a prefilled announcement', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute({ studentCount: 1 });
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  await device.tapButton('Edit batch');
  await device.fillField('Starts', '18:00');
  await device.tapButton('Save batch');
  await device.tapButton('Tell the students');
  await device.tapButton('Send');
  await expect(device.findText('Sent to 1 recipient')).toBeVisible();
  await expect(device.findText('Physics A now meets Mon, Thu · 18:00–19:30 · Room 2.')).toBeVisible();
});

test('Home shows the latest five announcements that a teacher may see', async ({ openApp }) => {
  const { dataset, admin, teacher, batch, course } = buildInstitute();
  const audiences = [
    {},
    { audience: 'batches', batchIds: [batch.id] },
    { audience: 'batches', batchIds: [dataset.addBatch(course).id] },
  ];
  for (let number = 1; number <= 9; number += 1) {
    dataset.addAnnouncement(admin, {
      title: `Notice ${number}`,
      createdAt: new Date(2027, 0, number),
      ...audiences[number % 3],
    });
  }
  const device = await openApp(dataset, teacher);
  await expect(device.findButton(/^Notice /)).toHaveText(
    [9, 7, 6, 4, 3].map((number) => new RegExp(`Notice ${number}`)),
  );
});

test('an ad needs an http or https link', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('BannerForm', { bannerId: dataset.addBanner().id }));
  await device.fillField('Link', 'javascript:alert(1)');
  await device.tapButton('Save banner');
  await expect(device.findRole('alert')).toHaveText('Enter a link that starts with http:// or https://');
});

test('a course banner is created, opened and deleted with its picture', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/banners');
  await device.tapButton('Add banner');
  await device.chooseFile('Choose picture', 'dev/public/demo/admissions.png');
  await device.findButton('Change picture').waitFor();
  await device.fillField('Title', 'Admissions');
  await device.chooseOption('Course', 'HSC Science');
  await device.tapButton('Save banner');
  await device.tapButton(/Admissions Course/);
  await expect(device.findRole('img', 'Admissions')).toBeVisible();
  await expect(device.findButton('See HSC Science')).toBeVisible();
  await device.chooseAction('Admissions', 'Delete');
  await device.tapButton('Delete');
  await expect(device.findText('No banners yet')).toBeVisible();
  await expect.poll(() => device.listStoredFiles()).toEqual([]);
});

test('Home’s strip follows the banners’ order, switches and dates', async ({ openApp }) => {
  const { dataset, admin, teacher } = buildInstitute();
  ['One', 'Two', 'Three'].forEach((title, order) => dataset.addBanner({ title, order }));
  dataset.addBanner({ title: 'Ended', order: 3, activeTo: dataset.getDate(-1) });
  const device = await openApp(dataset, admin, '/banners');
  const observer = await openApp(dataset, teacher);
  await device.findRole('switch', 'Three is active').click();
  await expect(device.findText('Switched off')).toBeVisible();
  await device.dragButton('Drag One', 'Drag Two');
  await expect(observer.findButton(/^Banner: /)).toHaveText(['Two', 'One']);
});

test('an announcement whose reply was lost says so after a restart', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute();
  const device = await openApp(
    dataset,
    admin,
    buildPath('AnnouncementForm', { batchId: batch.id, title: 'Holiday' }),
  );
  await device.page.route(/runCommand/, async (route) => {
    if (!route.request().postData()?.includes('sendAnnouncement')) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await device.fillField('Message', 'No classes tomorrow.');
  await device.tapButton('Send');
  await device.findText('Could not reach the server').waitFor();
  await device.page.unrouteAll({ behavior: 'wait' });
  await device.page.reload();
  await device.tapButton('Send');
  await expect(device.findText('Your earlier try went through')).toBeVisible();
});
