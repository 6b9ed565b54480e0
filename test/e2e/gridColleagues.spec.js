import { buildScoreRow, buildScoresInput } from '../factories.js';
import { runCommand } from '../support/backend.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

/** Roll 5 is the second person's 10. They type 14 and, in roll 6, 9; the teacher saves 12 first. */
async function provokeConflict(openApp, role) {
  const fixture = buildSheetFixture();
  const { dataset, batch, teacher, path, findCell, addScore } = fixture;
  const colleague = dataset.addStaff({ role, grantedBatchIds: [batch.id] });
  addScore(5, colleague, 10);
  const first = await openApp(dataset, teacher, path);
  const second = await openApp(dataset, colleague, path);
  for (const device of [first, second]) await expect(findCell(device, 5)).toHaveValue('10');

  await findCell(second, 5).fill('14');
  await findCell(second, 6).fill('9');
  await findCell(first, 5).fill('12');
  await saveSheet(first);
  await second.tapButton('Save');
  await expect(second.findText('Changed by someone else – reload')).toBeVisible();
  await expect(second.findButton('Keep Imran Hossain’s: 12')).toBeVisible();
  return { ...fixture, device: second };
}

test('of two teachers, the later stores nothing and chooses between both values', async ({ openApp }) => {
  const { device, readScoresByRoll } = await provokeConflict(openApp, 'teacher');
  expect(await readScoresByRoll()).toEqual({ 5: 12 });
  await device.expectAccessible('GridConflict');
  await device.tapButton('Use mine: 14');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 5: 14, 6: 9 });
});

test('an assistant is offered only the teacher’s value, and can then save the rest', async ({ openApp }) => {
  const { device, readScoresByRoll } = await provokeConflict(openApp, 'assistant');
  await expect(device.findButton(/Use mine/)).toHaveCount(0);
  await device.tapButton('Keep Imran Hossain’s: 12');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 5: 12, 6: 9 });
});

test('two people who save different rolls both succeed and see each other’s', async ({ openApp }) => {
  const { dataset, teacher, assistant, path, findCell } = buildSheetFixture();
  const first = await openApp(dataset, teacher, path);
  const second = await openApp(dataset, assistant, path);
  await findCell(first, 1).fill('11');
  await findCell(second, 2).fill('12');
  await Promise.all([saveSheet(first), saveSheet(second)]);
  await expect(findCell(first, 2)).toHaveValue('12');
  await expect(findCell(second, 1)).toHaveValue('11');
  await expect(findCell(second, 1)).not.toBeEditable();
});

test('a colleague’s row arrives between two digits without moving the focus', async ({ openApp }) => {
  const { dataset, teacher, assistant, sheet, students, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 7).pressSequentially('1');
  await runCommand(assistant, 'saveEvaluations', buildScoresInput(sheet, [buildScoreRow(students[7], 19)]));
  await expect(findCell(device, 8)).toHaveValue('19');
  await device.page.keyboard.type('5');
  await expect(findCell(device, 7)).toHaveValue('15');
  await expect(findCell(device, 7)).toBeFocused();
});

test('a digit typed over a score that arrived in the focused cell is a conflict', async ({ openApp }) => {
  const { dataset, teacher, assistant, sheet, students, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 2).click();
  await runCommand(assistant, 'saveEvaluations', buildScoresInput(sheet, [buildScoreRow(students[1], 1)]));
  await expect(findCell(device, 2)).toHaveValue('1');
  await device.page.keyboard.type('8');
  await expect(device.findButton('Keep Tania Akter’s: 1')).toBeVisible();
  await expect(device.findButton('Use mine: 8')).toBeVisible();
});

test('an import’s preview follows a colleague’s save', async ({ openApp }) => {
  const { dataset, teacher, assistant, sheet, students, path } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await device.chooseAction('Weekly test', 'Paste or import scores');
  await device.fillField('Paste cells', 'Roll\tScore\n1\t5');
  await device.findText('1 new').waitFor();
  await runCommand(assistant, 'saveEvaluations', buildScoresInput(sheet, [buildScoreRow(students[0], 19)]));
  await expect(device.findText('From 19 to 5')).toBeVisible();
});

test('a queued save with a row that a colleague entered alike asks only to be saved again', async ({
  openApp,
}) => {
  const { dataset, teacher, assistant, sheet, students, path, findCell, readScoresByRoll } =
    buildSheetFixture();
  const device = await openApp(dataset, assistant, path);
  await device.findText('0 of 8 entered').waitFor();
  await device.context.setOffline(true);
  await findCell(device, 1).pressSequentially('12\n13');
  await device.tapButton('Save');
  await runCommand(teacher, 'saveEvaluations', buildScoresInput(sheet, [buildScoreRow(students[0], 12)]));
  await device.context.setOffline(false);
  await device.findText('Tap Save again').waitFor();
  await device.findText('Entered by Imran Hossain').waitFor();
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 1: 12, 2: 13 });
});
