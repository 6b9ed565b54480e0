import fs from 'node:fs';
import { sortByOrder } from '@batchslate/functions/domain/ordering';
import { addTopic, buildInstitute } from '../factories.js';
import { listDocuments } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';

const DOCUMENT_FILE = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

function buildContentFixture() {
  const institute = buildInstitute();
  const topic = addTopic(institute.dataset, institute.course);
  return {
    ...institute,
    topic,
    path: buildPath('TopicContent', { courseId: institute.course.id, topicId: topic.id }),
  };
}

async function startItem(device, type) {
  await device.tapButton('Add item');
  await device.findRole('radio', type).click();
  await device.fillField('Title', 'Lesson one');
  await device.chooseOptions('Batches', ['Physics A']);
}

async function saveWithFile(device, file) {
  await device.chooseFile(/^Choose (another )?file$/, file);
  await device.findButton(`Remove ${file.name}`).waitFor();
  await device.tapButton('Save item');
}

async function listTitlesInOrder(collection, equalFields) {
  return sortByOrder(await listDocuments(collection, equalFields)).map(({ title }) => title);
}

function recordVideo(page) {
  return page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => canvas.getContext('2d').fillRect(0, 0, performance.now() % 300, 50), 20);
    canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(25), { mimeType: 'video/webm' });
    const chunks = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data) === 5 && recorder.stop();
    recorder.start(100);
    await new Promise((resolve) => (recorder.onstop = resolve));
    clearInterval(timer);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
}

test('a course is saved with its details, facilities, subjects and cover', async ({ openApp }) => {
  const { dataset, admin, course } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('CourseDetail', { courseId: course.id }));
  await device.tapButton('Edit course');
  await device.fillField('Details', 'Two years of science.');
  await device.fillField('Facilities, one on each line', 'Printed notes\n\nLab');
  await device.fillField('Subjects to add, one on each line', 'Biology');
  await device.chooseFile('Choose picture', 'dev/public/demo/admissions.png');
  await device.findButton('Change picture').waitFor();
  await device.tapButton('Save course');
  await expect(device.findRole('img', 'Cover of HSC Science')).toBeVisible();
  for (const text of ['Two years of science.', 'Printed notes', 'Biology']) {
    await expect(device.findText(text)).toBeVisible();
  }
});

test('an enrollment deadline after the start is a field error, until the start moves', async ({
  openApp,
}) => {
  const { dataset, admin, course } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('CourseForm', { courseId: course.id }));
  await device.fillField('Enrollment deadline', dataset.getDate(31));
  await device.tapButton('Save course');
  await expect(device.findRole('alert')).toHaveText('The deadline must be on or before the start date');
  await device.fillField('Start date', dataset.getDate(31));
  await expect(device.findRole('alert')).toBeHidden();
});

test('deleting a course in use says what uses it', async ({ openApp }) => {
  const { dataset, admin, course } = buildInstitute();
  const device = await openApp(dataset, admin, buildPath('CourseDetail', { courseId: course.id }));
  await device.chooseAction('HSC Science', 'Delete');
  await device.tapButton('Delete');
  await expect(device.findRole('alert')).toContainText('it is used by 1 batch (Physics A)');
});

test('a topic is added, renamed, moved and deleted', async ({ openApp }) => {
  const { dataset, instituteId, admin } = buildContentFixture();
  const listTopics = () => listTitlesInOrder('curriculum', { instituteId, level: 'topic' });
  const device = await openApp(dataset, admin, '/content');
  await device.tapButton('Physics 1 chapter');
  await device.tapButton('Mechanics 1 topic');
  await device.tapButton('Add topic');
  await device.fillField('Title', 'Fiction');
  await device.tapButton('Save topic');
  await device.chooseAction('Fiction', 'Rename');
  await device.fillField('Title', 'Friction');
  await device.tapButton('Save topic');
  await device.chooseAction('Friction', 'Move up');
  await expect.poll(listTopics).toEqual(['Friction', 'Laws of motion']);
  await device.expectAccessible('ContentTopics');
  await device.chooseAction('Friction', 'Delete');
  await device.tapButton('Delete');
  await expect.poll(listTopics).toEqual(['Laws of motion']);
});

test('items are reordered by dragging', async ({ openApp }) => {
  const { dataset, instituteId, teacher, topic, path } = buildContentFixture();
  ['First', 'Second', 'Third'].forEach((title, order) =>
    dataset.addContentItem(topic, teacher, { title, order }),
  );
  const device = await openApp(dataset, teacher, path);
  await device.dragButton('Drag First', 'Drag Third');
  await expect
    .poll(() => listTitlesInOrder('contentItems', { instituteId }))
    .toEqual(['Second', 'Third', 'First']);
});

test('an uploaded document is published to its batch, and opens', async ({ openApp }) => {
  const { dataset, teacher, batch, path } = buildContentFixture();
  const device = await openApp(dataset, teacher, path);
  await startItem(device, 'Document');
  await saveWithFile(device, DOCUMENT_FILE);
  await device.findButton(/Lesson one.*Published/).waitFor();
  await device.page.goto(buildPath('BatchDetail', { batchId: batch.id }));
  await device.tapTab('Content');
  await device.tapButton(/Lesson one.*Published/);
  await device.page.evaluate(() => {
    window.open = async (url) => (window.openedText = await (await fetch(url)).text());
  });
  await device.tapButton('Open document');
  await expect.poll(() => device.page.evaluate(() => window.openedText)).toBe('%PDF-1.4');
});

test('an uploaded video plays', async ({ openApp }) => {
  const { dataset, teacher, path } = buildContentFixture();
  const device = await openApp(dataset, teacher, path);
  await startItem(device, 'Video');
  await saveWithFile(device, {
    name: 'class.webm',
    mimeType: 'video/webm',
    buffer: Buffer.from(await recordVideo(device.page)),
  });
  await device.tapButton(/Lesson one.*Published/);
  const video = device.page.locator('video');
  await video.evaluate((element) => element.play());
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
});

test('a YouTube link opens in the embedded player', async ({ openApp }) => {
  const { dataset, teacher, path } = buildContentFixture();
  const device = await openApp(dataset, teacher, path);
  await startItem(device, 'Video');
  await device.fillField('Or a link', 'https://youtu.be/abcdefghijk?t=5');
  await device.tapButton('Save item');
  await device.tapButton(/Lesson one.*Published/);
  await expect(device.page.getByTitle('YouTube video')).toHaveAttribute('src', /embed\/abcdefghijk$/);
});

test('a document past 50 MB is refused when it is picked', async ({ openApp }) => {
  const { dataset, teacher, path } = buildContentFixture();
  const filePath = test.info().outputPath('large.pdf');
  fs.writeFileSync(filePath, '');
  fs.truncateSync(filePath, 50 * 1024 * 1024 + 1);
  const device = await openApp(dataset, teacher, path);
  await startItem(device, 'Document');
  await device.chooseFile('Choose file', filePath);
  await expect(device.findRole('alert')).toHaveText('This file is 50.1 MB. The limit is 50 MB.');
});

test('a failed upload leaves a draft, which Retry completes', async ({ openApp }) => {
  const { dataset, teacher, path } = buildContentFixture();
  const device = await openApp(dataset, teacher, path);
  await device.page.evaluate(() => {
    navigator.storage.getDirectory = () => Promise.reject(new Error('Storage is unavailable'));
  });
  await startItem(device, 'Document');
  await saveWithFile(device, DOCUMENT_FILE);
  await expect(device.findButton(/Lesson one.*Draft/)).toBeVisible();
  await expect(device.findText('The upload did not finish')).toBeVisible();
  await device.expectAccessible('UploadFailed');
  await device.page.evaluate(() => delete navigator.storage.getDirectory);
  await device.tapButton('Retry');
  await expect(device.findButton(/Lesson one.*Published/)).toBeVisible();
});

test('a replacement file that a restart interrupted can be retried', async ({ openApp }) => {
  const { dataset, teacher, path } = buildContentFixture();
  const replacementFile = { ...DOCUMENT_FILE, name: 'notes.docx' };
  const device = await openApp(dataset, teacher, path);
  await startItem(device, 'Document');
  await saveWithFile(device, DOCUMENT_FILE);
  await device.findButton(/Lesson one.*Published/).waitFor();
  await device.page.evaluate(() => {
    navigator.storage.getDirectory = () => new Promise(() => {});
  });
  await device.chooseAction('Lesson one', 'Edit');
  await saveWithFile(device, replacementFile);
  await expect.poll(() => device.readStorage()).toContain('Upload: notes.docx');
  await device.page.reload();
  await device.chooseFile('Retry', replacementFile);
  await expect(device.findButton(/Lesson one.*Published/)).toBeVisible();
  await expect.poll(() => device.listStoredFiles()).toEqual([expect.stringMatching(/\.docx$/)]);
});

test('replacing and deleting remove the stored file', async ({ openApp }) => {
  const { dataset, admin, path } = buildContentFixture();
  const device = await openApp(dataset, admin, path);
  await startItem(device, 'Document');
  await saveWithFile(device, DOCUMENT_FILE);
  await device.findButton(/Lesson one.*Published/).waitFor();
  await device.chooseAction('Lesson one', 'Edit');
  await saveWithFile(device, { ...DOCUMENT_FILE, name: 'notes.docx' });
  await expect.poll(() => device.listStoredFiles()).toEqual([expect.stringMatching(/\.docx$/)]);
  await device.chooseAction('Lesson one', 'Delete');
  await device.tapButton('Delete');
  await expect.poll(() => device.listStoredFiles()).toEqual([]);
});

test('a file that the store cannot find says so', async ({ openApp }) => {
  const { dataset, teacher, topic } = buildContentFixture();
  const item = dataset.addContentItem(topic, teacher, {
    documentUrl: null,
    fileKey: 'uploads/lost.pdf',
    fileName: 'lost.pdf',
    sizeBytes: 9,
  });
  const device = await openApp(
    dataset,
    teacher,
    buildPath('ContentDetail', { topicId: topic.id, itemId: item.id }),
  );
  await expect(device.findRole('alert')).toContainText('This file cannot be found in storage');
});

test('an item is published and unpublished', async ({ openApp }) => {
  const { dataset, teacher, topic, batch, path } = buildContentFixture();
  dataset.addContentItem(topic, teacher, { batchIds: [batch.id] });
  const device = await openApp(dataset, teacher, path);
  await device.chooseAction('Class notes', 'Publish');
  await expect(device.findButton(/Class notes.*Published/)).toBeVisible();
  await device.chooseAction('Class notes', 'Unpublish');
  await expect(device.findButton(/Class notes.*Draft/)).toBeVisible();
});

test('Back in a chapter goes up one level', async ({ openApp }) => {
  const { dataset, teacher } = buildContentFixture();
  const device = await openApp(dataset, teacher, '/content');
  await device.tapButton(/^Physics/);
  await device.tapButton(/^Mechanics/);
  await device.tapButton('Back');
  await expect(device.findButton('Mechanics 1 topic')).toBeVisible();
});
