import { buildInstitute } from '../factories.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

const WIDE_SCREEN = { viewport: { width: 1024, height: 844 } };

function chooseModule(device, name) {
  return device.findRole('navigation', 'Modules').getByRole('button', { name }).click();
}

for (const moduleName of ['Batches', 'Courses']) {
  test(`leaving pasted cells for ${moduleName} through the drawer asks first`, async ({ openApp }) => {
    const { dataset, admin, batch } = buildInstitute();
    const device = await openApp(
      dataset,
      admin,
      buildPath('RosterImport', { batchId: batch.id }),
      WIDE_SCREEN,
    );
    await device.fillField('Paste cells', 'Mitu Das');
    await chooseModule(device, moduleName);
    await device.tapButton('Discard');
    await expect(device.findRole('heading', moduleName)).toBeVisible();
  });
}

test('the drawer moves between modules in any order', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin, '/', WIDE_SCREEN);
  for (const moduleName of ['Courses', 'Banners', 'Students', 'Batches', 'Settings', 'Batches', 'Courses']) {
    await chooseModule(device, moduleName);
    await expect(device.findRole('heading', moduleName)).toBeVisible();
  }
});
