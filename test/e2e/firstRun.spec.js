import { randomUUID } from 'node:crypto';
import { createInstitute } from '@batchslate/functions/server/createInstitute';
import { Dataset } from '../../dev/demo/Dataset.js';
import { backend, listDocuments, sendJoinRequest } from '../support/backend.js';
import { expect, test } from './fixtures.js';

test('check 1: an empty institute shows zero counts, the hint and Add', async ({ openApp }) => {
  const dataset = new Dataset();
  const device = await openApp(dataset, dataset.addStaff({ role: 'super_admin' }));
  for (const label of ['Pending requests', 'Active batches', 'Students']) {
    await expect(device.findButton(`${label}: 0`)).toBeVisible();
  }
  await device.tapTab('Batches');
  await expect(device.findText('No batches yet')).toBeVisible();
  await expect(device.findButton('Add batch')).toBeVisible();
});

test('a new institute gets from its first course to its first score, live on a second device', async ({
  openApp,
}) => {
  const owner = await createInstitute(backend, {
    institute: { name: 'Riverside Tutorial', timeZone: 'Asia/Dhaka', weekStartsOn: 6 },
    owner: { name: 'Kamal Uddin', email: `${randomUUID()}@example.com` },
  });
  const device = await openApp(null, owner);
  const observer = await openApp(null, owner, '/courses');

  await device.tapButton('Courses');
  await device.tapButton('Add course');
  await device.fillField('Title', 'HSC Science');
  await device.tapButton('Save course');
  await expect(observer.findButton(/HSC Science/)).toBeVisible();

  await device.findRole('heading', 'Courses').waitFor();
  await device.tapButton('Back');
  await observer.tapButton('Back');
  await device.tapTab('Batches');
  await device.tapButton('Add batch');
  await device.fillField('Name', 'Physics A');
  await device.findRole('checkbox', 'Monday').click();
  await device.tapButton('Save batch');
  await expect(observer.findButton('Active batches: 1')).toBeVisible();

  const [batch] = await listDocuments('batches', { instituteId: owner.instituteId });
  await sendJoinRequest(batch, { name: 'Rafi Ahmed' });
  await expect(observer.findButton('Pending requests: 1')).toBeVisible();
  await device.tapTab('Requests (1)');
  await device.tapButton('Accept Rafi Ahmed');
  await observer.tapButton('Students: 1');
  await observer.tapButton(/Rafi Ahmed/);

  await device.chooseAction('Physics A', 'Evaluations');
  await device.tapButton('Add sheet');
  await device.tapButton(/General evaluation/);
  await device.tapButton('Open sheet');
  await device.fillField('Score for Rafi Ahmed', '87');
  await device.tapButton('Save');
  await expect(device.findText('All saved')).toBeVisible();
  await expect(observer.findText('87 / 100')).toBeVisible();
  await device.tapButton('Back');
  await expect(device.findText('1 of 1 entered')).toBeVisible();
});
