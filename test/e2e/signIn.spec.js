import { randomUUID } from 'node:crypto';
import { buildInstitute } from '../factories.js';
import { backend, runCommand } from '../support/backend.js';
import { readSignInCode } from '../support/testBackend.js';
import { expect, test } from './fixtures.js';

test('an address without a Staff record is not authorized', async ({ openApp }) => {
  const device = await openApp(buildInstitute().dataset);
  await device.requestCode(`${randomUUID()}@example.com`);
  await expect(device.findRole('alert')).toContainText('Not authorized for this institute');
  await device.expectAccessible('SignIn');
});

test('a wrong code is cleared, with its error under the field', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset);
  await device.requestCode(admin.email);
  await device.findField('Six-digit code').waitFor();
  await device.fillField('Six-digit code', readSignInCode(admin.email) === '000000' ? '111111' : '000000');
  await expect(device.findRole('alert')).toContainText('That code is not right');
  await expect(device.findField('Six-digit code')).toHaveValue('');
  await device.expectAccessible('SignInCode');
});

test('a code pasted with the words around it signs in', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset);
  await device.requestCode(` ${admin.email.toUpperCase()} `);
  await device.findField('Six-digit code').waitFor();
  await device.fillField('Six-digit code', `Your code is ${readSignInCode(admin.email)}.`);
  await expect(device.findRole('heading', admin.name)).toBeVisible();
});

test('a new code can be asked for after the countdown', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset);
  await device.requestCode(admin.email);
  await expect(device.findButton(/Send again in/)).toBeDisabled();
  await device.page.clock.setSystemTime(Date.now() + 31000);
  await expect(device.findButton('Send again')).toBeEnabled();
});

test('an address at two institutes chooses one', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const second = buildInstitute({ instituteFields: { name: 'Riverside Tutorial' } });
  second.dataset.addStaff({ role: 'teacher', email: admin.email });
  await backend.storeDataset(second.dataset);
  const device = await openApp(dataset);
  await device.requestCode(admin.email);
  await device.enterMailedCode(admin.email);
  await device.tapButton(/Riverside Tutorial/);
  await expect(device.findText('Teacher · Riverside Tutorial')).toBeVisible();
});

test('the session outlasts a restart', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset, admin);
  await device.page.reload();
  await expect(device.findRole('heading', admin.name)).toBeVisible();
});

test('deactivation signs the open app out and clears its saved data', async ({ openApp }) => {
  const { dataset, owner, teacher, students } = buildInstitute({ studentCount: 1 });
  const device = await openApp(dataset, teacher);
  await expect.poll(() => device.readStorage()).toContain(students[0].name);
  await runCommand(owner, 'setStaffActive', { id: teacher.id, active: false });
  await expect(device.findText('Not authorized for this institute')).toBeVisible();
  await expect.poll(() => device.readStorage()).not.toContain(students[0].name);
});

test('a sign-in that stalls after the code can be started again', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  const device = await openApp(dataset);
  await device.context.route(/Firestore/, (route) => route.abort());
  await device.requestCode(admin.email);
  await device.enterMailedCode(admin.email);
  await device.tapButton('Start again');
  await expect(device.findField('E-mail')).toHaveValue(admin.email);
});

test('asking again just after a code was used says how long to wait', async ({ openApp }) => {
  const { dataset, admin } = buildInstitute();
  await openApp(dataset, admin);
  const secondDevice = await openApp(dataset);
  await secondDevice.requestCode(admin.email);
  await expect(secondDevice.findRole('alert')).toContainText('Ask again in');
});
