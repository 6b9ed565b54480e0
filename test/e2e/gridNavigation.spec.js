import { buildGeneralSheet } from '@batchslate/functions/domain/sheets';
import { runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

test('scores typed in a second grid of the same sheet are saved from the first', async ({ openApp }) => {
  const { dataset, teacher, path, addScore, findCell, readScoresByRoll } = buildSheetFixture();
  addScore(1, teacher, 10);
  const device = await openApp(dataset, teacher, path);
  await device.tapTab('Results');
  await device.tapButton(/Ayesha/);
  await device.tapButton(/^Weekly test/);
  await findCell(device, 2).fill('12');
  await device.tapButton('Back');
  await device.findRole('heading', 'Ayesha Siddiqua').waitFor();
  await device.tapButton('Back');
  await device.tapTab('Scores');
  await findCell(device, 3).fill('13');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 1: 10, 2: 12, 3: 13 });
});

test('a test with a draft moves to another batch and is marked there', async ({ openApp }) => {
  const { dataset, admin, course, path, findCell } = buildSheetFixture();
  dataset.addStudent(dataset.addBatch(course, { name: 'Physics B' }), { name: 'Joya Roy' });
  const device = await openApp(dataset, admin, path);
  await findCell(device, 1).fill('25');
  await device.chooseAction('Weekly test', 'Edit test');
  await device.chooseOption('Batch', 'Physics B');
  await device.tapButton('Save test');
  await device.fillField('Score for Joya Roy', '15');
  await saveSheet(device);
  await expect(device.findText('1 of 1 entered')).toBeVisible();
});

test('the sheet list keeps its progress and general sheets when the signal drops', async ({ openApp }) => {
  const { dataset, teacher, batch, students } = buildSheetFixture();
  dataset.addEvaluation(buildGeneralSheet({ batchId: batch.id, date: dataset.today }), students[0], teacher, {
    score: 70,
  });
  const device = await openApp(dataset, teacher, buildPath('Sheets', { batchId: batch.id }));
  await device.findText('1 of 8 entered').waitFor();
  await device.context.setOffline(true);
  await device.findText('Offline').waitFor();
  await expect(device.findText('1 of 8 entered')).toBeVisible();
});

test('a late joiner’s score does not hide an unmarked student in the sheet list', async ({ openApp }) => {
  const { dataset, teacher, batch, students, addScore } = buildSheetFixture({ studentCount: 3 });
  dataset.rostersByBatchId.get(batch.id).members[students[2].id].joinedOn = dataset.getDate(1);
  addScore(1, teacher, 10);
  addScore(3, teacher, 12);
  const device = await openApp(dataset, teacher, buildPath('Sheets', { batchId: batch.id }));
  await expect(device.findText('2 of 3 entered')).toBeVisible();
});

test('a long title leaves the active cell in view above the keypad', async ({ openApp }) => {
  const title = 'Half-yearly model test on mechanics, waves and electricity, second sitting';
  const { dataset, teacher, path, findCell } = buildSheetFixture({ examSetFields: { title } });
  const device = await openApp(dataset, teacher, path, { viewport: { width: 320, height: 380 } });
  await device.tapButton('Next');
  await expect(findCell(device, 1)).toBeInViewport({ ratio: 1 });
  await device.expectAccessible('GridKeypad');
});

test('the scores typed for a deleted test can be pasted into another sheet', async ({ openApp }) => {
  const { dataset, admin, teacher, batch, sheet, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 2).fill('17');
  await runCommand(admin, 'deleteExamSet', { id: sheet.id });
  await device.findButton('Copy scores').waitFor();
  await device.expectAccessible('MissingSheet');
  await device.tapButton('Copy scores');
  await device.findText('Scores copied').waitFor();
  const copiedText = await device.page.evaluate(() => navigator.clipboard.readText());
  await device.page.goto(buildPath('Sheet', { batchId: batch.id, date: dataset.today }));
  await device.chooseAction('General evaluation', 'Paste or import scores');
  await device.fillField('Paste cells', copiedText);
  await device.tapButton('Fill in 1 score');
  await expect(findCell(device, 2)).toHaveValue('17');
});

test('Absent after a look at the results changes no score', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 3).fill('19');
  await device.tapTab('Results');
  await device.tapTab('Scores');
  await device.tapButton('Absent');
  await expect(findCell(device, 1)).toBeFocused();
  await expect(findCell(device, 3)).toHaveValue('19');
});

test('a queued score shows in its row’s history and in the sheet list', async ({ openApp }) => {
  const { dataset, teacher, batch, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, buildPath('Sheets', { batchId: batch.id }));
  await device.findText('0 of 8 entered').waitFor();
  await device.tapButton(/^Weekly test/);
  await findCell(device, 1).fill('12');
  await device.context.setOffline(true);
  await device.tapButton('Save');
  await device.tapButton('Remark and history for Ayesha Siddiqua');
  await expect(device.findRole('dialog')).toContainText('12Waiting to sync');
  await device.tapButton('Done');
  await device.tapButton('Back');
  await expect(device.findText('1 row waiting to sync')).toBeVisible();
  await device.expectAccessible('SheetsWaiting');
});
