import { addTopic, buildInstitute, buildScoreRow, buildScoresInput } from '../factories.js';
import { listDocuments, runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

function buildQuestionFixture() {
  const institute = buildInstitute({ studentCount: 1 });
  const topic = addTopic(institute.dataset, institute.course);
  return {
    ...institute,
    topic,
    path: buildPath('TopicQuestions', { courseId: institute.course.id, topicId: topic.id }),
  };
}

async function fillMcq(device) {
  await device.tapButton('Add question');
  await device.fillField('Question', 'What is the unit of force?');
  await device.tapButton('Add option');
  for (const [index, text] of ['Joule', 'Watt', 'Newton'].entries()) {
    await device.fillField(`Option ${index + 1}`, text);
  }
}

test('check 8: an MCQ without a correct option is refused', async ({ openApp }) => {
  const { dataset, instituteId, teacher, path } = buildQuestionFixture();
  const device = await openApp(dataset, teacher, path);
  await fillMcq(device);
  await device.tapButton('Save question');
  await expect(device.findRole('alert')).toHaveText('Mark the correct option');
  expect(await listDocuments('examItems', { instituteId })).toEqual([]);
});

test('the correct option stays right when another is removed', async ({ openApp }) => {
  const { dataset, instituteId, teacher, path } = buildQuestionFixture();
  const device = await openApp(dataset, teacher, path);
  await fillMcq(device);
  await device.findRole('radio', 'Option 3 is correct').click();
  await device.tapButton('Remove option 1');
  await device.tapButton('Save question');
  await expect(device.findText('Newton (correct)')).toBeVisible();
  await expect
    .poll(() => listDocuments('examItems', { instituteId }))
    .toMatchObject([{ options: ['Watt', 'Newton'], correctIndex: 1 }]);
});

test('an admin corrects a teacher’s question, which stays the teacher’s', async ({ openApp }) => {
  const { dataset, instituteId, teacher, admin, topic, path } = buildQuestionFixture();
  const item = dataset.addExamItem(topic, teacher);
  const device = await openApp(dataset, admin, path);
  await device.chooseAction(item.question, 'Edit');
  await device.fillField('Marks', '2,5');
  await device.tapButton('Save question');
  await expect
    .poll(() => listDocuments('examItems', { instituteId }))
    .toMatchObject([{ marks: 2.5, createdBy: teacher.id, correctedBy: admin.id }]);
});

test('an admin deletes a question', async ({ openApp }) => {
  const { dataset, teacher, admin, topic, path } = buildQuestionFixture();
  const item = dataset.addExamItem(topic, teacher);
  const device = await openApp(dataset, admin, path);
  await device.chooseAction(item.question, 'Delete');
  await device.tapButton('Delete');
  await expect(device.findText('No questions in this topic yet')).toBeVisible();
});

test('a set of items worth 0.1 and 0.7 totals 0.8, and takes a score of 0.8', async ({ openApp }) => {
  const { dataset, instituteId, teacher, topic } = buildQuestionFixture();
  dataset.addExamItem(topic, teacher, { question: 'First', marks: 0.1 });
  dataset.addExamItem(topic, teacher, { question: 'Second', marks: 0.7 });
  const device = await openApp(dataset, teacher, '/exams');
  await device.tapTab('Exam sets');
  await device.tapButton('Add exam set');
  await device.fillField('Title', 'Tiny quiz');
  await device.chooseOption('Batch', 'Physics A');
  await device.chooseOption('Topic', 'Physics › Mechanics › Laws of motion');
  for (const name of [/First/, /Second/]) await device.findRole('checkbox', name).click();
  await expect(device.findText('2 questions · out of 0.8')).toBeVisible();
  await device.expectAccessible('ExamSetQuestions');
  await device.tapButton('Save test');
  await device.fillField('Score for Ayesha Siddiqua', '0.8');
  await saveSheet(device);
  expect(await listDocuments('evaluations', { instituteId })).toMatchObject([{ score: 0.8 }]);
});

test('a teacher makes a split paper test and lands in its grid', async ({ openApp }) => {
  const { dataset, teacher } = buildQuestionFixture();
  const device = await openApp(dataset, teacher, '/evaluations');
  await device.tapButton(/Physics A/);
  await device.tapButton('Add sheet');
  await device.tapButton('Paper test');
  await device.fillField('Title', 'Model test');
  await device.findRole('switch', 'Split into creative and MCQ').click();
  await device.fillField('Creative marks', '70');
  await device.fillField('MCQ marks', '30');
  await expect(device.findText('Paper test · out of 100')).toBeVisible();
  await device.tapButton('Save test');
  await expect(device.findField('MCQ for Ayesha Siddiqua')).toBeVisible();
});

async function changeTotal(device, totalText) {
  await device.chooseAction('Weekly test', 'Edit test');
  await device.fillField('Total marks', totalText);
  await device.tapButton('Save test');
}

test('offline too, a total cannot drop below a score that is on the phone', async ({ openApp }) => {
  const { dataset, teacher, path, addScore } = buildSheetFixture();
  addScore(3, teacher, 18);
  const device = await openApp(dataset, teacher, path);
  await device.findText('All saved').waitFor();
  await device.context.setOffline(true);
  await changeTotal(device, '15');
  await expect(device.findRole('alert')).toHaveText('Mitu Das scored 18, so the total cannot be lower');
});

test('the grid says when a queued change to its test was refused', async ({ openApp }) => {
  const { dataset, teacher, assistant, sheet, students, path } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await device.findText('0 of 8 entered').waitFor();
  await device.context.setOffline(true);
  await changeTotal(device, '15');
  await device.findText('Physics A · out of 15').waitFor();
  await runCommand(assistant, 'saveEvaluations', buildScoresInput(sheet, [buildScoreRow(students[2], 18)]));
  await device.context.setOffline(false);
  await expect(device.findButton(/not stored: Mitu Das scored 18/)).toBeVisible();
  await device.expectAccessible('GridRejectedEdit');
});

test('a total cannot drop below a recorded score, and the student is named', async ({ openApp }) => {
  const { dataset, teacher, path, addScore } = buildSheetFixture();
  addScore(3, teacher, 18);
  const device = await openApp(dataset, teacher, path);
  await changeTotal(device, '15');
  await expect(device.findRole('alert')).toHaveText('Mitu Das scored 18, so the total cannot be lower');
});

test('an exam set opens its sheet in one tap', async ({ openApp }) => {
  const { dataset, teacher, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, '/exams');
  await device.tapTab('Exam sets');
  await device.tapButton(/^Weekly test/);
  await expect(findCell(device, 1)).toBeVisible();
});
