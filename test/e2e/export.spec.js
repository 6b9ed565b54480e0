import { formatDate } from '../../app/utils/formatDates.js';
import { buildInstitute, PNG_DATA_URL } from '../factories.js';
import { runCommand } from '../support/backend.js';
import { buildPath } from '../support/routeTour.js';
import { captureDownload, capturePdf } from './exportedFiles.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture } from './sheetFixture.js';

async function openRosterExport(openApp, names) {
  const { dataset, admin, batch } = buildInstitute({ instituteFields: { logoUrl: PNG_DATA_URL } });
  names.forEach((name, index) => dataset.addStudent(batch, { name, phone: `0170000000${index}` }));
  const device = await openApp(dataset, admin, '/export');
  await device.chooseOption('Table', 'Roster of a batch');
  await device.chooseOption('Batch', 'Physics A');
  return { device, dataset, batch };
}

async function omitColumns(device, columns) {
  for (const column of columns) await device.findRole('checkbox', column).click();
}

async function exportJson(device, tableLabel) {
  await device.chooseOption('Table', tableLabel);
  await device.findRole('radio', 'JSON').click();
  return JSON.parse((await captureDownload(device, 'Export JSON')).buffer);
}

test('check 10: a roster PDF has the logo, title, date, 3 rows and 2 columns', async ({ openApp }) => {
  const { device, dataset } = await openRosterExport(openApp, ['Mitu Das', '=1+1', '<b>A</b>']);
  await omitColumns(device, ['Roll', 'Guardian phone', 'Joined on']);
  await device.findRole('radio', 'PDF').click();
  await expect(device.findText('3 rows, 2 columns')).toBeVisible();

  const pdf = await capturePdf(device, 'Export PDF');
  expect(pdf.imageCount).toBe(1);
  expect(pdf.text).toContain('Physics A roster');
  expect(pdf.text).toContain(formatDate(dataset.today));
  expect(pdf.pages[0].slice(-4)).toEqual([
    ['Name', 'Phone'],
    ['Mitu Das', '01700000000'],
    ['=1+1', '01700000001'],
    ['<b>A</b>', '01700000002'],
  ]);
});

test('a long PDF repeats its header on each A4 page', async ({ openApp }) => {
  const { device } = await openRosterExport(openApp, Array(100).fill('Mitu Das'));
  await device.findRole('radio', 'PDF').click();
  const pdf = await capturePdf(device, 'Export PDF');
  expect(pdf.info).toContain('(A4)');
  expect(pdf.pages.map((lines) => lines.some(([first]) => first === 'Roll'))).toEqual([true, true, true]);
});

test('an exported CSV is named title plus date, and imports as the same students', async ({ openApp }) => {
  const { device, dataset, batch } = await openRosterExport(openApp, ['শিক্ষার্থী, "ক"', '=1+1', '<b>A</b>']);
  const file = await captureDownload(device, 'Export CSV');
  expect(file.name).toBe(`Physics A roster ${dataset.today}.csv`);
  await device.page.goto(buildPath('RosterImport', { batchId: batch.id }));
  await device.chooseFile('Or pick a CSV file', { ...file, mimeType: 'text/csv' });
  await expect(device.findText('3 already here')).toBeVisible();
});

test('an export needs a column', async ({ openApp }) => {
  const { device } = await openRosterExport(openApp, []);
  await omitColumns(device, ['Roll', 'Name', 'Phone', 'Guardian phone', 'Joined on']);
  await expect(device.findButton('Export CSV')).toBeDisabled();
  await expect(device.findButton('Export CSV')).toContainText('Choose at least one column');
});

test('a table longer than one page of reads is exported whole', async ({ openApp }) => {
  const { dataset, admin, batch } = buildInstitute();
  for (let index = 0; index < 501; index += 1) {
    dataset.addRequest(batch, { name: `Student ${index}`, status: 'expired' });
  }
  const device = await openApp(dataset, admin, '/export');
  const { rows } = await exportJson(device, 'Requests');
  expect(new Set(rows.map((row) => row.Name)).size).toBe(501);
});

test('a student in two batches is exported once, with the earlier date', async ({ openApp }) => {
  const { dataset, admin, course, students } = buildInstitute({ studentCount: 1 });
  dataset.enrollStudent(dataset.addBatch(course, { name: 'Chemistry A' }), students[0], '2020-03-05');
  const { rows } = await exportJson(await openApp(dataset, admin, '/export'), 'Students');
  expect(rows.map((row) => [row.Batches.split(', ').sort(), row['Added on']])).toEqual([
    [['Chemistry A', 'Physics A'], '5 Mar 2020'],
  ]);
});

test('a student who is in no batch is exported with their phone', async ({ openApp }) => {
  const { dataset, admin, batch, students } = buildInstitute({ studentCount: 1 });
  const device = await openApp(dataset, admin, '/export');
  await runCommand(admin, 'removeStudentFromBatch', { batchId: batch.id, studentId: students[0].id });
  const { rows } = await exportJson(device, 'Students');
  expect(rows).toMatchObject([{ Name: 'Ayesha Siddiqua', Phone: '01700000001', Batches: '' }]);
});

for (const [table, expectedRow] of Object.entries({
  Students: { Name: 'Ayesha Siddiqua', Phone: '01700000001', Batches: 'Physics A' },
  Requests: { Name: 'Rafi Ahmed', Batch: 'Physics A', Status: 'Pending' },
  Evaluations: {
    Test: 'Weekly test',
    Roll: '1',
    Name: 'Ayesha Siddiqua',
    Score: 0,
    'Out of': 20,
    'Entered by': 'Imran Hossain',
  },
  Courses: { Title: 'HSC Science', Status: 'Open' },
})) {
  test(`the ${table} table exports readable values as JSON`, async ({ openApp }) => {
    const { dataset, admin, teacher, batch, addScore } = buildSheetFixture({
      studentCount: 1,
      instituteFields: { logoUrl: PNG_DATA_URL },
    });
    addScore(1, teacher, 0);
    dataset.addRequest(batch);
    const device = await openApp(dataset, admin, '/export');
    expect(await exportJson(device, table)).toMatchObject({
      title: table,
      date: dataset.today,
      logoUrl: PNG_DATA_URL,
      rows: [expectedRow],
    });
  });
}

test('a wide PDF breaks no number or heading', async ({ openApp }) => {
  const { dataset, admin, teacher, addScore } = buildSheetFixture({
    batchFields: { name: 'Higher Mathematics Evening Two' },
    examSetFields: {
      title: 'Half-yearly model test on electromagnetism',
      totalMarks: 100,
      split: { creative: 70, mcq: 30 },
    },
  });
  addScore(1, teacher, 70.25, {
    parts: { creative: 48.5, mcq: 21.75 },
    remark: 'Shows every step, but should check the units more often',
  });
  const device = await openApp(dataset, admin, '/export');
  await device.chooseOption('Table', 'Evaluations');
  await device.findRole('radio', 'PDF').click();
  const words = (await capturePdf(device, 'Export PDF')).text.split(/\s+/);
  expect(words).toEqual(
    expect.arrayContaining(['Roll', 'Creative', '100', '70.25', '21.75', 'electromagnetism']),
  );
});
