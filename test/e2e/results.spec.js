import { buildExamSheet } from '@batchslate/functions/domain/sheets';
import { PNG_DATA_URL } from '../factories.js';
import { runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { capturePdf } from './exportedFiles.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture } from './sheetFixture.js';

/** Last week: 10, 16, 14, 20 and absent. Today: 19, 18, 18, 5 and absent. */
function buildResultsFixture() {
  const fixture = buildSheetFixture({ studentCount: 6, instituteFields: { logoUrl: PNG_DATA_URL } });
  const { dataset, batch, students, teacher, addScore } = fixture;
  const earlierSheet = buildExamSheet(
    dataset.addExamSet(batch, { title: 'Earlier test', date: dataset.getDate(-7) }),
  );
  [10, 16, 14, 20, null].forEach((score, index) =>
    dataset.addEvaluation(earlierSheet, students[index], teacher, { score }),
  );
  [19, 18, 18, 5, null].forEach((score, index) =>
    addScore(index + 1, teacher, score, { remark: index === 0 ? 'Clear working' : '' }),
  );
  return fixture;
}

test('a sheet’s results show its figures and distribution', async ({ openApp }) => {
  const { dataset, teacher, path } = buildResultsFixture();
  const device = await openApp(dataset, teacher, path);
  await device.tapTab('Results');
  for (const name of ['Mean: 15', 'Median: 18', 'Highest: 19', 'Lowest: 5', 'Absent: 1']) {
    await expect(device.findRole('group', name)).toBeVisible();
  }
  await expect(device.findRole('img', '0–19%: 0, 20–39%: 1, 40–59%: 0, 60–79%: 0, 80–100%: 3')).toBeVisible();
  await expect(device.findButton('Result sheet')).toHaveCount(0);
  await device.expectAccessible('SheetResults');
});

test('an admin shares the result sheet as a PDF, with tied ranks', async ({ openApp }) => {
  const { dataset, admin, path } = buildResultsFixture();
  const device = await openApp(dataset, admin, path);
  await device.tapTab('Results');
  const pdf = await capturePdf(device, 'Result sheet');
  expect(pdf.imageCount).toBe(1);
  expect(pdf.text).toContain('Weekly test results');
  expect(pdf.text).toContain('Mean 15 · Median 18');
  expect(pdf.pages[0].at(-1)).toEqual(['6', 'Tanvir Alam', 'Not entered']);
  expect(pdf.pages[0].filter((cells) => cells.join().includes(' / 20')).map(([rank]) => rank)).toEqual([
    '1',
    '2',
    '2',
    '4',
  ]);
});

test('batch results flag who missed the last two tests and who dropped', async ({ openApp }) => {
  const { dataset, teacher, batch } = buildResultsFixture();
  const device = await openApp(dataset, teacher, buildPath('BatchResults', { batchId: batch.id }));
  await expect(device.findButton('Ayesha Siddiqua 72.5% · sat 2 of 2')).toBeVisible();
  await device.findRole('checkbox', 'Flagged').click();
  await expect(device.findButton(/ sat \d/)).toHaveCount(2);
  await expect(device.findButton(/Sabbir Khan.*Latest is 38 points under/)).toBeVisible();
  await expect(device.findButton(/Priya Sen.*Missed the last two tests/)).toBeVisible();
});

test('batch results cover only the chosen dates', async ({ openApp }) => {
  const { dataset, teacher, batch } = buildResultsFixture();
  const device = await openApp(dataset, teacher, buildPath('BatchResults', { batchId: batch.id }));
  await device.tapButton(/^Dates: /);
  await device.fillField('From', dataset.getDate(-3));
  await device.tapButton('Show');
  await expect(device.findButton('Ayesha Siddiqua 95% · sat 1 of 1')).toBeVisible();
});

test('names stay in place while batch results scroll sideways', async ({ openApp }) => {
  const { dataset, teacher, batch, students } = buildResultsFixture();
  for (const dayOffset of [-20, -21, -22]) {
    dataset.addEvaluation(
      buildExamSheet(
        dataset.addExamSet(batch, { title: `Day ${dayOffset}`, date: dataset.getDate(dayOffset) }),
      ),
      students[0],
      teacher,
      { score: 9 },
    );
  }
  const device = await openApp(dataset, teacher, buildPath('BatchResults', { batchId: batch.id }));
  await device.findButton(/Day -22/).scrollIntoViewIfNeeded();
  await expect(device.findButton(/Ayesha Siddiqua/)).toBeInViewport({ ratio: 0.99 });
});

test('a student’s page shows only the marks of batches that the viewer may see', async ({ openApp }) => {
  const { dataset, teacher, admin, course, students } = buildResultsFixture();
  const otherBatch = dataset.addBatch(course, { name: 'Chemistry A' });
  dataset.enrollStudent(otherBatch, students[0]);
  dataset.addEvaluation(
    buildExamSheet(dataset.addExamSet(otherBatch, { title: 'Titration' })),
    students[0],
    admin,
    { score: 1 },
  );
  const device = await openApp(dataset, teacher, buildPath('StudentDetail', { studentId: students[0].id }));
  await expect(
    device.findRole('img', 'Earlier test: 50%, batch mean 75%; Weekly test: 95%, batch mean 75%'),
  ).toBeVisible();
  await expect(device.findRole('group', 'Latest rank: 1st')).toBeVisible();
  await expect(device.findText('Clear working')).toBeVisible();
  await expect(device.findText('Titration')).toBeHidden();
});

test('an admin shares a report card as a PDF', async ({ openApp }) => {
  const { dataset, admin, students } = buildResultsFixture();
  const device = await openApp(dataset, admin, buildPath('StudentDetail', { studentId: students[0].id }));
  const pdf = await capturePdf(device, 'Report card');
  expect(pdf.imageCount).toBe(1);
  expect(pdf.text).toContain('Report card of Ayesha Siddiqua');
  expect(pdf.pages[0].at(-1).slice(1)).toEqual([
    'Physics A',
    'Weekly test',
    '19 / 20',
    '95%',
    'Clear working',
  ]);
});

test('a student who moves leaves the old results whole and has missed nothing in the new batch', async ({
  openApp,
}) => {
  const { dataset, admin, course, batch, students, path } = buildResultsFixture();
  const newBatch = dataset.addBatch(course, { name: 'Physics B' });
  const pastSheet = buildExamSheet(dataset.addExamSet(newBatch, { date: dataset.getDate(-7) }));
  dataset.addEvaluation(pastSheet, dataset.addStudent(newBatch, { name: 'Joya Roy' }), admin, { score: 12 });
  const device = await openApp(dataset, admin, path);
  await runCommand(admin, 'removeStudentFromBatch', { batchId: batch.id, studentId: students[0].id });
  await runCommand(admin, 'addStudentToBatch', { batchId: newBatch.id, studentId: students[0].id });

  await expect(device.findText('Left the batch')).toBeVisible();
  await device.tapTab('Results');
  await expect(device.findRole('group', 'Mean: 15')).toBeVisible();
  await expect(device.findButton('1 Ayesha Siddiqua')).toBeVisible();
  await device.page.goto(buildPath('BatchResults', { batchId: newBatch.id }));
  await expect(device.findButton('Ayesha Siddiqua sat 0 of 0')).toBeVisible();
});
