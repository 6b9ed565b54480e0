import { listDocuments } from '../support/backend.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

const SPLIT_FIELDS = { split: { creative: 15, mcq: 5 } };

test('check 12: 25 out of 20 shows an error, and Save stores nothing and jumps to it', async ({
  openApp,
}) => {
  const { dataset, teacher, path, findCell, readScoresByRoll } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).click();
  await device.page.keyboard.type('18\n15.5\na\n0\n25\n12');
  await expect(device.findRole('alert')).toHaveText('The most is 20');
  await expect(device.findText('Draft kept on this phone · 1 score to fix')).toBeVisible();
  await device.expectAccessible('GridError');
  await device.tapButton('Save');
  await expect(findCell(device, 5)).toBeFocused();
  await expect(findCell(device, 5)).toHaveValue('25');
  expect(await readScoresByRoll()).toEqual({});
});

test('Save finds a bad score that is far down and hidden by a search', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture({ studentCount: 80 });
  const device = await openApp(dataset, teacher, path);
  await device.fillSearch('70');
  await findCell(device, 70).fill('7.5x');
  await device.fillSearch('ayesha');
  await device.tapButton('Save');
  await expect(findCell(device, 70)).toBeFocused();
  await expect(findCell(device, 70)).toBeInViewport();
});

test('a class is marked with digits, Next and Absent', async ({ openApp }) => {
  const { dataset, assistant, path, readScoresByRoll } = buildSheetFixture({ studentCount: 4 });
  const device = await openApp(dataset, assistant, path);
  await device.tapButton('Next');
  await device.page.keyboard.type('0');
  await device.tapButton('Next');
  await device.tapButton('Absent');
  await device.page.keyboard.type('৭,৫');
  await expect(device.findText('3 of 4 entered')).toBeVisible();
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 1: 0, 2: 'absent', 3: 7.5 });
});

test('the arrow keys move between rows', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).click();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp']) await device.page.keyboard.press(key);
  await expect(findCell(device, 2)).toBeFocused();
});

test('creative and MCQ parts are added', async ({ openApp }) => {
  const { dataset, teacher, path, batch } = buildSheetFixture({
    examSetFields: { totalMarks: 100, split: { creative: 70, mcq: 30 } },
  });
  const device = await openApp(dataset, teacher, path, { viewport: { width: 320, height: 640 } });
  await device.tapButton('Next');
  await device.page.keyboard.type('48\n22\n');
  await expect(device.findText('Total 70')).toBeVisible();
  await device.expectAccessible('GridParts');
  await saveSheet(device);
  expect(await listDocuments('evaluations', { batchId: batch.id })).toMatchObject([
    { score: 70, parts: { creative: 48, mcq: 22 } },
  ]);
});

test('"Mark the rest absent" skips scored rows and students who joined later', async ({ openApp }) => {
  const { dataset, teacher, path, batch, students, findCell, readScoresByRoll } = buildSheetFixture({
    studentCount: 3,
  });
  dataset.rostersByBatchId.get(batch.id).members[students[2].id].joinedOn = dataset.getDate(1);
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('12');
  await device.chooseAction('Weekly test', 'Mark the rest absent');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 1: 12, 2: 'absent' });
});

test('undo takes back one step', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('12');
  await device.chooseAction('Weekly test', 'Mark the rest absent');
  await device.tapButton('Undo');
  await expect(device.findText('1 of 8 entered')).toBeVisible();
});

test('scores typed before sorting and filtering are stored for the right students', async ({ openApp }) => {
  const { dataset, teacher, path, findCell, readScoresByRoll } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).click();
  await device.page.keyboard.type('11\n12\n13\n14');
  await device.chooseOption('Sort', 'Name');
  await device.fillSearch('omar');
  await findCell(device, 8).fill('18');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 1: 11, 2: 12, 3: 13, 4: 14, 8: 18 });
});

test('under "Not entered", a row stays while it is being typed', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).fill('10');
  await device.findRole('checkbox', 'Not entered').click();
  await expect(findCell(device, 1)).toBeHidden();
  await findCell(device, 2).pressSequentially('15');
  await expect(findCell(device, 2)).toHaveValue('15');
});

test('60 of 80 scores come back after the app is killed', async ({ openApp }) => {
  const { dataset, teacher, students, path, findCell, readScoresByRoll } = buildSheetFixture({
    studentCount: 80,
  });
  const scoresByRoll = Object.fromEntries(Array.from({ length: 60 }, (_, index) => [index + 1, index % 21]));
  const device = await openApp(dataset, teacher, path);
  await device.tapButton('Next');
  for (const [roll, score] of Object.entries(scoresByRoll)) {
    await expect(findCell(device, roll)).toBeFocused();
    await device.page.keyboard.type(`${score}\n`);
  }
  await expect(findCell(device, 61)).toBeInViewport();
  await expect.poll(() => device.readStorage()).toContain(`${students[59].id}":{"score":"17"`);
  await device.page.reload();
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual(scoresByRoll);
});

test('a recent remark is offered as a chip', async ({ openApp }) => {
  const { dataset, teacher, path, batch } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await device.tapButton('Remark and history for Ayesha Siddiqua');
  await device.fillField('Remark', 'Clear working');
  await device.tapButton('Done');
  await device.tapButton('Remark and history for Mitu Das');
  await device.tapButton('Clear working');
  await saveSheet(device);
  expect(await listDocuments('evaluations', { batchId: batch.id, remark: 'Clear working' })).toHaveLength(2);
});

test('a corrected row’s history shows both values and who entered them', async ({ openApp }) => {
  const { dataset, teacher, assistant, path, findCell, addScore } = buildSheetFixture();
  addScore(1, assistant, 10);
  const device = await openApp(dataset, teacher, path);
  await expect(findCell(device, 1)).toHaveValue('10');
  await findCell(device, 1).fill('13');
  await saveSheet(device);
  await device.tapButton('Remark and history for Ayesha Siddiqua');
  await expect(device.findRole('dialog')).toContainText(/13Imran Hossain · .*10Tania Akter · /);
  await device.expectAccessible('GridHistory');
});

test('200 of one’s own rows go as one write batch, with no function call', async ({ openApp }) => {
  const { dataset, teacher, path, students } = buildSheetFixture({ studentCount: 200 });
  const device = await openApp(dataset, teacher, path);
  await device.chooseAction('Weekly test', 'Paste or import scores');
  await device.fillField('Paste cells', students.map((_, index) => `${index + 1}\t${index % 21}`).join('\n'));
  await device.tapButton('Fill in 200 scores');

  const requests = [];
  device.page.on('request', (request) =>
    requests.push({ url: request.url(), body: request.postData() ?? '' }),
  );
  await saveSheet(device);
  const commits = requests.filter(({ url }) => url.includes('documents:commit'));
  expect(commits.map(({ body }) => JSON.parse(body).writes.length)).toEqual([200]);
  expect(requests.filter(({ url, body }) => url.endsWith('runCommand') && !body.includes('"ping"'))).toEqual(
    [],
  );
});

test('an imported CSV previews new, changed and refused rows, and fills the draft', async ({ openApp }) => {
  const { dataset, teacher, path, findCell, addScore } = buildSheetFixture();
  addScore(1, teacher, 10);
  const device = await openApp(dataset, teacher, path);
  await expect(findCell(device, 1)).toHaveValue('10');
  await device.chooseAction('Weekly test', 'Paste or import scores');
  const csv = 'Roll;Name;Quiz 1;Quiz 2\n1;Ayesha Siddiqua;1;17,5\n3;Mitu Das;2;AB\n4;Priya Sen;3;9';
  await device.chooseFile('Or pick a CSV file', {
    name: 'quiz.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await expect(device.findRole('alert')).toContainText('It is not clear which column holds the scores');
  await device.chooseOption('Score', /Quiz 2/);
  await expect(device.findText('Row 4 · Roll 4 is Sabbir Khan')).toBeVisible();
  await expect(device.findText('From 10 to 17.5')).toBeVisible();
  await device.expectAccessible('ScoreImport');
  await device.tapButton('Fill in 2 scores');
  await expect(findCell(device, 1)).toHaveValue('17.5');
  await expect(findCell(device, 3)).toHaveValue('Absent');
});

test('Absent after the last row changes no score', async ({ openApp }) => {
  const { dataset, teacher, path, findCell } = buildSheetFixture({ studentCount: 1 });
  const device = await openApp(dataset, teacher, path);
  await findCell(device, 1).pressSequentially('12\n');
  await device.findButton('Absent').click({ clickCount: 3 });
  await expect(findCell(device, 1)).toHaveValue('12');
});

test('Enter on an absent row skips its second part', async ({ openApp }) => {
  const { dataset, teacher, path, students } = buildSheetFixture({
    examSetFields: SPLIT_FIELDS,
  });
  const device = await openApp(dataset, teacher, path);
  await device.findField(`Creative for ${students[0].name}`).pressSequentially('a\n');
  await expect(device.findField(`Creative for ${students[1].name}`)).toBeFocused();
});

test('Backspace in a part clears an absence', async ({ openApp }) => {
  const { dataset, teacher, path, addScore } = buildSheetFixture({ examSetFields: SPLIT_FIELDS });
  addScore(1, teacher, null);
  const device = await openApp(dataset, teacher, path);
  await device.findText('1 of 8 entered').waitFor();
  await device.findField('Creative for Ayesha Siddiqua').press('Backspace');
  await expect(device.findText('0 of 8 entered')).toBeVisible();
});

test('imported MCQ marks are added to the creative marks in the grid', async ({ openApp }) => {
  const { dataset, teacher, path } = buildSheetFixture({ examSetFields: SPLIT_FIELDS });
  const device = await openApp(dataset, teacher, path);
  await device.fillField('Creative for Ayesha Siddiqua', '12');
  await device.chooseAction('Weekly test', 'Paste or import scores');
  await device.fillField('Paste cells', 'Roll\tMCQ\n1\t4\n3\t5');
  await device.findText('MCQ 5').scrollIntoViewIfNeeded();
  await device.expectAccessible('ScoreImportPart');
  await device.tapButton('Fill in 2 scores');
  await expect(device.findText('Total 16')).toBeVisible();
  await expect(device.findField('MCQ for Mitu Das')).toHaveValue('5');
});
