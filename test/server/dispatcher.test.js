import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { buildCourseFields, buildCreateInput } from '../factories.js';
import { listDocuments, runCommand, updateDocument } from '../support/backend.js';
import { storeInstitute } from './storeInstitute.js';

test('a repeated save runs once', async () => {
  const { admin } = await storeInstitute();
  const [input, saveId] = [buildCreateInput(buildCourseFields()), randomUUID()];
  await runCommand(admin, 'saveCourse', input, saveId);
  await runCommand(admin, 'saveCourse', input, saveId);
  expect(await listDocuments('auditLogs', { entityId: input.id })).toHaveLength(1);
});

test('a save id cannot be reused for other input', async () => {
  const { admin } = await storeInstitute();
  const saveNewCourse = () =>
    runCommand(admin, 'saveCourse', buildCreateInput(buildCourseFields()), 'same-id');
  await saveNewCourse();
  await expect(saveNewCourse()).rejects.toMatchObject({ code: 'conflict' });
});

test('invalid input comes back as field errors', async () => {
  const { admin } = await storeInstitute();
  const save = runCommand(admin, 'saveCourse', buildCreateInput(buildCourseFields({ title: '' })));
  await expect(save).rejects.toMatchObject({ details: { fieldErrors: { title: 'Enter a title' } } });
});

test('a base that is off by microseconds is stale', async () => {
  const { admin, course } = await storeInstitute();
  await updateDocument('courses', course.id, { updatedAt: new Timestamp(1700000000, 123456000) });
  const base = { updatedAt: { seconds: 1700000000, nanoseconds: 123000000 } };
  await expect(
    runCommand(admin, 'saveCourse', { id: course.id, base, fields: buildCourseFields() }),
  ).rejects.toThrow('Changed by someone else – reload');
});

test('a new record cannot take the id of another institute’s', async () => {
  const [{ admin }, { course }] = await Promise.all([storeInstitute(), storeInstitute()]);
  await expect(
    runCommand(admin, 'saveCourse', { id: course.id, base: null, fields: buildCourseFields() }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('an unknown command is refused', async () => {
  const { admin } = await storeInstitute();
  await expect(runCommand(admin, 'constructor', {})).rejects.toMatchObject({ code: 'invalid' });
});

test('a delete is audited', async () => {
  const { admin, banner } = await storeInstitute({}, ({ dataset }) => ({ banner: dataset.addBanner() }));
  await runCommand(admin, 'deleteBanner', { id: banner.id });
  expect(await listDocuments('auditLogs', { entityId: banner.id })).toMatchObject([
    { staffId: admin.id, action: 'delete', summary: 'deleted the banner Science fair' },
  ]);
});
