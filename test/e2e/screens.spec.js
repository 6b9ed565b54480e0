import { randomUUID } from 'node:crypto';
import { hasPermission } from '@batchslate/functions/domain/permissions';
import { Dataset } from '../../dev/demo/Dataset.js';
import { ALL_ROUTES, buildPath, buildRouteTour } from '../support/routeTour.js';
import { scaleText } from './accessibility.js';
import { expect, test } from './fixtures.js';

const TOUR_TIMEOUT_MS = 600000;

for (const [login, width, textScale] of [
  ['owner', 390, 1],
  ['owner', 360, 1.4],
  ['admin', 320, 1],
  ['teacher', 1024, 1],
  ['assistant', 390, 1],
]) {
  test(`every screen loads for the ${login} at ${width} wide and ${textScale}× text, or refuses the role`, async ({
    openApp,
  }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    const { dataset, staff, stops } = buildRouteTour(`${randomUUID()}.example.com`);
    const device = await openApp(dataset, staff[login], '/', {
      viewport: { width, height: width < 360 ? 640 : 844 },
    });

    await scaleText(device.page, textScale);

    for (const [routeName, { permission }] of Object.entries(ALL_ROUTES)) {
      const [params, loadedText] = stops[routeName];
      const isAllowed = !permission || hasPermission(staff[login], permission);
      await device.page.goto(buildPath(routeName, params));
      await expect
        .soft(device.findText(isAllowed ? loadedText : 'Your role cannot open this'), routeName)
        .toBeVisible();
      if (isAllowed) await device.expectAccessible(`${login}-${width}/${routeName}`);
    }
  });
}

const EMPTY_HINTS = {
  Home: 'No classes today',
  Batches: 'No batches yet',
  Evaluations: 'There is no batch to evaluate yet',
  Students: 'No students yet',
  Timetable: 'No classes on',
  Requests: 'No pending requests',
  Courses: 'No courses yet',
  Content: 'Subjects belong to a course',
  Exams: 'Subjects belong to a course',
  Announcements: 'No announcements yet',
  Banners: 'No banners yet',
  Export: '0 rows',
  AuditLog: 'Nothing has been recorded yet',
};

test('every list of an empty institute shows its hint', async ({ openApp }) => {
  const dataset = new Dataset();
  const device = await openApp(dataset, dataset.addStaff({ role: 'super_admin' }));
  for (const [routeName, hint] of Object.entries(EMPTY_HINTS)) {
    await device.page.goto(buildPath(routeName));
    await expect(device.findText(hint), routeName).toBeVisible();
    await device.expectAccessible(`empty/${routeName}`);
  }
});
