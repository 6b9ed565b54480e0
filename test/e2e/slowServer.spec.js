import { buildInstitute } from '../factories.js';
import { readDocument } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

/** Opens Physics A with `commandName` held back until `releaseCommand` is called. */
async function openWithHeldCommand(openApp, commandName) {
  const { dataset, admin, batch } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('BatchDetail', { batchId: batch.id }));
  let releaseCommand;
  const release = new Promise((resolve) => (releaseCommand = resolve));
  await device.context.route(/runCommand/, async (route) => {
    if (route.request().postData()?.includes(commandName)) await release;
    await route.continue();
  });
  return { device, batch, releaseCommand };
}

async function saveRoom(device, room) {
  await device.tapButton('Edit batch');
  await device.fillField('Room (optional)', room);
  const request = device.page.waitForRequest((candidate) => candidate.postData()?.includes('saveBatch'));
  await device.tapButton('Save batch');
  await request;
}

test('a form takes no typing while its save is on its way', async ({ openApp }) => {
  const { device } = await openWithHeldCommand(openApp, 'saveBatch');
  await saveRoom(device, 'Lab');
  await device.findField('Name').click({ force: true });
  await device.page.keyboard.type('typed late');
  await device.findButton('Edit batch').waitFor();
  expect(await device.readStorage()).not.toContain('typed late');
});

test('leaving a form during its save asks nothing, and the save lands', async ({ openApp }) => {
  const { device, batch, releaseCommand } = await openWithHeldCommand(openApp, 'saveBatch');
  await saveRoom(device, 'Lab');
  await device.tapButton('Cancel');
  await device.findButton('Edit batch').waitFor();
  await expect(device.findText('Discard your changes?')).toBeHidden();
  releaseCommand();
  await expect.poll(() => readDocument('batches', batch.id)).toMatchObject({ room: 'Lab' });
});

test('an unanswered save shows as waiting while the server still answers pings', async ({ openApp }) => {
  const { device, releaseCommand } = await openWithHeldCommand(openApp, 'saveBatch');
  await saveRoom(device, 'Lab');
  await expect(device.findText('1 save waiting to sync')).toBeVisible();
  releaseCommand();
  await expect(device.findText('1 save waiting to sync')).toBeHidden();
});

test('a slow delete says that it waits, and its reply closes no other screen', async ({ openApp }) => {
  const { device, releaseCommand } = await openWithHeldCommand(openApp, 'deleteBatch');
  await device.chooseAction('Physics A', 'Delete');
  await device.tapButton('Delete');
  await expect(device.findText('Waiting for the server')).toBeVisible();
  await device.tapButton('Back');
  await device.tapButton('Courses');
  releaseCommand();
  await device.findText(/^Deleted$/).waitFor();
  await expect(device.findRole('heading', 'Courses')).toBeVisible();
});

test('a slow reply leaves the draft of the next form alone', async ({ openApp }) => {
  const { device, releaseCommand } = await openWithHeldCommand(openApp, 'saveBatch');
  await saveRoom(device, 'Lab');
  await device.tapButton('Cancel');
  await device.tapButton('Edit batch');
  await device.fillField('Name', 'Typed next');
  releaseCommand();
  await expect.poll(() => device.readStorage()).not.toContain('/outbox/');
  await device.page.reload();
  await expect(device.findField('Name')).toHaveValue('Typed next');
});
