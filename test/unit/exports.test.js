import fc from 'fast-check';
import { findExportBlocker } from '@batchslate/functions/domain/exports';
import { buildCsv, buildFileName, buildJson } from '../../app/utils/exportFiles.js';
import { buildHtml } from '../../app/utils/exportHtml.js';
import { escapeFormula } from '../../app/utils/formulaEscaping.js';
import { readRoster } from '../../app/utils/rosterImport.js';

const report = {
  institute: { name: '@Northgate', logoUrl: null },
  title: 'Roster <i>A</i>',
  date: '2027-01-08',
  columns: ['Name', 'Phone'],
  rows: [
    ['শিক্ষার্থী, "ক"', '01700000001'],
    ['=1+1', '+8801700000002'],
    ['<b>A</b>', null],
  ],
};

test('a CSV starts with a byte-order mark, the institute, the title and the date', () => {
  expect(buildCsv(report).split('\r\n').slice(0, 3)).toEqual([
    "\ufeff'@Northgate",
    'Roster <i>A</i>',
    '8 Jan 2027',
  ]);
});

test('a CSV has an apostrophe before what a spreadsheet would run', () => {
  expect(buildCsv(report)).toContain("\r\n'=1+1,'+8801700000002\r\n");
});

test('no escaped text starts a formula', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."=+-@' \t1a") }), (text) => {
      expect(escapeFormula(text)).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});

test('a CSV imports again to the same names and phones', () => {
  expect(readRoster(Buffer.from(buildCsv(report))).rows.map(({ name, phone }) => [name, phone])).toEqual(
    report.rows,
  );
});

test('JSON holds each text unchanged', () => {
  expect(JSON.parse(buildJson(report)).rows.map(Object.values)).toEqual(report.rows);
});

test.each([
  '<td>শিক্ষার্থী, &quot;ক&quot;</td>',
  '<td>&lt;b&gt;A&lt;/b&gt;</td>',
  '<h1>Roster &lt;i&gt;A&lt;/i&gt;</h1>',
])('the PDF’s HTML escapes text: %s', (expected) => {
  expect(buildHtml(report)).toContain(expected);
});

test('a file name is the title and date, without path characters', () => {
  expect(buildFileName({ title: '../Class [9/10]: results', date: '2027-01-08' }, 'csv')).toBe(
    'Class 9 10 results 2027-01-08.csv',
  );
});

test.each([
  ['pdf', 5000, false],
  ['pdf', 5001, true],
  ['csv', 50000, false],
])('a %s of %d rows is blocked: %s', (format, rowCount, expected) => {
  expect(findExportBlocker({ format, columnCount: 1, rowCount }) !== null).toBe(expected);
});
